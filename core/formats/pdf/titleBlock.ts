/** The strip under the plan: names and area on the left, scale and check ruler on the right. */
import { PAPER_MM_PER_PX } from '@/config/export.config';
import { polyline, type Shape } from '@/core/drawing/displayList';
import { PAPER } from '@/core/drawing/palette';
import { shortened } from '@/core/drawing/text';
import { boxWidth } from '@/core/geometry/box';
import { netArea } from '@/core/plan/rooms/areas';
import { isPresent } from '@/core/plan/rooms/shape';
import { areaLabel, roundLengthLabel } from '@/core/units/format';
import { paperLength, scaleName } from '@/core/units/printedScale';
import { MM_PER } from '@/core/units/scale';
import type { Point } from '@/types/geometry';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

import { frameOf, hasScale, hasUncalibratedUnderlay, type FloorLayout } from './floorLayout';
import { TEXT_SLACK, type PageLabel, type PageMarks } from './page';

/** `drop` is how far below the plan's frame a line's middle lies. */
const LINES = [
  { drop: 6, sizePx: 17, bold: true, color: PAPER.text },
  { drop: 10.8, sizePx: 13, bold: false, color: PAPER.text },
  { drop: 15, sizePx: 10.5, bold: false, color: PAPER.faintText },
  { drop: 18.6, sizePx: 10.5, bold: false, color: PAPER.faintText },
] as const;
const RULE_DROP = 1.5;
const RULER = { longest: 65, shareOfWidth: 0.42, height: 1.6 } as const;

export interface Caption {
  planName: string;
  units: Units;
  /** Which page this is. A picture has none, and no size on paper, so it shows the ruler without a ratio. */
  place: string | null;
}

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
    { key: 'chequers', d: chequers.join(''), paint: { fill: PAPER.text } },
    { key: 'ruler', d: stretch(0, parts), paint: { stroke: PAPER.text, widthPx: 0.4 } },
  ];
}

/** Names the rooms that are left out, so that a reader who adds up the others gets the same total. */
function areaLine(floor: Floor, units: Units, roomPx: number): string | null {
  if (netArea(floor) <= 0) return null;
  const total = `Net area ${areaLabel(netArea(floor), units)}`;
  const leftOut = floor.rooms.filter((room) => room.excluded && isPresent(room)).map(({ name }) => name);
  return leftOut.length ? shortened(`${total}, without ${leftOut.join(', ')}`, LINES[2].sizePx, roomPx) : total;
}

export function titleBlock({ floor, paper, ratio }: FloorLayout, { planName, units, place }: Caption): PageMarks {
  const frame = frameOf(paper);
  const at = (align: PageLabel['align'], drop: number): Point => ({
    x: align === 'left' ? frame.minX : frame.maxX,
    y: frame.maxY + drop,
  });
  const column = (align: PageLabel['align'], texts: (string | null)[]): PageLabel[] =>
    LINES.flatMap(({ drop, ...type }, line) => {
      const text = texts[line];
      return text ? { ...type, text, align, at: at(align, drop), angle: 0 } : [];
    });

  const rulerRoom = Math.min(RULER.longest, boxWidth(frame) * RULER.shareOfWidth);
  const nameRoomPx = (boxWidth(frame) - rulerRoom) / PAPER_MM_PER_PX / TEXT_SLACK;
  const names = [planName, floor.name].map((name, line) => shortened(name, LINES[line].sizePx, nameRoomPx));
  const area = areaLine(floor, units, nameRoomPx);

  const { real, parts } = rulerWithin(rulerRoom * ratio, units);
  const realLabel = roundLengthLabel(real, units);
  const scaleLines = place
    ? [`Scale ${scaleName(ratio)}`, null, `${realLabel} is ${paperLength(real / ratio, units)} at 100% size`]
    : [null, null, realLabel];
  const caution = hasUncalibratedUnderlay(floor) ? 'Underlay not to scale' : null;

  return {
    shapes: [
      { key: 'rule', d: polyline([at('left', RULE_DROP), at('right', RULE_DROP)]), paint: PAPER.dimensionInk },
      ...(hasScale(floor) ? rulerShapes(at('right', LINES[1].drop), real / ratio, parts) : []),
    ],
    labels: [
      ...column('left', [...names, area, place]),
      ...column('right', hasScale(floor) ? [...scaleLines, caution] : ['Not to scale']),
    ],
  };
}
