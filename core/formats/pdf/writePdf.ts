/** Writes pages as a vector PDF. */
import {
  clip,
  concatTransformationMatrix,
  drawObject,
  endPath,
  PDFDocument,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  rectangle,
  scale,
  translate,
  type PDFImage,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { PAPER_MM_PER_PX } from '@/config/export.config';
import type { Shape } from '@/core/drawing/displayList';
import type { Page, PageMarks, PlanOnPage } from '@/core/formats/pages/page';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { boxHeight, boxWidth } from '@/core/geometry/box';
import { sub } from '@/core/geometry/vector';
import { underlayCorners } from '@/core/plan/underlayShape';
import { MM_PER } from '@/core/units/scale';
import type { Underlay } from '@/types/plan';

import { shapeForm } from './shapeForm';
import { Typesetter, type Lettering } from './Typesetter';

const POINTS_PER_MM = 72 / MM_PER.in;

interface PdfSources {
  title: string;
  lettering: Lettering;
  /** An underlay, by its `filePath`. */
  readJpeg: (filePath: string) => Promise<Uint8Array | null>;
}

function refuseUnderlay(fault: string): never {
  throw new PlanFileError(`An underlay ${fault}. Import it again, or turn off Include underlay.`);
}

async function embedUnderlay(document: PDFDocument, reading: Promise<Uint8Array | null>): Promise<PDFImage> {
  const image = await reading
    .then((jpeg) => jpeg && document.embedJpg(jpeg))
    .catch(() => refuseUnderlay('is damaged, or too large for this device'));
  return image ?? refuseUnderlay('is no longer on this device');
}

function drawUnderlay(sheet: PDFPage, underlay: Underlay, image: PDFImage): void {
  const [topLeft, , bottomRight, bottomLeft] = underlayCorners(underlay);
  const [across, up] = [sub(bottomRight, bottomLeft), sub(topLeft, bottomLeft)];
  sheet.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(across.x, across.y, up.x, up.y, bottomLeft.x, bottomLeft.y),
  );
  sheet.drawImage(image, { width: 1, height: 1, opacity: underlay.opacity });
  sheet.pushOperators(popGraphicsState());
}

export async function writePdf(
  pages: readonly Page[],
  { title, lettering, readJpeg }: PdfSources,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  document.setCreator('Floor Plan');
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const typesetter = await Typesetter.create(document, lettering);
  const forms = new Map<Shape[], PDFRef>();
  const images = new Map<string, PDFImage>();

  async function drawList(sheet: PDFPage, { shapes, labels }: PageMarks, mmPerPx: number): Promise<void> {
    if (shapes.length) {
      const form = forms.get(shapes) ?? shapeForm(document, shapes, mmPerPx);
      forms.set(shapes, form);
      sheet.pushOperators(drawObject(sheet.node.newXObject('Shapes', form)));
    }
    for (const label of labels) await typesetter.write(sheet, label, mmPerPx);
  }

  async function drawPlan(sheet: PDFPage, { frame, origin, ratio, underlay, drawing }: PlanOnPage): Promise<void> {
    sheet.pushOperators(pushGraphicsState());
    sheet.pushOperators(rectangle(frame.minX, frame.minY, boxWidth(frame), boxHeight(frame)), clip(), endPath());
    sheet.pushOperators(scale(1 / ratio, 1 / ratio), translate(-origin.x, -origin.y));
    if (underlay) {
      const image = images.get(underlay.filePath) ?? (await embedUnderlay(document, readJpeg(underlay.filePath)));
      images.set(underlay.filePath, image);
      drawUnderlay(sheet, underlay, image);
    }
    await drawList(sheet, drawing, ratio * PAPER_MM_PER_PX);
    sheet.pushOperators(popGraphicsState());
  }

  for (const { paper, plan, marks } of pages) {
    const sheet = document.addPage([paper.width * POINTS_PER_MM, paper.height * POINTS_PER_MM]);
    // From here on, paper millimetres with y down.
    sheet.pushOperators(translate(0, sheet.getHeight()), scale(POINTS_PER_MM, -POINTS_PER_MM));
    if (plan) await drawPlan(sheet, plan);
    for (const list of marks) await drawList(sheet, list, PAPER_MM_PER_PX);
  }
  return document.save();
}
