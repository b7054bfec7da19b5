import { setImmediate as flushPromises } from 'node:timers/promises';
import fc from 'fast-check';
import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { serializeChannels } from '@/src/libs/channel/channel-records';
import { createChannel, createLayer } from '@/src/libs/channel/layer';
import { addChannel, updateChannelSlider } from '@/src/store/channel.actions';
import { channelPersistence } from '@/src/store/useChannelStore';
import {
  createUnknownEffect,
  getChannels,
  resetShowStores,
} from '@/test/support/stores';
import { openDocumentStorage } from './document-storage';

async function launchWithValues(values: Record<string, string>) {
  resetShowStores();
  const clock = createFakeClock();
  const writeValue = jest.fn(async (key: string, value: string) => {
    values[key] = value;
  });
  const onSaveError = jest.fn();
  const storage = { readAll: async () => ({ ...values }), writeValue };
  const documents = await openDocumentStorage({
    storage,
    clock,
    persistences: [channelPersistence],
    onSaveError,
  });
  async function advanceTime(durationMs: number) {
    clock.advanceTime(durationMs);
    await flushPromises();
  }
  return { documents, writeValue, onSaveError, advanceTime };
}

function serializeShow(fields: object, version = 1): string {
  return JSON.stringify({ version, fields });
}

function listQuarantinedValues(values: Record<string, string>): string[] {
  return Object.keys(values)
    .filter(key => key.startsWith('quarantine/'))
    .map(key => values[key]);
}

it('restores a change made 1 s before the app was killed', async () => {
  const values = {};
  const { advanceTime } = await launchWithValues(values);
  updateChannelSlider(addChannel()!, 'hue', { value: 42 });
  await advanceTime(1000);

  await launchWithValues(values);

  expect(getChannels()[0].layer.sliders.hue.value).toBe(42);
});

it('saves during a drag that never pauses', async () => {
  const { advanceTime, writeValue } = await launchWithValues({});
  const channelId = addChannel()!;

  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    updateChannelSlider(channelId, 'hue', { value: stepIndex });
    await advanceTime(100);
  }

  expect(writeValue).toHaveBeenCalledTimes(2);
});

it('loads the other channels when one is invalid', async () => {
  const fields = serializeChannels([createChannel(), createChannel()]);
  const channels = [
    { ...fields.channels[0], opacity: 'half' },
    fields.channels[1],
  ];

  const { documents } = await launchWithValues({
    show: serializeShow({ ...fields, channels }),
  });

  expect(getChannels().map(({ id }) => id)).toEqual([fields.channels[1].id]);
  expect(documents.quarantinedRecordCount).toBe(1);
});

it.each([
  ['an invalid record', serializeShow({ channels: [{ id: 7 }] })],
  ['truncated JSON', '{"version":1,"fie'],
  ['a newer version', serializeShow({ channels: [] }, 2)],
])('keeps a document with %s in quarantine', async (_description, json) => {
  const values = { show: json };
  const { advanceTime } = await launchWithValues(values);

  await advanceTime(1000);

  expect(listQuarantinedValues(values)).toEqual([json]);
});

it('leaves an invalid document in place when its quarantine copy cannot be written', async () => {
  const values = { show: '{' };
  const { advanceTime, writeValue } = await launchWithValues(values);
  writeValue.mockRejectedValueOnce(new Error('full'));
  addChannel();

  await advanceTime(1000);

  expect(values).toEqual({ show: '{' });
});

it('keeps an effect of an unknown type through a load and a save', async () => {
  const effect = createUnknownEffect(3);
  const channel = createChannel({ ...createLayer(), effects: [effect] });
  const values = { show: serializeShow(serializeChannels([channel])) };
  const { advanceTime } = await launchWithValues(values);
  addChannel();

  await advanceTime(1000);

  expect(JSON.parse(values.show).fields.effects).toEqual([effect]);
});

it('reports a failed save once and retries until it succeeds', async () => {
  const values: Record<string, string> = {};
  const { advanceTime, writeValue, onSaveError } =
    await launchWithValues(values);
  writeValue
    .mockRejectedValueOnce(new Error('full'))
    .mockRejectedValueOnce(new Error('full'));
  addChannel();

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    await advanceTime(5000);
  }

  expect(onSaveError).toHaveBeenCalledTimes(1);
  expect(JSON.parse(values.show).fields.channels).toHaveLength(1);
});

it('opens any stored fields without throwing', async () => {
  const fieldsArbitrary = fc.dictionary(
    fc.constantFrom('channels', 'effects', 'playables', 'selectedChannelId'),
    fc.jsonValue(),
  );

  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async fields => {
      const { documents } = await launchWithValues({
        show: serializeShow(fields),
      });
      documents.close();
      expect(getChannels()).toEqual([]);
    }),
  );
});
