import type { Unsubscribe } from './common.type';

export type SyncState = 'synced' | 'pending' | 'unavailable';

/** One JSON record per launcher item or tombstone, keyed by item id. */
export type SyncRecords = Record<string, string>;

export interface LauncherSync {
  /** `live` is iCloud key-value storage, and `backup` is Android's daily Auto Backup. */
  kind: 'live' | 'backup';
  /** Writes these records and keeps the others. Rejects when the cloud is unavailable. */
  pushItems(records: SyncRecords): Promise<void>;
  /** Rejects when the cloud is unavailable. The records are not validated. */
  pullItems(): Promise<SyncRecords>;
  getState(): SyncState;
  /** Called when another device changed a record, or the account or the quota state changed. */
  onRemoteChange(listener: () => void): Unsubscribe;
}
