import dgram from 'node:dgram';
import { nodeTransport } from '@/desktop-helper/src/node-transport';
import { createFakeAppLifecycle } from '@/dev/fakes/core/fake-app-lifecycle';
import { createUdp } from '@/src/libs/udp/udp';

const { clock } = nodeTransport;
const { appLifecycle } = createFakeAppLifecycle();

/** The app's own UDP code over Node's sockets, for scripts that run in a network namespace. */
export const nodeServices = {
  appLifecycle,
  clock,
  udp: createUdp(() => dgram.createSocket('udp4'), clock.setTimeout),
};
