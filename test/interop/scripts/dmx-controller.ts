// Runs the app's DMX output for the node at ADDRESS, with the output red on the left and
// blue on the right. The fixtures are the JSON argument. Any input line stops the output.
import { createInterface } from 'node:readline';
import { connectDmx } from '@/src/providers/dmx-connection';
import { setPremium } from '@/src/store/useBillingStore';
import { useDmxStatusStore } from '@/src/store/useDmxStatusStore';
import { useDmxStore } from '@/src/store/useDmxStore';
import { createSample } from '@/test/support/dmx';
import { nodeServices } from '../support/node-services';

const [address, fixturesJson] = process.argv.slice(2);
const sample = createSample(x => (x < 0.5 ? [200, 0, 0] : [0, 0, 100]));

setPremium(true);
useDmxStore.setState({
  fixtures: JSON.parse(fixturesJson),
  nodeAddresses: [address],
});
useDmxStatusStore.subscribe(({ respondingNodes }) =>
  respondingNodes.forEach(node => console.log(JSON.stringify(node))),
);

const connection = connectDmx(nodeServices);
setInterval(() => connection.writeSample(sample), 1000 / 30);
createInterface(process.stdin).on('line', () =>
  useDmxStore.setState({ isOutputOn: false }),
);
