import { z } from 'zod';
import type { Clock, KeyValueStorage } from '@/src/types/platform.type';
import type { Persistence } from './persistence';
import { createRecordReader } from './record-reader';

const FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;

const documentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  fields: z.record(z.string(), z.unknown()),
});

interface DocumentStorageOptions {
  storage: KeyValueStorage;
  clock: Clock;
  persistences: Persistence[];
  /** Called for the first of consecutive failures. The save is retried until it succeeds. */
  onSaveError(error: unknown): void;
}

export interface DocumentStorage {
  quarantinedRecordCount: number;
  saveChanges(): Promise<void>;
  close(): void;
}

function parseFields(json: string): Record<string, unknown> | undefined {
  try {
    return documentSchema.parse(JSON.parse(json)).fields;
  } catch {
    return undefined;
  }
}

/** Returns the count of invalid records. An unreadable document counts as one. */
function restoreDocument(persistence: Persistence, json: string): number {
  const fields = parseFields(json);
  if (!fields) {
    return 1;
  }
  const reader = createRecordReader(fields);
  persistence.restoreFields(reader);
  return reader.getInvalidRecords().length;
}

/**
 * Restores every store and then saves its changes. A document with an invalid
 * record is copied to a quarantine key before it is first rewritten. Rejects,
 * with nothing written, if the storage cannot be read.
 */
export async function openDocumentStorage({
  storage,
  clock,
  persistences,
  onSaveError,
}: DocumentStorageOptions): Promise<DocumentStorage> {
  const savedJson = await storage.readAll();
  const changedPersistences = new Set<Persistence>();
  const jsonToQuarantine = new Map<string, string>();
  let quarantinedRecordCount = 0;
  let cancelSave: (() => void) | undefined;
  let saveQueue = Promise.resolve();
  let hasFailed = false;

  async function saveDocument({ key, serializeFields }: Persistence) {
    const invalidJson = jsonToQuarantine.get(key);
    if (invalidJson !== undefined) {
      await storage.writeValue(
        `quarantine/${key}/${clock.getEpochMs()}`,
        invalidJson,
      );
      jsonToQuarantine.delete(key);
    }
    const json = JSON.stringify({
      version: FORMAT_VERSION,
      fields: serializeFields(),
    });
    if (json !== savedJson[key]) {
      await storage.writeValue(key, json);
      savedJson[key] = json;
    }
  }

  async function saveChangedDocuments() {
    const batch = [...changedPersistences];
    changedPersistences.clear();
    const results = await Promise.allSettled(batch.map(saveDocument));
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      batch.forEach(persistence => scheduleSave(persistence, RETRY_DELAY_MS));
    }
    if (failure && !hasFailed) {
      onSaveError(failure.reason);
    }
    hasFailed = failure !== undefined;
  }

  function saveChanges() {
    cancelSave?.();
    cancelSave = undefined;
    saveQueue = saveQueue.then(saveChangedDocuments);
    return saveQueue;
  }

  function scheduleSave(persistence: Persistence, delayMs = SAVE_DELAY_MS) {
    changedPersistences.add(persistence);
    cancelSave ??= clock.setTimeout(saveChanges, delayMs);
  }

  for (const persistence of persistences) {
    const json = savedJson[persistence.key];
    const invalidRecordCount =
      json === undefined ? 0 : restoreDocument(persistence, json);
    if (invalidRecordCount > 0) {
      quarantinedRecordCount += invalidRecordCount;
      jsonToQuarantine.set(persistence.key, json);
      scheduleSave(persistence);
    }
  }
  const subscriptions = persistences.map(persistence =>
    persistence.subscribe(() => scheduleSave(persistence)),
  );

  return {
    quarantinedRecordCount,
    saveChanges,
    close: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelSave?.();
    },
  };
}
