import { t } from 'i18next';
import {
  selectRecordingFormat,
  createUnfinishedRecording,
  MIN_FREE_BYTES,
  RECORDINGS_DIRECTORY,
} from '@/src/libs/recording/recording';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine } from '@/src/types/engine.type';
import type { MediaDecoder } from '@/src/types/media.type';
import type { FileEncoder, FileEncoding } from '@/src/types/output.type';
import type { Clock } from '@/src/types/platform.type';
import type {
  Recorder,
  StopReason,
  UnfinishedRecording,
} from '@/src/types/recording.type';
import {
  deleteRecording,
  recoverRecording,
  type RecordingFiles,
} from './recording.actions';
import { showNotice } from './useNoticeStore';
import {
  addUnfinishedRecording,
  completeRecording,
  selectIsRecorderBusy,
  setRecorderStatus,
  useRecordingStore,
} from './useRecordingStore';
import { selectEffectiveFormat, useSettingsStore } from './useSettingsStore';

export const STORAGE_CHECK_INTERVAL_MS = 1000;

interface RecorderServices {
  clock: Clock;
  fileEncoder: FileEncoder;
  files: RecordingFiles;
  mediaDecoder: Pick<MediaDecoder, 'probeMedia'>;
}

interface Session {
  recording: UnfinishedRecording;
  encoding: FileEncoding;
  startTimeMs: number;
  detachSink: Unsubscribe;
  stopStorageChecks: Unsubscribe;
}

export function createRecorder(
  { clock, fileEncoder, files, mediaDecoder }: RecorderServices,
  engine: Pick<Engine, 'attachSink'>,
): Recorder {
  /** Set from the start request until the stop request. Null inside means a failed start. */
  let pendingSession: Promise<Session | null> | null = null;

  /** A failed query counts as enough: a full disk still ends in an encoder error. */
  async function isStorageLow(): Promise<boolean> {
    const freeBytes = await files.getFreeBytes().catch(() => Infinity);
    return freeBytes < MIN_FREE_BYTES;
  }

  async function checkStorage(): Promise<void> {
    if (await isStorageLow()) {
      await stopRecording('lowStorage');
    }
  }

  async function openSession(): Promise<Session | null> {
    if (await isStorageLow()) {
      showNotice({
        tone: 'warning',
        message: t('recordings:refusedLowStorage'),
      });
      return null;
    }
    const format = selectEffectiveFormat(useSettingsStore.getState());
    const encoderFormat = selectRecordingFormat(format);
    const recording = createUnfinishedRecording(
      format.resolution,
      clock.getEpochMs(),
    );
    addUnfinishedRecording(recording);
    try {
      await files.createDirectory(RECORDINGS_DIRECTORY);
      const encoding = await fileEncoder.startEncoding(
        files.getUri(recording.filePath),
        encoderFormat,
        () => stopRecording('encoderError'),
      );
      const startTimeMs = clock.getTimeMs();
      setRecorderStatus({ phase: 'recording', startTimeMs });
      return {
        recording,
        encoding,
        startTimeMs,
        detachSink: engine.attachSink({
          size: encoderFormat.size,
          createSink: encoding.createSink,
        }),
        stopStorageChecks: clock.setInterval(
          checkStorage,
          STORAGE_CHECK_INTERVAL_MS,
        ),
      };
    } catch {
      await deleteRecording(recording, files);
      showNotice({ tone: 'error', message: t('recordings:startFailed') });
      return null;
    }
  }

  /** Returns whether a playable file was listed. */
  async function closeSession(session: Session): Promise<boolean> {
    const durationSec = (clock.getTimeMs() - session.startTimeMs) / 1000;
    session.stopStorageChecks();
    session.detachSink();
    try {
      await session.encoding.finishEncoding();
    } catch {
      // The fragments that were written before the failure still play.
      return recoverRecording(session.recording, files, mediaDecoder);
    }
    completeRecording({ ...session.recording, durationSec });
    return true;
  }

  async function startRecording(): Promise<void> {
    if (selectIsRecorderBusy(useRecordingStore.getState())) {
      return;
    }
    setRecorderStatus({ phase: 'starting' });
    pendingSession = openSession();
    if (!(await pendingSession)) {
      pendingSession = null;
      setRecorderStatus({ phase: 'idle' });
    }
  }

  async function stopRecording(reason: StopReason): Promise<void> {
    const stoppedSession = pendingSession;
    pendingSession = null;
    const session = await stoppedSession;
    if (!session) {
      return;
    }
    setRecorderStatus({ phase: 'saving' });
    const isSaved = await closeSession(session);
    showNotice(
      isSaved
        ? {
            tone: reason === 'manual' ? 'success' : 'warning',
            message: t(`recordings:saved.${reason}`),
          }
        : { tone: 'error', message: t('recordings:saveFailed') },
    );
    setRecorderStatus({ phase: 'idle' });
  }

  async function recoverRecordings(): Promise<void> {
    // Android can mount the app again while the previous recorder still finalizes its file.
    if (selectIsRecorderBusy(useRecordingStore.getState())) {
      return;
    }
    for (const recording of useRecordingStore.getState().unfinishedRecordings) {
      if (await recoverRecording(recording, files, mediaDecoder)) {
        showNotice({ tone: 'info', message: t('recordings:recovered') });
      }
    }
  }

  return { startRecording, stopRecording, recoverRecordings };
}
