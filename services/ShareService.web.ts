/** Hands a file to the browser as a download. */
import { safeFileName } from '@/core/formats/fileName';
import type { OutgoingFile } from '@/types/storage';

/** The browser may ask where to save before it reads the file. */
const LINK_LIFE_MS = 5 * 60_000;

export async function shareFile({ title, extension, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  link.download = safeFileName(title, extension);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
}
