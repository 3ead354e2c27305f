/** Draws the tools' marks as a display list. */

import { polygon, polyline, type DisplayList, type Paint } from '@/core/drawing/displayList';
import type { PlanPalette } from '@/core/drawing/palette';
import { textWidthPx } from '@/core/drawing/text';
import type { LabelStyle } from '@/core/drawing/view';
import { boxesTouch, boxOf, growBox } from '@/core/geometry/box';
import { add, advance, rotate, scale, sub } from '@/core/geometry/vector';
import type { Box, Point } from '@/types/geometry';

import type { Mark, MarkTone, ToolContext } from './types';

const TAG_TEXT_PX = 12;
const TAG_HEIGHT_PX = 24;
const TAG_GAP_PX = 6;
/** Tags can overlap by their rims and still be read. */
const TAG_RIM_PX = 4;
const HANDLE_PX = 12;

type Placed = Extract<Mark, { at: Point }>;

/** How far a tag's middle stands from what it keeps clear of, along a unit vector. */
export const tagReach = (half: Point, away: Point, mmPerPx: number): number =>
  Math.abs(away.x) * half.x + Math.abs(away.y) * half.y + TAG_GAP_PX * mmPerPx;

/** Where a mark really stands, and half its width and height, in millimetres. */
export function markFrame(mark: Placed, mmPerPx: number): { centre: Point; half: Point } {
  if (mark.kind !== 'tag') return { centre: mark.at, half: { x: 0, y: 0 } };
  const half = scale({ x: textWidthPx(mark.text, TAG_TEXT_PX) / 2 + 9, y: TAG_HEIGHT_PX / 2 }, mmPerPx);
  if (!mark.away) return { centre: mark.at, half };
  return { centre: advance(mark.at, mark.away, tagReach(half, mark.away, mmPerPx)), half };
}

export function markBox(mark: Placed, mmPerPx: number): Box {
  const { centre, half } = markFrame(mark, mmPerPx);
  return growBox(boxOf([sub(centre, half), add(centre, half)]), mark.kind === 'tag' ? 0 : HANDLE_PX * mmPerPx);
}

/** How the canvas writes the plan's words. */
export const labelStyleOf = ({ settings, options, mmPerPx }: ToolContext): LabelStyle => ({
  units: settings.units,
  mmPerPx,
  outside: options.measureOutside,
});

/** The ground that the tags and handles among these marks take. */
export const markBoxes = (marks: readonly Mark[], mmPerPx: number): Box[] =>
  marks.flatMap((mark) => (mark.kind === 'tag' || mark.kind === 'handle' ? markBox(mark, mmPerPx) : []));

/** A passing tag, such as a room's new size, comes last and takes the place of any that it would print over. */
function coveredTags(marks: readonly Mark[], mmPerPx: number): Set<Mark> {
  const tags = marks.filter((mark) => mark.kind === 'tag');
  const boxes = tags.map((tag) => growBox(markBox(tag, mmPerPx), -TAG_RIM_PX * mmPerPx));
  return new Set(tags.filter((_, i) => boxes.some((later, j) => j > i && boxesTouch(boxes[i], later))));
}

/** A capsule; a circle where both halves are equal. */
function capsule({ x, y }: Point, half: Point): string {
  const [radius, straight] = [half.y, half.x - half.y];
  const cap = (toX: number, toY: number): string => `A${radius} ${radius} 0 0 1 ${toX} ${toY}`;
  return `M${x - straight} ${y - radius}L${x + straight} ${y - radius}${cap(x + straight, y + radius)}L${x - straight} ${y + radius}${cap(x - straight, y - radius)}Z`;
}

const TURN_ARC = Array.from({ length: 10 }, (_, i) => [5.5 * Math.cos(i * 0.55 - 0.3), 5.5 * Math.sin(i * 0.55 - 0.3)]);

/** Each handle's radius, and the strokes drawn on it, in pixels. */
const HANDLES: Record<Extract<Mark, { kind: 'handle' }>['shape'], { radius: number; glyph?: number[][][] }> = {
  corner: { radius: 8 },
  edge: { radius: 6.5 },
  bend: {
    radius: 10,
    glyph: [
      [
        [-5, 2.5],
        [-3.2, -1],
        [0, -2.5],
        [3.2, -1],
        [5, 2.5],
      ],
    ],
  },
  turn: {
    radius: 12,
    glyph: [
      TURN_ARC,
      [
        [-2.5, -8.5],
        [0.8, -5.5],
        [-2.5, -2.5],
      ],
    ],
  },
  arrow: {
    radius: 12,
    glyph: [
      [
        [-6, 0],
        [6, 0],
      ],
      [
        [1.5, -4.5],
        [6, 0],
        [1.5, 4.5],
      ],
    ],
  },
};

export function drawMarks(marks: readonly Mark[], palette: PlanPalette, mmPerPx: number): DisplayList {
  const list: DisplayList = { shapes: [], labels: [] };
  const colours: Record<MarkTone, string> = {
    accent: palette.accent,
    danger: palette.danger,
    warning: palette.warning,
    muted: palette.faintText,
  };
  const paint = (d: string, how: Paint): number => list.shapes.push({ key: String(list.shapes.length), d, paint: how });
  const disc = (at: Point, radiusPx: number): string => capsule(at, scale({ x: radiusPx, y: radiusPx }, mmPerPx));

  // Areas and lines first, so that nothing runs through a tag or handle.
  for (const mark of marks) {
    if (mark.kind === 'area') paint(mark.rings.map(polygon).join(''), { fill: colours[mark.tone], fillOpacity: 0.14 });
    if (mark.kind === 'line') {
      const how = {
        stroke: colours[mark.tone],
        widthPx: mark.bold ? 3.5 : 1.5,
        dashPx: mark.dashed ? [5, 4] : undefined,
      };
      paint((mark.closed ? polygon : polyline)(mark.points), how);
    }
  }
  const covered = coveredTags(marks, mmPerPx);
  for (const mark of marks) {
    if (mark.kind === 'snap')
      paint(disc(mark.at, 13), { fill: palette.accent, fillOpacity: 0.2, stroke: palette.accent, widthPx: 1.5 });
    if (mark.kind === 'tag' && !covered.has(mark)) {
      const { centre, half } = markFrame(mark, mmPerPx);
      paint(capsule(centre, half), { fill: colours[mark.tone] });
      list.labels.push({
        text: mark.text,
        at: centre,
        angle: 0,
        sizePx: TAG_TEXT_PX,
        bold: true,
        color: palette.onMark,
      });
    }
    if (mark.kind === 'handle') {
      const { radius, glyph = [] } = HANDLES[mark.shape];
      const place = ([x, y]: number[]): Point => add(mark.at, rotate(scale({ x, y }, mmPerPx), mark.heading ?? 0));
      paint(disc(mark.at, radius), { fill: palette.paper, stroke: palette.accent, widthPx: 2 });
      if (glyph.length)
        paint(glyph.map((stroke) => polyline(stroke.map(place))).join(''), { stroke: palette.accent, widthPx: 1.75 });
    }
  }
  return list;
}
