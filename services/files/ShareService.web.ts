/** Hands a file to the browser as a download, or to its print dialog. */
import { safeFileName } from '@/core/formats/fileName';
import type { OutgoingFile } from '@/types/storage';

/** The browser may ask where to save before it reads the file. */
const LINK_LIFE_MS = 5 * 60_000;

/** Nothing tells when the print dialog has closed, so the frame stays until the next print. */
let printFrame: HTMLIFrameElement | null = null;

const urlOf = ({ bytes, mimeType }: OutgoingFile): string =>
  URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));

/** A browser keeps no copies. */
export async function clearOldExports(): Promise<void> {}

export async function shareFile(file: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = urlOf(file);
  link.download = safeFileName(file.title, file.extension);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
}

/** A browser that can't show a PDF, such as Chrome on Android, downloads it for another app to print. */
export async function printPdf(file: OutgoingFile): Promise<void> {
  if (!navigator.pdfViewerEnabled) return shareFile(file);
  if (printFrame) URL.revokeObjectURL(printFrame.src);
  printFrame?.remove();
  const frame = document.createElement('iframe');
  frame.title = 'Pages to print';
  // With `display: none` the PDF viewer would not load.
  frame.style.cssText = 'position:fixed;top:0;width:1px;height:1px;border:0;visibility:hidden';
  frame.src = urlOf(file);
  printFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
