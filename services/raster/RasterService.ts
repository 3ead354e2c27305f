/** Turns PDF pages, pictures and text into encoded images. */
import { newId } from '@/core/plan/ids';
import type { ImageJob, LineStyle, PdfJob, Raster, RasterJob } from '@/types/raster';

import { RasterError } from './RasterError';
import { runJob } from './runJob';

type PageRequest = Omit<Extract<PdfJob, { kind: 'page' }>, 'kind' | 'pdfId'>;

export interface PdfPages {
  count(): Promise<number>;
  /** A page that is no longer wanted when its turn comes is not drawn. */
  draw(request: PageRequest, isWanted?: () => boolean): Promise<Raster>;
}

let queue: Promise<unknown> = Promise.resolve();

/** Jobs run in turn, so that only one large picture is in memory. A cancelled job holds up no other. */
function inTurn<Result extends Raster | number>(
  job: RasterJob,
  source: Uint8Array,
  signal?: AbortSignal,
  isWanted = (): boolean => true,
): Promise<Result> {
  const result = queue.then(
    () =>
      new Promise<Raster | number>((resolve, reject) => {
        const cancel = (): void => reject(new RasterError('cancelled'));
        if (signal?.aborted || !isWanted()) return cancel();
        signal?.addEventListener('abort', cancel);
        runJob(job, source, signal).then(resolve, reject);
      }),
  );
  queue = Promise.allSettled([result]).then(() => undefined);
  return result as Promise<Result>;
}

export function pdfPages(pdf: Uint8Array, signal?: AbortSignal): PdfPages {
  const pdfId = newId();
  return {
    count: () => inTurn({ kind: 'count', pdfId }, pdf, signal),
    draw: (request, isWanted) => inTurn({ kind: 'page', pdfId, ...request }, pdf, signal, isWanted),
  };
}

/** The first page, on white. */
export const pdfToJpeg = async (pdf: Uint8Array, longSidePx: number): Promise<Uint8Array> =>
  (await pdfPages(pdf).draw({ pageIndex: 0, longSidePx, format: 'jpg' })).bytes;

/** One line in the system's fonts, centred both ways on a transparent ground. */
export const textToPng = (text: string, style: LineStyle): Promise<Raster> =>
  inTurn({ kind: 'text', text, style }, new Uint8Array());

/** A picture, upright and on white, without its metadata. */
export const flattenImage = (
  image: Uint8Array,
  request: Omit<ImageJob, 'kind'>,
  signal: AbortSignal,
): Promise<Raster> => inTurn({ kind: 'image', ...request }, image, signal);
