/** The one place where the backup's storage is chosen. */
import type { BackupStore } from '@/types/backup';

import { LocalBackupStore } from './LocalBackupStore';

export const backupStore: BackupStore = new LocalBackupStore();
