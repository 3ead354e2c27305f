/** Reads PDFs with pdf.js. Its worker is imported as a module, so it runs in this thread and nothing is fetched. */
// iOS before 17.4 and older Android web views lack both. Without the second, a page is drawn without its text.
import 'core-js/actual/promise/with-resolvers';
import 'core-js/actual/array-buffer/transfer-to-fixed-length';

import { getDocument, VerbosityLevel, type PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { FILE_LIMITS, RASTER_IDLE_MS } from '@/config/storage.config';
import { MM_PER } from '@/core/units/scale';
import { RasterError } from '@/services/raster/RasterError';
import type { PdfJob, Raster, RasterInputs } from '@/types/raster';

import { drawSheet } from './sheet';

const POINTS_PER_INCH = 72;
const WHITE = 0xffffffff;

/** The last document stays open for a while, so that its pages cost one parse. */
let held: { pdfId: string; task: PDFDocumentLoadingTask } | null = null;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function release(): void {
  void held?.task.destroy();
  held = null;
}

async function open(pdfId: string, inputs: RasterInputs): Promise<PDFDocumentLoadingTask> {
  if (held?.pdfId === pdfId) return held.task;
  release();
  const task = getDocument({
    data: await inputs.source(),
    verbosity: VerbosityLevel.ERRORS,
    maxImageSize: FILE_LIMITS.imagePixels,
    useWorkerFetch: false,
    cMapPacked: true,
    BinaryDataFactory: class {
      fetch = ({ filename }: { filename: string }): Promise<Uint8Array> => inputs.resource(filename);
    },
  });
  held = { pdfId, task };
  return task;
}

function hasInk(pen: CanvasRenderingContext2D): boolean {
  const { width, height } = pen.canvas;
  for (let y = 0; y < height; y += 1) {
    if (new Uint32Array(pen.getImageData(0, y, width, 1).data.buffer).some((pixel) => pixel !== WHITE)) return true;
  }
  return false;
}

export async function drawPdf(job: PdfJob, inputs: RasterInputs): Promise<Raster | number> {
  clearTimeout(idleTimer);
  inputs.signal?.addEventListener('abort', release);
  try {
    const pdf = await (await open(job.pdfId, inputs)).promise;
    if (job.kind === 'count') return pdf.numPages;
    const page = await pdf.getPage(job.pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: job.longSidePx / Math.max(width, height) });
    const sheet = await drawSheet(viewport, job, async (pen) => {
      // The display intent waits for animation frames, which a hidden view is not given.
      const rendering = page.render({ canvas: pen.canvas, viewport, intent: 'print' });
      rendering.onContinue = (carryOn: () => void) => setTimeout(carryOn);
      await rendering.promise;
      page.cleanup();
      // pdf.js leaves out an image that is broken or too large, and reports nothing.
      if (job.findsInk && !hasInk(pen)) throw new RasterError('blank');
    });
    const paperMm = (Math.max(width, height) * MM_PER.in) / POINTS_PER_INCH;
    // Without an id of its own, a PDF's fingerprint covers only its first kilobyte.
    const documentKey = `${pdf.fingerprints[0]}-${(await pdf.getDownloadInfo()).length}`;
    return { ...sheet, page: { paperMm, documentKey } };
  } catch (error) {
    throw (error as Error).name === 'PasswordException' ? new RasterError('password') : error;
  } finally {
    inputs.signal?.removeEventListener('abort', release);
    if (!inputs.signal?.aborted) idleTimer = setTimeout(release, RASTER_IDLE_MS);
  }
}
