/** Hands a file to the system's share sheet or print dialog. */
import { Directory, File, Paths } from 'expo-file-system';
import { Orientation, printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '@/core/formats/fileName';
import type { PaperSize } from '@/types/export';
import type { OutgoingFile } from '@/types/storage';

/** How iOS reports that its print dialog was closed without printing. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The file stays in the cache, since the receiving app or the printer may read it after the call has returned. */
function cachedUri({ title, extension, bytes }: OutgoingFile): string {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, safeFileName(title, extension));
  file.write(bytes);
  return file.uri;
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(cachedUri(file), { mimeType: file.mimeType, dialogTitle: file.title });
}

export async function printPdf(file: OutgoingFile, { width, height }: PaperSize): Promise<void> {
  const orientation = width > height ? Orientation.landscape : Orientation.portrait;
  await printAsync({ uri: cachedUri(file), orientation }).catch((error: { code?: string }) => {
    if (error.code !== PRINT_CANCELLED) throw error;
  });
}
