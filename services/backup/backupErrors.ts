/** The failures of a BackupStore that leave a plan in the queue. */

export class BackupOfflineError extends Error {
  constructor() {
    super("The backup can't be reached. Check your connection.");
  }
}

export class BackupTimeoutError extends Error {
  constructor() {
    super('The backup took too long to answer.');
  }
}

export class BackupRefusedError extends Error {
  constructor() {
    super('Access to the backup has ended. Reconnect it in Settings.');
  }
}

export const errorText = (error: unknown): string =>
  error instanceof Error ? error.message || error.name : String(error);
