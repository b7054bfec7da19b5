import { setImmediate as flushPromises } from 'node:timers/promises';
import { EventEmitter } from 'node:events';
import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { CLOSE_DELAY_MS, createUdp } from './udp';

const DESTINATION = { address: '192.0.2.1', port: 6454 };

function createHarness() {
  const clock = createFakeClock();
  const createDatagramSocket = () =>
    Object.assign(new EventEmitter(), {
      bind: jest.fn(),
      setBroadcast: jest.fn(),
      send: jest.fn(),
      close: jest.fn(),
    });

  const pendingSockets: ReturnType<typeof createDatagramSocket>[] = [];
  const udp = createUdp(() => pendingSockets.pop()!, clock.setTimeout);

  async function openSocket(bindEvent?: 'listening' | 'error') {
    const native = createDatagramSocket();
    pendingSockets.push(native);
    const onBind = jest.fn();
    const socket = udp.openSocket({
      port: 6454,
      allowsBroadcast: true,
      onBind,
      onDatagram: jest.fn(),
    });
    await flushPromises();
    if (bindEvent) {
      native.emit(bindEvent);
      await flushPromises();
    }
    return { native, socket, onBind };
  }
  return { clock, openSocket };
}

it('drops a datagram that is sent before the socket is bound', async () => {
  const { native, socket } = await createHarness().openSocket();

  socket.sendDatagram(Uint8Array.of(1), DESTINATION);

  expect(native.send).not.toHaveBeenCalled();
});

it('reports a failed bind', async () => {
  const { onBind } = await createHarness().openSocket('error');

  expect(onBind.mock.calls).toEqual([[false]]);
});

it('still sends after the socket refuses broadcast', async () => {
  const { native, socket } = await createHarness().openSocket('listening');

  native.emit('error', new Error('setBroadcast failed'));
  socket.sendDatagram(Uint8Array.of(1), DESTINATION);

  expect(native.send).toHaveBeenCalledTimes(1);
});

it('binds a port again only after its previous socket has closed', async () => {
  const { clock, openSocket } = createHarness();
  const first = await openSocket('listening');
  first.socket.close();
  const second = await openSocket();
  clock.advanceTime(CLOSE_DELAY_MS);
  await flushPromises();
  expect(second.native.bind).not.toHaveBeenCalled();

  first.native.emit('close');
  await flushPromises();

  expect(second.native.bind).toHaveBeenCalledWith(6454);
});
