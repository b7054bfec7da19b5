import type {
  LauncherItem,
  StoredLauncherRecord,
} from '@/src/types/launcher.type';

export type LauncherRecords = Record<string, StoredLauncherRecord>;

/** The gap between neighbours, so that a move rewrites only the moved item. */
const ORDER_STEP = 2 ** 24;

export function listItems(records: LauncherRecords): LauncherItem[] {
  return Object.values(records)
    .filter(record => record.kind !== 'deleted')
    .sort(
      (first, second) =>
        first.order - second.order || (first.id < second.id ? -1 : 1),
    );
}

export function findItem(
  records: LauncherRecords,
  itemId: string,
): LauncherItem | undefined {
  const record = records[itemId];
  return record?.kind === 'deleted' ? undefined : record;
}

/** Later than the record's last edit even when another device's clock runs ahead. */
function createTimestamp(
  previous: StoredLauncherRecord | undefined,
  epochMs: number,
): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : epochMs;
  return new Date(Math.max(epochMs, earliestMs)).toISOString();
}

/** Adds or edits an item. Writing a deleted item restores it. */
export function writeItem(
  records: LauncherRecords,
  item: LauncherItem,
  epochMs: number,
): LauncherRecords {
  const previous = records[item.id];
  const generation =
    previous?.kind === 'deleted' ? previous.generation + 1 : item.generation;
  const updatedAt = createTimestamp(previous, epochMs);
  return {
    ...records,
    [item.id]: { ...item, generation, updatedAt, syncState: 'pending' },
  };
}

export function deleteItem(
  records: LauncherRecords,
  { id, generation }: LauncherItem,
  epochMs: number,
): LauncherRecords {
  const updatedAt = createTimestamp(records[id], epochMs);
  return {
    ...records,
    [id]: { id, generation, updatedAt, kind: 'deleted', syncState: 'pending' },
  };
}

export function getLastOrder(records: LauncherRecords): number {
  return (listItems(records).at(-1)?.order ?? 0) + ORDER_STEP;
}

export function moveItem(
  records: LauncherRecords,
  item: LauncherItem,
  toIndex: number,
  epochMs: number,
): LauncherRecords {
  const others = listItems(records).filter(({ id }) => id !== item.id);
  const [before, after] = [others[toIndex - 1], others[toIndex]];
  const lowerOrder = before?.order ?? (after?.order ?? 0) - 2 * ORDER_STEP;
  const upperOrder = after?.order ?? lowerOrder + 2 * ORDER_STEP;
  if (upperOrder - lowerOrder >= 2) {
    return writeItem(
      records,
      { ...item, order: Math.floor((lowerOrder + upperOrder) / 2) },
      epochMs,
    );
  }
  // No integer is left between the neighbours, so every item is renumbered.
  return [...others.slice(0, toIndex), item, ...others.slice(toIndex)].reduce(
    (result, nextItem, index) =>
      writeItem(result, { ...nextItem, order: index * ORDER_STEP }, epochMs),
    records,
  );
}
