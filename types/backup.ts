/** Backup, and what the app asks of a file-storage service. */

/** What tells copies of one name apart. */
export interface BackupSummary {
  floors: number;
  /** Net, in square millimetres. */
  area: number;
  createdAt: string;
}

/** A plan's native file, as the service holds it. */
export interface BackupCopy {
  planId: string;
  name: string;
  remotePath: string;
  uploadedAt: string;
  /** Copies from version 1.0 have none. */
  summary?: BackupSummary;
}

/** `remotePath` and `uploadedAt` are those of the last good copy, whatever the status. */
export interface BackupRecord {
  planId: string;
  remotePath: string | null;
  uploadedAt: string | null;
  status: 'pending' | 'done' | 'failed';
  error: string | null;
  /** The plan's `modifiedAt` at the last attempt that ended. Auto-backup waits for it to differ. */
  version: string | null;
}

/** Any call may reject with a BackupOfflineError, and any but `connect` and `revoke` with a BackupRefusedError. */
export interface BackupStore {
  /** Gets the token that the other calls need, and keeps it across restarts. */
  connect(): Promise<void>;
  /** Replaces the plan's copy, whole or not at all. `name` and `summary` are for the Restore list. */
  upload(planId: string, bytes: Uint8Array, name: string, summary?: BackupSummary): Promise<BackupCopy>;
  download(remotePath: string): Promise<Uint8Array>;
  /** One copy for each plan. */
  list(): Promise<BackupCopy[]>;
  /** Deletes the plan's copy, if there is one. */
  remove(planId: string): Promise<void>;
  /** Gives up the token. The copies stay. */
  revoke(): Promise<void>;
}
