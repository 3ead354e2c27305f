/** The card of a text note: its shapes, and the nearest free place for one. */
import { stacked, textWidthPx, wrapped, LINE_HEIGHT_EM, type Lettering, type TextBlock } from '@/core/drawing/text';
import { memoByIdentity } from '@/core/geometry/memo';
import { advance, clamp, fromHeading } from '@/core/geometry/vector';
import type { Box, Point } from '@/types/geometry';
import type { Note } from '@/types/plan';

export const NOTE_WIDTH_PX = 180;
/** How far a card may stand from its point. Paper can't be zoomed, so there it may go further. */
export const NOTE_REACH_PX = { screen: 100, print: 600 } as const;
/** Type size, line width, and the distance in pixels that is worth moving to avoid this form. */
const FORMS = [
  [12, NOTE_WIDTH_PX, 0],
  [12, 110, 8],
  [10, 110, 22],
  [10, 70, 30],
  [8.5, 60, 50],
] as const;
const DISTANCES_PX = [8, 16, 26, 38, 54, 74, 100, 135, 190, 260, 340, 450, 600];
const HEADINGS = [270, 90, 0, 180, 315, 225, 45, 135];

/** Every form at every place, the best first. */
const CHOICES = FORMS.flatMap(([, , cost], form) => [
  { form, cost, heading: 0, px: 0 },
  ...DISTANCES_PX.flatMap((px) => HEADINGS.map((heading) => ({ form, cost: cost + px, heading, px }))),
]).sort((a, b) => a.cost - b.cost);

function blockOf(text: string, sizePx: number, linePx: number): Required<TextBlock> {
  const lines = wrapped(text, sizePx, linePx).map((line) => ({ text: line, bold: false }));
  const widest = lines.reduce((most, line) => Math.max(most, textWidthPx(line.text, sizePx)), sizePx);
  return { lines, sizePx, widthPx: widest + 8, heightPx: lines.length * sizePx * LINE_HEIGHT_EM + 6 };
}

/** Made as they are asked for, since most notes need only the first. */
const blocksOf = memoByIdentity(({ text }: Note) => {
  const blocks: Required<TextBlock>[] = [];
  return (form: number) => (blocks[form] ??= blockOf(text, FORMS[form][0], FORMS[form][1]));
});

/** The card at full size, centred on the note's point. */
export const ownCard = (note: Note, mmPerPx: number): Lettering =>
  stacked(blocksOf(note)(0), note.points[0], 0, mmPerPx);

/** From the note's point to the nearest point of its card. */
export const leaderTo = ({ points: [at] }: Note, { minX, minY, maxX, maxY }: Box): Point[] => [
  at,
  { x: clamp(at.x, minX, maxX), y: clamp(at.y, minY, maxY) },
];

/** The card, narrowed, shrunk or moved by no more than it takes to be free. Null where it is nowhere within reach. */
export function freeCard(
  note: Note,
  mmPerPx: number,
  reachPx: number,
  isFree: (box: Box) => boolean,
): Lettering | null {
  for (const { form, heading, px } of CHOICES) {
    if (px > reachPx) continue;
    const block = blocksOf(note)(form);
    const at = advance(note.points[0], fromHeading(heading), px * mmPerPx);
    const [x, y] = [(block.widthPx * mmPerPx) / 2, (block.heightPx * mmPerPx) / 2];
    if (isFree({ minX: at.x - x, minY: at.y - y, maxX: at.x + x, maxY: at.y + y }))
      return stacked(block, at, 0, mmPerPx);
  }
  return null;
}
