import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeAppLifecycle } from '@/dev/fakes/core/fake-app-lifecycle';
import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { createFakeDiscovery } from '@/dev/fakes/midi/fake-discovery';
import type { LocalNetworkAccess } from '@/src/types/discovery.type';
import {
  RECHECK_DELAY_MS,
  watchLocalNetworkAccess,
} from './local-network-access';

async function startWatching(access: LocalNetworkAccess) {
  const clock = createFakeClock();
  const discovery = createFakeDiscovery();
  const { appLifecycle, setIsForeground } = createFakeAppLifecycle();
  const listener = jest.fn();
  discovery.setLocalNetworkAccess(access);
  watchLocalNetworkAccess({ appLifecycle, clock, discovery }, listener);
  await flushPromises();
  return { clock, discovery, setIsForeground, listener };
}

it('reports a denial that comes after the first check timed out', async () => {
  const { clock, discovery, listener } = await startWatching('unknown');

  discovery.setLocalNetworkAccess('denied');
  clock.advanceTime(RECHECK_DELAY_MS);
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith('denied');
});

it('reports access that was granted in the system settings', async () => {
  const { discovery, setIsForeground, listener } =
    await startWatching('denied');

  discovery.setLocalNetworkAccess('granted');
  setIsForeground(true);
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith('granted');
});
