/** Hands a file to the system's share sheet or print dialog. */
import { Directory, File, Paths } from 'expo-file-system';
import { Orientation, printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '@/core/formats/fileName';
import type { PaperSize } from '@/types/export';
import type { OutgoingFile } from '@/types/storage';

import { writeWhole } from './FileService';

/** How iOS reports that its print dialog was closed without printing. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The receiving app or the printer may read a file well after the call has returned. */
const SHARED_LIFE_MS = 60 * 60_000;

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Removes the copies of exports that are over an hour old, so that none outlives its plan for long. */
export async function clearOldExports(): Promise<void> {
  const folder = sharedFolder();
  for (const file of folder.exists ? folder.list() : []) {
    if (file instanceof File && Date.now() - (file.lastModified ?? 0) > SHARED_LIFE_MS) file.delete();
  }
}

async function cachedUri({ title, extension, bytes }: OutgoingFile): Promise<string> {
  const file = new File(sharedFolder(), safeFileName(title, extension));
  await writeWhole(file, bytes);
  return file.uri;
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(await cachedUri(file), { mimeType: file.mimeType, dialogTitle: file.title });
}

export async function printPdf(file: OutgoingFile, { width, height }: PaperSize): Promise<void> {
  const orientation = width > height ? Orientation.landscape : Orientation.portrait;
  await printAsync({ uri: await cachedUri(file), orientation }).catch((error: { code?: string }) => {
    if (error.code !== PRINT_CANCELLED) throw error;
  });
}
