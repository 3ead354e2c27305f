/** Sets labels in the bundled typeface, or as pictures where it lacks a character. */
import fontkit from '@cantoo/fontkit';
import {
  beginText,
  drawObject,
  endText,
  moveText,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rotateDegrees,
  scale,
  setFillingRgbColor,
  setFontAndSize,
  showText,
  translate,
  type PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { BASELINE_EM } from '@/core/drawing/displayList';
import { labelRoomPx, type PageLabel } from '@/core/formats/pages/page';
import type { LineStyle } from '@/types/raster';

import { channelsOf } from './shapeForm';

/** About 550 dots an inch for a room's name. */
const PICTURE_EM_PX = 64;
/** pdf-lib would not place these over their letter. */
const LOOSE_ACCENT = /[\u0300-\u036f]/;
const SHARE_BEFORE_ANCHOR = { left: 0, middle: 0.5, right: 1 } as const;

export interface Lettering {
  regular: Uint8Array;
  bold: Uint8Array;
  /** One line in the system's fonts, centred on a clear ground. */
  textToPng: (text: string, style: LineStyle) => Promise<{ bytes: Uint8Array }>;
}

/** Text that is ready to draw, in ems with y up, from the middle of its left end. */
interface Line {
  width: number;
  drawOn: (page: PDFPage) => void;
}

function typedLine(text: string, font: PDFFont, color: string): Line {
  const name = PDFName.of(font.name);
  const operators = [
    setFillingRgbColor(...channelsOf(color)),
    setFontAndSize(name, 1),
    moveText(0, -BASELINE_EM),
    showText(font.encodeText(text)),
  ];
  return {
    width: font.widthOfTextAtSize(text, 1),
    drawOn: (page) => {
      page.node.setFontDictionary(name, font.ref);
      page.pushOperators(beginText(), ...operators, endText());
    },
  };
}

function picturedLine(image: PDFImage): Line {
  const { width, height } = image.scale(1 / PICTURE_EM_PX);
  return {
    width,
    drawOn: (page) =>
      page.pushOperators(
        translate(0, -height / 2),
        scale(width, height),
        drawObject(page.node.newXObject('Text', image.ref)),
      ),
  };
}

export class Typesetter {
  private readonly characters: Set<number | undefined>;
  private readonly lines = new Map<string, Line>();

  private constructor(
    private readonly document: PDFDocument,
    private readonly fonts: { regular: PDFFont; bold: PDFFont },
    private readonly textToPng: Lettering['textToPng'],
  ) {
    this.characters = new Set(fonts.regular.getCharacterSet());
  }

  static async create(document: PDFDocument, { regular, bold, textToPng }: Lettering): Promise<Typesetter> {
    document.registerFontkit(fontkit);
    // Inter's alternates would turn a typed "->" into an arrow. pdf-lib makes no use of kerning.
    const embed = (bytes: Uint8Array): Promise<PDFFont> =>
      document.embedFont(bytes, { subset: true, features: { calt: false, kern: false } });
    return new Typesetter(document, { regular: await embed(regular), bold: await embed(bold) }, textToPng);
  }

  /** The page's y must run down, as it does in a display list. */
  async write(page: PDFPage, label: PageLabel, mmPerPx: number): Promise<void> {
    const { text, at, angle, sizePx, bold, color, align = 'middle' } = label;
    const key = `${bold} ${color} ${text}`;
    const line = this.lines.get(key) ?? (await this.prepare(label));
    this.lines.set(key, line);
    const em = mmPerPx * Math.min(sizePx, labelRoomPx(label) / line.width);
    page.pushOperators(pushGraphicsState(), translate(at.x, at.y), rotateDegrees(angle), scale(em, -em));
    page.pushOperators(translate(-line.width * SHARE_BEFORE_ANCHOR[align], 0));
    line.drawOn(page);
    page.pushOperators(popGraphicsState());
  }

  private async prepare({ text, bold, color }: PageLabel): Promise<Line> {
    const plain = text.normalize('NFC').replace(/[\s\u0000-\u001f]/g, ' ');
    const isCovered = Array.from(plain).every((character) => this.characters.has(character.codePointAt(0)));
    if (isCovered && !LOOSE_ACCENT.test(plain)) return typedLine(plain, this.fonts[bold ? 'bold' : 'regular'], color);
    const { bytes } = await this.textToPng(plain, { sizePx: PICTURE_EM_PX, bold, color });
    return picturedLine(await this.document.embedPng(bytes));
  }
}
