import dgram from 'node:dgram';
import { createFakeAppLifecycle } from '@/dev/fakes/core/fake-app-lifecycle';
import { createUdp } from '@/src/libs/udp/udp';
import type { Clock } from '@/src/types/platform.type';

const clock: Clock = {
  getTimeMs: () => performance.now(),
  getEpochMs: Date.now,
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  setInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};

const { appLifecycle } = createFakeAppLifecycle();

/** The app's own UDP code over Node's sockets, for scripts that run in a network namespace. */
export const nodeServices = {
  appLifecycle,
  clock,
  udp: createUdp(() => dgram.createSocket('udp4'), clock.setTimeout),
};
