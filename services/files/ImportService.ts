/** Turns a picked PDF or image into a picture for an underlay. Nothing is stored here. */
import { FILE_LIMITS, IMPORT_LIMITS } from '@/config/storage.config';
import { checkImagePixels, checkPageCount, DAMAGED, importTypeOf, SIGNATURE_BYTES } from '@/core/formats/importType';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { heicToJpeg } from '@/services/raster/HeicService';
import { flattenImage, pdfPages, type PdfPages } from '@/services/raster/RasterService';
import type { ImportedPicture, RasterFault } from '@/types/raster';

import type { PickedFile } from './PickerService';

/** Resolves to the index of the page to import. */
type PageQuestion = (pages: PdfPages, count: number) => Promise<number>;

const CAUSES: Partial<Record<RasterFault, string>> = {
  password: 'It is password-protected. Save a copy without the password, and import that.',
  blank: `The page is blank, or its scan is damaged or over ${FILE_LIMITS.imagePixels / 1e6} megapixels.`,
  variant: "It is a kind of TIFF that the app can't read. Save it as a PNG or JPG, and import that.",
  sizeless: 'It is an SVG that states neither its size nor a view box. Save it as a PDF or PNG, and import that.',
  stopped: 'It needs more memory or time than this device has. Try a smaller copy.',
  unloaded: 'The reader for this kind of file could not be loaded. Check the connection, and reload the app.',
};

async function convert(file: PickedFile, askPage: PageQuestion, signal: AbortSignal): Promise<ImportedPicture> {
  const { storedSidePx } = IMPORT_LIMITS;
  const type = importTypeOf(await file.read(SIGNATURE_BYTES), file.size);
  const bytes = await file.read();
  if (type === 'pdf') {
    const pages = pdfPages(bytes, signal);
    const count = await pages.count();
    checkPageCount(count);
    const pageIndex = count > 1 ? await askPage(pages, count) : 0;
    const page = await pages.draw({ pageIndex, longSidePx: storedSidePx, format: 'png', findsInk: true });
    return { ...page, fileName: file.name, sourceType: 'pdf', pageIndex };
  }
  checkImagePixels(bytes, type);
  const source = type === 'heic' ? await heicToJpeg(file) : bytes;
  const format = ['jpg', 'heic'].includes(type) ? 'jpg' : 'png';
  const decoder = (['svg', 'tiff', 'webp'] as const).find((special) => special === type);
  const image = await flattenImage(source, { maxSidePx: storedSidePx, format, decoder, findsInk: true }, signal);
  return { ...image, fileName: file.name, sourceType: 'image', pageIndex: 0 };
}

/** Rejects with a PlanFileError that names the cause. */
export const pictureFrom = (file: PickedFile, askPage: PageQuestion, signal: AbortSignal): Promise<ImportedPicture> =>
  convert(file, askPage, signal).catch((error?: Error) => {
    throw error instanceof PlanFileError ? error : new PlanFileError(CAUSES[error?.message as RasterFault] ?? DAMAGED);
  });
