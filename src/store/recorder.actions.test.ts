import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeClock } from '@/dev/fakes/core/fake-clock';
import { MIN_FREE_BYTES } from '@/src/libs/recording/recording';
import { createRecordReader } from '@/src/libs/storage/record-reader';
import '@/src/locales/i18n';
import { MediaError } from '@/src/types/media.type';
import { getNotice } from '@/test/support/stores';
import { createRecorder, STORAGE_CHECK_INTERVAL_MS } from './recorder.actions';
import { recordingPersistence, useRecordingStore } from './useRecordingStore';
import { setInitialFormat } from './useSettingsStore';

const PROBED_DURATION_SEC = 7;

function createHarness() {
  const clock = createFakeClock();
  const { advanceTime } = clock;
  const detachSink = jest.fn();
  const attachSink = jest.fn(() => detachSink);
  const finishEncoding = jest.fn().mockResolvedValue(undefined);
  const startEncoding = jest
    .fn()
    .mockResolvedValue({ createSink: jest.fn(), finishEncoding });
  const probeMedia = jest
    .fn()
    .mockResolvedValue({ durationSec: PROBED_DURATION_SEC });
  const files = {
    getUri: (path: string) => `file:///app/${path}`,
    createDirectory: jest.fn().mockResolvedValue(undefined),
    deleteFile: jest.fn().mockResolvedValue(undefined),
    getFreeBytes: jest.fn().mockResolvedValue(MIN_FREE_BYTES),
  };
  const recorder = createRecorder(
    {
      clock,
      files,
      fileEncoder: { startEncoding },
      mediaDecoder: { probeMedia },
    },
    { attachSink },
  );
  return {
    recorder,
    advanceTime,
    attachSink,
    detachSink,
    startEncoding,
    finishEncoding,
    probeMedia,
    files,
  };
}

/** Starts a recording, then keeps only what the store had saved. */
async function killDuringRecording(): Promise<void> {
  await createHarness().recorder.startRecording();
  const fields = recordingPersistence.serializeFields();
  useRecordingStore.setState(useRecordingStore.getInitialState());
  recordingPersistence.restoreFields(createRecordReader(fields));
}

beforeEach(() => {
  useRecordingStore.setState(useRecordingStore.getInitialState());
  setInitialFormat({ resolution: '720p', fps: 24 });
});

describe('starting', () => {
  it('encodes at the chosen resolution and frame rate', async () => {
    const { recorder, startEncoding } = createHarness();

    await recorder.startRecording();

    expect(startEncoding.mock.calls[0][1]).toMatchObject({
      size: { width: 1280, height: 720 },
      fps: 24,
    });
  });

  it('refuses below 500 MB free', async () => {
    const { recorder, files, startEncoding } = createHarness();
    files.getFreeBytes.mockResolvedValue(MIN_FREE_BYTES - 1);

    await recorder.startRecording();

    expect(startEncoding).not.toHaveBeenCalled();
    expect(useRecordingStore.getState().status.phase).toBe('idle');
    expect(getNotice()?.message).toContain('needs 500 MB');
  });

  it('starts one encoder for a double tap', async () => {
    const { recorder, startEncoding } = createHarness();

    await Promise.all([recorder.startRecording(), recorder.startRecording()]);

    expect(startEncoding).toHaveBeenCalledTimes(1);
  });

  it('leaves no recording when the encoder refuses the format', async () => {
    const { recorder, startEncoding } = createHarness();
    startEncoding.mockRejectedValue(new Error('No encoder for the format'));

    await recorder.startRecording();

    expect(useRecordingStore.getState()).toEqual(
      useRecordingStore.getInitialState(),
    );
    expect(getNotice()?.message).toContain('Couldn’t start');
  });
});

describe('stopping', () => {
  it('lists the recording with its clock duration', async () => {
    const { recorder, advanceTime } = createHarness();
    await recorder.startRecording();
    advanceTime(10_000);

    await recorder.stopRecording('manual');

    expect(useRecordingStore.getState()).toMatchObject({
      status: { phase: 'idle' },
      recordings: [{ durationSec: 10, resolution: '720p' }],
      unfinishedRecordings: [],
    });
  });

  it('stops and saves when free storage falls below 500 MB', async () => {
    const { recorder, advanceTime, files } = createHarness();
    await recorder.startRecording();
    files.getFreeBytes.mockResolvedValue(MIN_FREE_BYTES - 1);

    advanceTime(STORAGE_CHECK_INTERVAL_MS);
    await flushPromises();

    expect(useRecordingStore.getState().recordings).toHaveLength(1);
    expect(getNotice()?.message).toContain('Less than 500 MB');
  });

  it('keeps recording when a free storage query fails', async () => {
    const { recorder, advanceTime, files } = createHarness();
    await recorder.startRecording();
    files.getFreeBytes.mockRejectedValue(new Error('statfs failed'));

    advanceTime(STORAGE_CHECK_INTERVAL_MS);
    await flushPromises();

    expect(useRecordingStore.getState().status.phase).toBe('recording');
  });

  it('honours a stop that arrives while the encoder is starting', async () => {
    const { recorder, detachSink } = createHarness();

    await Promise.all([
      recorder.startRecording(),
      recorder.stopRecording('background'),
    ]);

    expect(detachSink).toHaveBeenCalledTimes(1);
    expect(useRecordingStore.getState().status.phase).toBe('idle');
  });

  it('finalizes once for two simultaneous stops', async () => {
    const { recorder, finishEncoding } = createHarness();
    await recorder.startRecording();

    await Promise.all([
      recorder.stopRecording('manual'),
      recorder.stopRecording('background'),
    ]);

    expect(finishEncoding).toHaveBeenCalledTimes(1);
  });

  it('keeps the playable part of the file after an encoder error', async () => {
    const { recorder, startEncoding, finishEncoding } = createHarness();
    await recorder.startRecording();
    finishEncoding.mockRejectedValue(new Error('The writer has failed'));
    const reportError = startEncoding.mock.calls[0][2];

    reportError(new Error('The codec was reclaimed'));
    await flushPromises();

    expect(useRecordingStore.getState().recordings).toMatchObject([
      { durationSec: PROBED_DURATION_SEC },
    ]);
    expect(getNotice()?.message).toContain('saved up to that point');
  });
});

it('does not recover a file that an earlier recorder is still finalizing', async () => {
  const earlier = createHarness();
  earlier.finishEncoding.mockReturnValue(new Promise(() => {}));
  await earlier.recorder.startRecording();
  earlier.recorder.stopRecording('background');
  const { recorder, probeMedia, files } = createHarness();
  probeMedia.mockRejectedValue(new MediaError('corruptFile', 'No samples'));

  await recorder.recoverRecordings();

  expect(files.deleteFile).not.toHaveBeenCalled();
});

describe('the launch after a kill', () => {
  beforeEach(killDuringRecording);

  it('lists the unfinished file with its probed duration', async () => {
    await createHarness().recorder.recoverRecordings();

    expect(useRecordingStore.getState()).toMatchObject({
      recordings: [{ durationSec: PROBED_DURATION_SEC }],
      unfinishedRecordings: [],
    });
  });

  it('deletes a file that holds no playable frame', async () => {
    const { recorder, probeMedia, files } = createHarness();
    probeMedia.mockRejectedValue(new MediaError('corruptFile', 'No samples'));

    await recorder.recoverRecordings();

    expect(files.deleteFile).toHaveBeenCalledTimes(1);
    expect(useRecordingStore.getState().unfinishedRecordings).toEqual([]);
  });

  it('keeps the file for the next launch when no decoder is available', async () => {
    const { recorder, probeMedia, files } = createHarness();
    probeMedia.mockRejectedValue(new MediaError('decoderUnavailable', 'Busy'));

    await recorder.recoverRecordings();

    expect(files.deleteFile).not.toHaveBeenCalled();
    expect(useRecordingStore.getState().unfinishedRecordings).toHaveLength(1);
  });
});
