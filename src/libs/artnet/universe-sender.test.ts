import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import {
  createUniverseSender,
  KEEP_ALIVE_INTERVAL_MS,
  MIN_SEND_INTERVAL_MS,
} from './universe-sender';

function createHarness() {
  const clock = createFakeClock();
  const packets: { timeMs: number; sequence: number; value: number }[] = [];
  const sender = createUniverseSender(clock, packet =>
    packets.push({
      timeMs: clock.getTimeMs(),
      sequence: packet[12],
      value: packet[18],
    }),
  );

  /** Writes each of `values` to every channel of universe 0, one per `intervalMs`. */
  function writeValues(values: number[], intervalMs: number): void {
    for (const value of values) {
      sender.writeUniverses(new Map([[0, new Uint8Array(512).fill(value)]]));
      clock.advanceTime(intervalMs);
    }
  }
  return { clock, packets, sender, writeValues };
}

it('sends a change at once and an equal frame not at all', () => {
  const { packets, writeValues } = createHarness();

  writeValues([1, 1, 2], 100);

  expect(packets.map(({ timeMs }) => timeMs)).toEqual([0, 200]);
});

it('sends 40 packets per second when frames change faster', () => {
  const { packets, writeValues } = createHarness();

  writeValues([...Array(200).keys()], 5);

  expect(packets.filter(({ timeMs }) => timeMs < 1000)).toHaveLength(40);
});

it('sends the last of a burst of changes', () => {
  const { clock, packets, writeValues } = createHarness();

  writeValues([1, 2, 3], 1);
  clock.advanceTime(MIN_SEND_INTERVAL_MS);

  expect(packets.map(({ value }) => value)).toEqual([1, 3]);
});

it('repeats an unchanged universe when no frame arrives', () => {
  const { packets, writeValues } = createHarness();

  writeValues([7], 2 * KEEP_ALIVE_INTERVAL_MS);

  expect(packets.map(({ timeMs }) => timeMs)).toEqual([0, 900, 1800]);
});

it('wraps the sequence from 255 to 1', () => {
  const { packets, writeValues } = createHarness();

  writeValues([...Array(256).keys()], MIN_SEND_INTERVAL_MS);

  expect(packets.slice(-2).map(({ sequence }) => sequence)).toEqual([255, 1]);
});

it('sends zeros once to a universe that has lost its last fixture', () => {
  const { clock, packets, sender, writeValues } = createHarness();
  writeValues([7], 100);

  sender.writeUniverses(new Map());
  clock.advanceTime(5000);

  expect(packets.map(({ value }) => value)).toEqual([7, 0]);
});

it('sends the keep-alive when the elapsed time rounds to less than its interval', () => {
  const { clock, packets, writeValues } = createHarness();
  // In floating point, 124.1 + 900 - 124.1 is less than 900.
  clock.advanceTime(124.1);

  writeValues([7], KEEP_ALIVE_INTERVAL_MS);

  expect(packets).toHaveLength(2);
});
