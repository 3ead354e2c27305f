/** Where the words of notes and measurements go. */
import { boxesTouch, boxOf, growBox } from '@/core/geometry/box';
import { line, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { spatialSearch } from '@/core/geometry/spatial';
import { distance, roundMm, sub } from '@/core/geometry/vector';
import { lengthLabel } from '@/core/units/format';
import type { Box } from '@/types/geometry';
import type { Floor, Measurement, Note } from '@/types/plan';

import { frameAround, LINE_HEIGHT_EM, readableAngle, textWidthPx, wrapped, type Lettering } from './text';
import type { PlanView } from './view';

const TEXT_PX = 12;
export const NOTE_WIDTH_PX = 180;
/** Where a length is tried along its line. */
const SHARES = [0.5, 0.35, 0.65, 0.2, 0.8];
const END_ROOM_PX = 6;

export const noteBox = memoByIdentity(({ points }: Note): Box => boxOf(points));
export const measurementBox = memoByIdentity(({ a, b }: Measurement): Box => boxOf([a, b]));

export const notesNear = spatialSearch(noteBox);
export const measurementsNear = spatialSearch(measurementBox);

export const measuredLength = ({ a, b }: Pick<Measurement, 'a' | 'b'>): number => roundMm(distance(a, b));

const linesOf = memoByIdentity(({ text }: Note): string[] => wrapped(text, TEXT_PX, NOTE_WIDTH_PX));

/** A text note, centred on its point. */
export function noteLettering(note: Note, mmPerPx: number): Lettering {
  const [at] = note.points;
  const lines = linesOf(note);
  const lineHeight = TEXT_PX * LINE_HEIGHT_EM * mmPerPx;
  const widthPx = lines.reduce((widest, text) => Math.max(widest, textWidthPx(text, TEXT_PX)), TEXT_PX);
  const frame = frameAround(at, (widthPx + 8) * mmPerPx, lineHeight * lines.length + 6 * mmPerPx, 0);
  const labels = lines.map((text, i) => ({
    text,
    at: { x: at.x, y: at.y + (i - (lines.length - 1) / 2) * lineHeight },
    angle: 0,
    sizePx: TEXT_PX,
    bold: false,
  }));
  return { labels: labels.filter(({ text }) => text), frame, box: boxOf(frame) };
}

/** What other labels near a box keep off: the cards of text notes always, and measurements where they can. */
export function markupBoxes({ notes, measurements }: Floor, box: Box, mmPerPx: number): { cards: Box[]; lines: Box[] } {
  const near = notesNear(notes, growBox(box, NOTE_WIDTH_PX * mmPerPx));
  return {
    cards: near.filter(({ kind }) => kind === 'text').map((note) => noteLettering(note, mmPerPx).box),
    lines: measurementsNear(measurements, box).map((each) => growBox(measurementBox(each), TEXT_PX * mmPerPx)),
  };
}

/** A measurement's length: on its line where it fits and is clear of `taken`, or else beside it. */
export function measurementLettering(
  measurement: Measurement,
  taken: readonly Box[],
  { units, mmPerPx }: Pick<PlanView, 'units' | 'mmPerPx'>,
): Lettering {
  const { a, b } = measurement;
  const length = measuredLength(measurement);
  const text = lengthLabel(length, units);
  const angle = readableAngle(sub(b, a));
  const [width, height] = [(textWidthPx(text, TEXT_PX) + 8) * mmPerPx, TEXT_PX * LINE_HEIGHT_EM * mmPerPx];
  const onLine = SHARES.filter((share) => Math.min(share, 1 - share) * length > width / 2 + END_ROOM_PX * mmPerPx);
  const choices = [
    ...onLine.map((share) => pointAlong(line(a, b), share * length)),
    ...[1, -1].map((side) => pointAlong(line(a, b), length / 2, side * height)),
  ].map((at): Lettering => {
    const frame = frameAround(at, width, height, angle);
    return { labels: [{ text, at, angle, sizePx: TEXT_PX, bold: true }], frame, box: boxOf(frame) };
  });
  return choices.find(({ box }) => !taken.some((other) => boxesTouch(box, other))) ?? choices[0];
}
