import { createEngineHarness } from '@/test/support/engine/engine-harness';
import { createLayer } from '@/src/libs/channel/layer';
import { getPixel } from '@/test/support/pixels';
import { createBlackSource } from './black-source';

it('covers the channels below it with black, on the UI runtime', async () => {
  const harness = await createEngineHarness();
  harness.engine.registerSourceFactory('network', (_playable, host) => {
    host.setFrameSource(createBlackSource);
    host.setStatus({ state: 'reconnecting' });
    return { update() {}, close() {} };
  });
  const config = { peerId: null, name: '', host: '192.0.2.1', port: 7460 };

  const picture = await harness.renderLayers(
    harness.createColorLayer([255, 0, 0]),
    createLayer({
      kind: 'playable',
      playable: { id: 'input', type: 'network', config },
    }),
  );

  expect(getPixel(picture)).toEqual([0, 0, 0]);
});
