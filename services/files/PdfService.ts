/** Makes a plan's PDF and JPG files. It brings in pdf-lib and fontkit, so load it with `import()` when it is needed. */
import '@/services/polyfills/TextDecoderService';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { JPG_FILE, JPG_LONG_SIDE_PX, PDF_FILE } from '@/config/export.config';
import { IMPORT_LIMITS } from '@/config/storage.config';
import type { ExportDraft } from '@/core/formats/exportDraft';
import { floorFileTitle } from '@/core/formats/fileName';
import { imageSize } from '@/core/formats/imageSize';
import { documentPages, picturePage } from '@/core/formats/pdf/composePages';
import type { FloorLayout } from '@/core/formats/pdf/floorLayout';
import type { Page } from '@/core/formats/pdf/page';
import { writePdf } from '@/core/formats/pdf/writePdf';
import { notLoaded } from '@/services/raster/RasterError';
import { flattenImage, pdfToJpeg, textToPng } from '@/services/raster/RasterService';
import { readUnderlay } from '@/services/storage/PlanStorageService';
import type { Plan } from '@/types/plan';
import type { OutgoingFile } from '@/types/storage';

import { readAsset } from './AssetService';

/** A JPEG goes into a PDF as it is. pdf-lib would unpack and repack a PNG in JavaScript, and freeze a tablet. */
async function underlayJpeg(planId: string, filePath: string): Promise<Uint8Array | null> {
  const bytes = await readUnderlay(planId, filePath);
  if (!bytes || imageSize(bytes)?.extension === 'jpg') return bytes;
  const request = { maxSidePx: IMPORT_LIMITS.storedSidePx, format: 'jpg' } as const;
  return (await flattenImage(bytes, request, new AbortController().signal)).bytes;
}

async function pdfOf({ id, name }: Plan, pages: Page[]): Promise<Uint8Array> {
  const [regular, bold] = await Promise.all([Inter_400Regular, Inter_600SemiBold].map(readAsset)).catch(notLoaded);
  return writePdf(pages, {
    title: name,
    lettering: { regular, bold, textToPng },
    readJpeg: (filePath) => underlayJpeg(id, filePath),
  });
}

export async function makePdf({ plan, layouts, units }: ExportDraft): Promise<OutgoingFile> {
  return { ...PDF_FILE, title: plan.name, bytes: await pdfOf(plan, documentPages(layouts, plan.name, units)) };
}

export async function makeJpg({ plan, units }: ExportDraft, layout: FloorLayout): Promise<OutgoingFile> {
  const pdf = await pdfOf(plan, [picturePage(layout, plan.name, units)]);
  const title = floorFileTitle(plan.name, layout.floor.name);
  return { ...JPG_FILE, title, bytes: await pdfToJpeg(pdf, JPG_LONG_SIDE_PX) };
}
