/** One floor drawn at a scale, with every room's name whole. */
import { PAPER_MM_PER_PX } from '@/config/export.config';
import { DIMENSION_INSET_PX } from '@/core/drawing/annotations';
import type { DisplayList, Label } from '@/core/drawing/displayList';
import { drawFloor } from '@/core/drawing/drawFloor';
import { layOutLabels } from '@/core/drawing/labels/layout';
import { GREYS, PAPER } from '@/core/drawing/palette';
import { frameAround, LINE_HEIGHT_EM, textWidthPx, wrapped } from '@/core/drawing/text';
import { OVERALL_MARGIN_PX, type PlanView } from '@/core/drawing/view';
import { boxCentre, boxOf, boxWidth, growBox, joinAll } from '@/core/geometry/box';
import { isPresent } from '@/core/plan/rooms/shape';
import type { Box } from '@/types/geometry';
import type { Floor, Room } from '@/types/plan';

import type { Edition, Subject } from './subject';

/** With more rooms than this too small for their names, a key would crowd out the plan. */
const MOST_KEYED = 24;
const KEY = { sizePx: 11, narrowestPx: 300, longestName: 120 } as const;
/** Text widths are estimates. */
const LABEL_SLACK = 1.1;

export interface DrawnFloor extends Subject {
  ratio: number;
  drawing: DisplayList;
  /** All that is printed, labels included, in plan millimetres. */
  extent: Box;
}

const hasOverall = ({ contents, isPicture }: Edition): boolean => contents.dimensions && !isPicture;

/** Paper left round the objects for their line widths and dimension lines. */
export const paddingOf = (edition: Edition): number =>
  (hasOverall(edition) ? OVERALL_MARGIN_PX : DIMENSION_INSET_PX + 4) * PAPER_MM_PER_PX;

export function labelBox({ text, at, sizePx, angle }: Label, ratio: number): Box {
  const mmPerPx = ratio * PAPER_MM_PER_PX;
  const width = textWidthPx(text, sizePx) * LABEL_SLACK + sizePx;
  return boxOf(frameAround(at, width * mmPerPx, LINE_HEIGHT_EM * sizePx * mmPerPx, angle));
}

function roomsNotNamed(floor: Floor, view: PlanView): Room[] {
  const letters = (text: string): string => text.replace(/\s/g, '');
  const titles = new Map(
    layOutLabels(floor, view).annotations.map(({ roomId, labels }) => [
      roomId,
      letters(labels.map(({ text }) => text).join('')),
    ]),
  );
  return floor.rooms.filter(
    (room) => isPresent(room) && room.labelVisible && !(titles.get(room.id) ?? '').startsWith(letters(room.name)),
  );
}

/** A room too small for its name gets a number, and the key says which name that stands for. */
function keyed(floor: Floor, view: PlanView): { floor: Floor; key: string[] } {
  const small = roomsNotNamed(floor, view).filter(({ name }) => name.length <= KEY.longestName);
  if (!small.length || small.length > MOST_KEYED) return { floor, key: [] };
  const numberOf = (room: Room): string => `(${small.indexOf(room) + 1})`;
  const rooms = floor.rooms.map((room) => (small.includes(room) ? { ...room, name: numberOf(room) } : room));
  return { floor: { ...floor, rooms }, key: small.map((room) => `${numberOf(room)}\u00a0${room.name}`) };
}

function keyLabels(key: string[], above: Box, mmPerPx: number): Label[] {
  if (!key.length) return [];
  const { sizePx } = KEY;
  const widthPx = Math.max(KEY.narrowestPx, boxWidth(above) / mmPerPx) / LABEL_SLACK - 2 * sizePx;
  return wrapped(key.join('   '), sizePx, widthPx).map((text, line) => {
    const at = { x: boxCentre(above).x, y: above.maxY + (line + 0.5) * LINE_HEIGHT_EM * sizePx * mmPerPx };
    return { text, at, angle: 0, sizePx, bold: false, color: GREYS.text };
  });
}

export function drawAt(
  subject: Subject,
  ratio: number,
  edition: Edition,
  { overall = true, hasKey = true } = {},
): DrawnFloor {
  const { units, contents, isPicture } = edition;
  const [mmPerPx, window] = [ratio * PAPER_MM_PER_PX, growBox(subject.bounds, paddingOf(edition) * ratio)];
  const style = { units, mmPerPx, shows: contents, isPrint: true, sizesUnderNames: isPicture };
  const view: PlanView = {
    ...style,
    overall: overall && hasOverall(edition) && subject.hasScale,
    palette: PAPER,
    window,
  };
  const { floor, key } = hasKey ? keyed(subject.floor, view) : { floor: subject.floor, key: [] };
  const { shapes, labels } = drawFloor(floor, view);
  const around = (box: Box, words: Label[]): Box => joinAll([box, ...words.map((label) => labelBox(label, ratio))]);
  const drawn = around(window, labels);
  const under = keyLabels(key, drawn, mmPerPx);
  return { ...subject, ratio, drawing: { shapes, labels: [...labels, ...under] }, extent: around(drawn, under) };
}
