/** The strip at the foot of a page: the title, floor and area on the left, and the scale, ruler and date on the right. */
import { PAGE_MARGIN, PAPER_MM_PER_PX } from '@/config/export.config';
import { polyline, type Shape } from '@/core/drawing/displayList';
import { GREYS } from '@/core/drawing/palette';
import { boxWidth } from '@/core/geometry/box';
import { isPresent } from '@/core/plan/rooms/shape';
import { BASIS_WORDS, totalArea } from '@/core/plan/rooms/totals';
import { NOT_TO_SCALE } from '@/core/plan/tracing';
import { roundLengthLabel } from '@/core/units/format';
import { paperLength, scaleName } from '@/core/units/printedScale';
import { MM_PER } from '@/core/units/scale';
import type { Box, Point } from '@/types/geometry';
import type { Units } from '@/types/settings';

import type { DrawnFloor } from './floorLayout';
import { linesOf, printedArea, type PageLabel, type PageMarks } from './page';
import type { Edition, Subject } from './subject';

type Line = Pick<PageLabel, 'text' | 'sizePx' | 'bold' | 'color'>;

const TYPE = {
  large: { sizePx: 17, bold: true, color: GREYS.text },
  plain: { sizePx: 13, bold: false, color: GREYS.text },
  small: { sizePx: 11, bold: false, color: GREYS.faintText },
} as const;
const LEADING_EM = 1.4;
const MOST_LINES = 5;
const RULE_DROP = 1.5;
const TEXT_DROP = 3.2;
const RULER = { longest: 65, shareOfWidth: 0.42, height: 1.6 } as const;
/** More names than this are counted instead. */
const MOST_NAMED = 3;

const pitchOf = ({ sizePx }: Line): number => sizePx * LEADING_EM * PAPER_MM_PER_PX;
const rulerRoom = (width: number): number => Math.min(RULER.longest, width * RULER.shareOfWidth);

/** The longest 1, 2 or 5 times a power of ten, in metres or feet, and the round parts that it divides into. */
function rulerWithin(mostMm: number, units: Units): { real: number; parts: number } {
  const unit = units === 'metric' ? MM_PER.m : MM_PER[mostMm < MM_PER.ft ? 'in' : 'ft'];
  const decade = unit * 10 ** Math.floor(Math.log10(mostMm / unit));
  const lead = [5, 2].find((times) => times * decade <= mostMm) ?? 1;
  return { real: lead * decade, parts: lead === 5 ? 5 : 4 };
}

/** A chequered bar that ends at `end`. Not made with `polygon`, whose tenths of a millimetre would show on paper. */
function rulerShapes(end: Point, length: number, parts: number): Shape[] {
  const [top, bottom] = [end.y - RULER.height / 2, end.y + RULER.height / 2];
  const stretch = (...ends: [number, number]): string => {
    const [left, right] = ends.map((part) => (end.x - length * (1 - part / parts)).toFixed(3));
    return `M${left} ${top}L${right} ${top}L${right} ${bottom}L${left} ${bottom}Z`;
  };
  const chequers = Array.from({ length: Math.ceil(parts / 2) }, (_, i) => stretch(2 * i, 2 * i + 1));
  return [
    { key: 'chequers', d: chequers.join(''), paint: { fill: GREYS.text } },
    { key: 'ruler', d: stretch(0, parts), paint: { stroke: GREYS.text, widthPx: 0.4 } },
  ];
}

/** Names the rooms that are left out, so that a reader who adds up the others gets the same total. */
function areaLine({ floor, hasScale }: Subject, { basis, units }: Edition): string {
  const area = hasScale ? totalArea([floor], basis) : 0;
  if (area <= 0) return '';
  const total = `${basis === 'net' ? 'Net area' : `Area ${BASIS_WORDS[basis].name.toLowerCase()}`} ${printedArea(area, units)}`;
  const leftOut = floor.rooms.filter((room) => isPresent(room) && (room.excluded || room.use !== 'living'));
  const names =
    leftOut.length > MOST_NAMED ? `${leftOut.length} other spaces` : leftOut.map(({ name }) => name).join(', ');
  return leftOut.length ? `${total}, without ${names}` : total;
}

function leftLines(name: string, area: string, width: number, { title, subtitle, isPicture }: Edition): Line[] {
  const parts = [
    [title, TYPE.large],
    [subtitle, TYPE.small],
    [name, TYPE.plain],
    [area, isPicture ? TYPE.plain : TYPE.small],
  ] as const;
  const room = width - rulerRoom(width) - 2;
  return parts.flatMap(([words, type]) =>
    linesOf(words, type.sizePx, room, MOST_LINES).map((text) => ({ ...type, text })),
  );
}

/** The same on every page, so that the floors line up. It has room for a page number, and for the right-hand lines. */
export function titleBlockHeight(subjects: readonly Subject[], paperWidth: number, edition: Edition): number {
  const heights = subjects.map((subject) =>
    leftLines(subject.floor.name, areaLine(subject, edition) || '-', paperWidth - 2 * PAGE_MARGIN, edition).reduce(
      (sum, line) => sum + pitchOf(line),
      0,
    ),
  );
  return TEXT_DROP + Math.max(...heights) + (edition.isPicture ? 0 : pitchOf({ ...TYPE.small, text: '' }));
}

function stacked(lines: Line[], x: number, top: number, align: PageLabel['align']): PageLabel[] {
  let y = top;
  return lines.map((line) => {
    y += pitchOf(line);
    return { ...line, align, angle: 0, at: { x, y: y - pitchOf(line) / 2 } };
  });
}

/** A picture has no size on paper, so it shows the ruler without a ratio. The blank line is the ruler's. */
function scaleLines({ ratio, underlay }: DrawnFloor, real: number, { units, isPicture, date }: Edition): Line[] {
  const realLabel = roundLengthLabel(real, units);
  const check = isPicture ? realLabel : `${realLabel} is ${paperLength(real / ratio, units)} at 100% size`;
  return [
    ...(isPicture ? [] : [{ ...TYPE.large, text: `Scale ${scaleName(ratio)}` }]),
    { ...TYPE.plain, text: '' },
    { ...TYPE.small, text: check },
    { ...TYPE.small, text: underlay?.pxPerMm === null ? 'Underlay not to scale' : '' },
    { ...TYPE.small, text: date },
  ].filter(({ text, sizePx }) => text || sizePx === TYPE.plain.sizePx);
}

/** Under `sheet`. A page of the table has a name in place of a floor, and `place` says which page this is. */
export function titleBlock(about: DrawnFloor | string, sheet: Box, place: string, edition: Edition): PageMarks {
  const drawn = typeof about === 'string' ? null : about;
  const [width, top] = [boxWidth(sheet), sheet.maxY + TEXT_DROP];
  const [name, area] = typeof about === 'string' ? [about, ''] : [about.floor.name, areaLine(about, edition)];
  const left = stacked(
    [...leftLines(name, area, width, edition), { ...TYPE.small, text: place }],
    sheet.minX,
    top,
    'left',
  );
  const rule = polyline([sheet.minX, sheet.maxX].map((x) => ({ x, y: sheet.maxY + RULE_DROP })));
  const shapes: Shape[] = [{ key: 'rule', d: rule, paint: GREYS.dimensionInk }];

  let right: PageLabel[];
  if (drawn?.hasScale) {
    const { real, parts } = rulerWithin(rulerRoom(width) * drawn.ratio, edition.units);
    right = stacked(scaleLines(drawn, real, edition), sheet.maxX, top, 'right');
    shapes.push(...right.flatMap(({ text, at }) => (text ? [] : rulerShapes(at, real / drawn.ratio, parts))));
  } else {
    const warning = drawn ? [{ ...TYPE.large, text: NOT_TO_SCALE }] : [];
    right = stacked([...warning, { ...TYPE.small, text: edition.date }], sheet.maxX, top, 'right');
  }
  return { shapes, labels: [...left, ...right].filter(({ text }) => text) };
}
