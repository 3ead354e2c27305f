/** Hands a file to the system's share sheet. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '@/core/formats/fileName';
import type { OutgoingFile } from '@/types/storage';

/** The file stays in the cache, since the receiving app may read it after the sheet has closed. */
export async function shareFile({ title, extension, mimeType, bytes }: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, safeFileName(title, extension));
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: title });
}
