import { z } from 'zod';
import { launcherRecordSchema } from '@/src/schema/launcher.schema';
import type { SyncRecords } from '@/src/types/launcher-sync.type';
import type {
  LauncherRecord,
  StoredLauncherRecord,
} from '@/src/types/launcher.type';
import type { LauncherRecords } from './launcher-records';

const CLOUD_FORMAT_VERSION = 1;
const MAX_RECORD_LENGTH = 200_000;

const cloudRecordSchema = z.object({
  version: z.literal(CLOUD_FORMAT_VERSION),
  record: launcherRecordSchema,
});

/** Parsing drops local fields and fixes the key order, so equal records give equal text. */
function serializeRecord(record: LauncherRecord): string {
  return JSON.stringify({
    version: CLOUD_FORMAT_VERSION,
    record: launcherRecordSchema.parse(record),
  });
}

/** Avoids validating every record again in each round. */
function isUnchanged(
  { syncState, ...record }: StoredLauncherRecord,
  cloudJson: string,
): boolean {
  return (
    syncState === 'synced' &&
    cloudJson === JSON.stringify({ version: CLOUD_FORMAT_VERSION, record })
  );
}

function parseRecord(id: string, json: string): LauncherRecord | undefined {
  try {
    const record =
      json.length <= MAX_RECORD_LENGTH
        ? cloudRecordSchema.parse(JSON.parse(json)).record
        : undefined;
    return record?.id === id ? record : undefined;
  } catch {
    return undefined;
  }
}

/** A total order, so every device picks the same winner. A tombstone outranks every edit of its generation. */
function compareRecords(first: LauncherRecord, second: LauncherRecord): number {
  const rank =
    first.generation - second.generation ||
    Number(first.kind === 'deleted') - Number(second.kind === 'deleted') ||
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  if (rank !== 0) {
    return rank;
  }
  const [firstJson, secondJson] = [
    serializeRecord(first),
    serializeRecord(second),
  ];
  return Number(firstJson > secondJson) - Number(firstJson < secondJson);
}

export interface MergeResult {
  records: LauncherRecords;
  /** The local records that the cloud lacks or holds in an older version. */
  recordsToPush: SyncRecords;
}

/** An invalid cloud record may come from a newer release, so it is neither loaded nor overwritten. */
export function mergeRecords(
  localRecords: LauncherRecords,
  cloudRecords: SyncRecords,
): MergeResult {
  const records = new Map(Object.entries(localRecords));
  const idsToPush = new Set(records.keys());
  for (const [id, json] of Object.entries(cloudRecords)) {
    const localRecord = records.get(id);
    if (localRecord && isUnchanged(localRecord, json)) {
      idsToPush.delete(id);
      continue;
    }
    const cloudRecord = parseRecord(id, json);
    const rank =
      cloudRecord && localRecord ? compareRecords(cloudRecord, localRecord) : 1;
    if (rank >= 0) {
      idsToPush.delete(id);
    }
    if (
      cloudRecord &&
      (rank > 0 || (rank === 0 && localRecord?.syncState !== 'synced'))
    ) {
      records.set(id, { ...cloudRecord, syncState: 'synced' });
    }
  }
  return {
    records: Object.fromEntries(records),
    recordsToPush: Object.fromEntries(
      [...idsToPush].map(id => [id, serializeRecord(localRecords[id])]),
    ),
  };
}
