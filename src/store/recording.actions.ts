import { t } from 'i18next';
import { describeRecording } from '@/src/libs/recording/recording';
import {
  MediaError,
  type MediaDecoder,
  type MediaErrorCode,
} from '@/src/types/media.type';
import type { FileStorage } from '@/src/types/platform.type';
import type {
  Recording,
  UnfinishedRecording,
} from '@/src/types/recording.type';
import { findAssetBySourceRef, registerAsset } from './library.actions';
import { loadSource } from './load.actions';
import { removeAsset } from './useAssetStore';
import { completeRecording, removeRecording } from './useRecordingStore';

export type RecordingFiles = Pick<
  FileStorage,
  'getUri' | 'createDirectory' | 'deleteFile' | 'getFreeBytes'
>;

const UNPLAYABLE_ERROR_CODES: MediaErrorCode[] = [
  'notFound',
  'corruptFile',
  'unsupportedFormat',
];

export function getRecordingName({ startedAt }: Recording): string {
  return t('recordings:name', { startedAt: new Date(startedAt) });
}

/** Returns false if the budget refuses a new channel. */
export function loadRecording(recording: Recording): boolean {
  const asset = registerAsset(
    describeRecording(recording, getRecordingName(recording)),
    Date.parse(recording.startedAt),
  );
  return loadSource({ kind: 'asset', assetId: asset.id });
}

/** Returns false, and keeps the recording, if its file cannot be deleted. */
export async function deleteRecording(
  recording: UnfinishedRecording,
  files: Pick<FileStorage, 'deleteFile'>,
): Promise<boolean> {
  try {
    await files.deleteFile(recording.filePath);
  } catch {
    return false;
  }
  const asset = findAssetBySourceRef(recording.filePath);
  if (asset) {
    removeAsset(asset.id);
  }
  removeRecording(recording.id);
  return true;
}

/**
 * Lists a recording that was not finalized if its file plays, and deletes it if
 * it never can. After any other error, it waits for the next launch. Returns
 * whether it was listed.
 */
export async function recoverRecording(
  recording: UnfinishedRecording,
  files: RecordingFiles,
  mediaDecoder: Pick<MediaDecoder, 'probeMedia'>,
): Promise<boolean> {
  try {
    const { durationSec } = await mediaDecoder.probeMedia(
      files.getUri(recording.filePath),
    );
    completeRecording({ ...recording, durationSec: durationSec ?? 0 });
    return true;
  } catch (error) {
    if (
      error instanceof MediaError &&
      UNPLAYABLE_ERROR_CODES.includes(error.code)
    ) {
      await deleteRecording(recording, files);
    }
    return false;
  }
}
