/** Hands a file to the system's share sheet or print dialog. */
import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '@/core/formats/fileName';
import type { PaperSize } from '@/types/export';
import type { OutgoingFile } from '@/types/storage';

import { writeWhole } from './FileService';

/** How iOS reports that its print dialog was closed without printing. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The file stays in the cache, since the receiving app or the printer may read it after the call has returned. */
async function cachedUri({ title, extension, bytes }: OutgoingFile): Promise<string> {
  const file = new File(Paths.cache, 'shared', safeFileName(title, extension));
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
