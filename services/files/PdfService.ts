/** Makes a plan's PDF and JPG files. It brings in pdf-lib and fontkit, so load it with `import()` when it is needed. */
import '@/services/polyfills/TextDecoderService';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { JPG_FILE, JPG_LONG_SIDE_PX, PDF_FILE } from '@/config/export.config';
import { IMPORT_LIMITS } from '@/config/storage.config';
import type { ExportDraft } from '@/core/formats/exportDraft';
import { floorFileTitle } from '@/core/formats/fileName';
import { imageSize } from '@/core/formats/imageSize';
import type { Page } from '@/core/formats/pages/page';
import { writePdf } from '@/core/formats/pdf/writePdf';
import { notLoaded } from '@/services/raster/RasterError';
import { flattenImage, pdfToJpeg, textToPng } from '@/services/raster/RasterService';
import { readUnderlay } from '@/services/storage/PlanStorageService';
import type { OutgoingFile } from '@/types/storage';

import { readAsset } from './AssetService';

/** A JPEG goes into a PDF as it is. pdf-lib would unpack and repack a PNG in JavaScript, and freeze a tablet. */
async function underlayJpeg(planId: string, filePath: string): Promise<Uint8Array | null> {
  const bytes = await readUnderlay(planId, filePath);
  if (!bytes || imageSize(bytes)?.extension === 'jpg') return bytes;
  const request = { maxSidePx: IMPORT_LIMITS.storedSidePx, format: 'jpg' } as const;
  return (await flattenImage(bytes, request, new AbortController().signal)).bytes;
}

async function pdfOf({ plan, title }: ExportDraft, pages: Page[]): Promise<Uint8Array> {
  const [regular, bold] = await Promise.all([Inter_400Regular, Inter_600SemiBold].map(readAsset)).catch(notLoaded);
  return writePdf(pages, {
    title,
    lettering: { regular, bold, textToPng },
    readJpeg: (filePath) => underlayJpeg(plan.id, filePath),
  });
}

export async function makePdf(draft: ExportDraft): Promise<OutgoingFile> {
  return { ...PDF_FILE, title: draft.title, bytes: await pdfOf(draft, draft.pages) };
}

export async function makeJpg(draft: ExportDraft, page: Page): Promise<OutgoingFile> {
  const bytes = await pdfToJpeg(await pdfOf(draft, [page]), JPG_LONG_SIDE_PX);
  return { ...JPG_FILE, title: floorFileTitle(draft.title, page.name), bytes };
}
