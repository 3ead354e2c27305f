/**
 * A stand-in for a file-storage service: a folder of the app's own. An upload writes its zip under a new name and
 * then a numbered note that points to it, so the earlier copy counts until the new one is whole.
 */
import { PLAN_FILE } from '@/config/storage.config';
import { newId } from '@/core/plan/ids';
import { createFile, listFiles, readBytes, readText, removeFile, writeFile } from '@/services/files/FileService';
import { OutcomeScript } from '@/services/OutcomeScript';
import type { BackupCopy, BackupStore, BackupSummary } from '@/types/backup';

import { BackupOfflineError, BackupRefusedError } from './backupErrors';

export const BACKUP_FOLDER = 'backups';
const TOKEN = `${BACKUP_FOLDER}/connected`;

const folderOf = (planId: string): string => `${BACKUP_FOLDER}/${planId}`;

/** 0 for a file that is not a note. */
const numberOf = (path: string): number => Number(/\/(\d+)\.json$/.exec(path)?.[1] ?? 0);

async function checkToken(): Promise<void> {
  if ((await readText(TOKEN)) === null) throw new BackupRefusedError();
}

async function replaceCopy(
  planId: string,
  bytes: Uint8Array,
  name: string,
  summary?: BackupSummary,
): Promise<BackupCopy> {
  const folder = folderOf(planId);
  const earlier = await listFiles(folder);
  const remotePath = `${folder}/${newId()}.${PLAN_FILE.extension}`;
  const copy = { planId, name, remotePath, uploadedAt: new Date().toISOString(), summary };
  await writeFile(remotePath, bytes);
  const note = `${folder}/${Math.max(0, ...earlier.map(numberOf)) + 1}.json`;
  // Another browser tab may have taken the number.
  if (!(await createFile(note, JSON.stringify(copy)))) return replaceCopy(planId, bytes, name, summary);
  await Promise.allSettled(earlier.map(removeFile));
  return copy;
}

export class LocalBackupStore implements BackupStore {
  readonly script = new OutcomeScript(['success', 'offline', 'timeout', 'error', 'token refused']);

  connect(): Promise<void> {
    return writeFile(TOKEN, new Date().toISOString());
  }

  async upload(planId: string, bytes: Uint8Array, name: string, summary?: BackupSummary): Promise<BackupCopy> {
    const outcome = this.script.take();
    if (outcome === 'offline') throw new BackupOfflineError();
    if (outcome === 'timeout') return new Promise(() => undefined);
    if (outcome === 'error') throw new Error('The stand-in was set to fail.');
    if (outcome === 'token refused') await this.revoke();
    await checkToken();
    return replaceCopy(planId, bytes, name, summary);
  }

  async download(remotePath: string): Promise<Uint8Array> {
    await checkToken();
    const bytes = await readBytes(remotePath);
    if (!bytes) throw new Error('This copy is no longer in the backup.');
    return bytes;
  }

  async list(): Promise<BackupCopy[]> {
    await checkToken();
    const notes = (await listFiles(BACKUP_FOLDER)).filter(numberOf).sort((a, b) => numberOf(a) - numberOf(b));
    // One damaged note must not hide the other plans' copies.
    const reads = await Promise.allSettled(notes.map(async (note) => JSON.parse((await readText(note)) ?? '')));
    const copies = reads.flatMap((read): BackupCopy[] => (read.status === 'fulfilled' ? [read.value] : []));
    return [...new Map(copies.map((copy) => [copy.planId, copy])).values()];
  }

  async remove(planId: string): Promise<void> {
    await checkToken();
    await Promise.all((await listFiles(folderOf(planId))).map(removeFile));
  }

  revoke(): Promise<void> {
    return removeFile(TOKEN);
  }
}
