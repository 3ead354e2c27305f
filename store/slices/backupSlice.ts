/** The backup's connection, and a record for each plan. The pending records are the queue. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { BackupRecord } from '@/types/backup';

const CONNECTIONS = ['none', 'connected', 'refused'] as const;

interface BackupState {
  connection: (typeof CONNECTIONS)[number];
  /** By plan id. */
  records: Partial<Record<string, BackupRecord>>;
}

const optionalText = z.string().nullable();
const RECORD_SHAPE = z.object({
  planId: z.string(),
  remotePath: optionalText,
  uploadedAt: optionalText,
  status: z.enum(['pending', 'done', 'failed']),
  error: optionalText,
  version: optionalText,
});

export const BACKUP_SHAPE = z
  .object({ connection: z.enum(CONNECTIONS), records: z.record(z.string(), RECORD_SHAPE) })
  .partial();

const UNUSED: BackupState = { connection: 'none', records: {} };
const NO_COPY = { remotePath: null, uploadedAt: null, version: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState: UNUSED,
  reducers: {
    connected(backup) {
      backup.connection = 'connected';
    },
    disconnected(backup) {
      backup.connection = 'none';
    },
    /** An upload that was under way when the user disconnected is refused too, which needs no reconnecting. */
    refused(backup) {
      if (backup.connection === 'connected') backup.connection = 'refused';
    },
    queued({ records }, { payload: planIds }: PayloadAction<string[]>) {
      for (const planId of planIds) {
        records[planId] = { ...NO_COPY, ...records[planId], planId, status: 'pending', error: null };
      }
    },
    attempted({ records }, { payload: result }: PayloadAction<Partial<BackupRecord> & { planId: string }>) {
      Object.assign(records[result.planId] ?? {}, result);
    },
  },
});

export const backupActions = backupSlice.actions;
