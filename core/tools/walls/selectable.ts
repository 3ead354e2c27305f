/** How walls answer to selecting. */
import { boxHasPoint, boxOf, growBox, joinAll } from '@/core/geometry/box';
import {
  curveBox,
  curveLength,
  distanceTo,
  flatten,
  locate,
  nearestOn,
  pointAlong,
  tangentAlong,
} from '@/core/geometry/curve';
import { distance, dot, headingOf, scale, sub } from '@/core/geometry/vector';
import { removeFeature, slideFeature } from '@/core/plan/edits/features/editing';
import { cornersOf } from '@/core/plan/edits/features/feature';
import { pillarWalls } from '@/core/plan/edits/features/pillars';
import { moveWalls } from '@/core/plan/edits/walls/moveWalls';
import { deleteWalls } from '@/core/plan/edits/walls/splitJoin';
import { lengthOn, measuredNear, measuredOfRoom } from '@/core/plan/measured/figures';
import { roomsNear } from '@/core/plan/rooms/shape';
import { wallBody, wallBox, wallsNear } from '@/core/plan/walls/bodies';
import { sideOfFace, type Face } from '@/core/plan/walls/faces';
import { ENDS, roomBeside, TOUCH_MM, type End } from '@/core/plan/walls/junctions';
import {
  featureDrag,
  featureGrips,
  featureMarks,
  movedPillar,
  selectedFeature,
  selectedPillar,
} from '@/core/tools/features/featureTools';
import { markFrame } from '@/core/tools/marks';
import { MISS_PX, TOUCH_PX } from '@/core/tools/snap';
import type { Grip, Mark, Selectable, ToolContext } from '@/core/tools/types';
import type { Selection } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

import { bendDrag, cornerDrag, NO_TARGETS, sidewaysDrag, snapCorner } from './drags';
import { isolated, lengthTag, wallChoice, wallUnder } from './selection';

/** On a shorter wall, handles would leave nothing to drag it by. They come back on zooming in. */
const SHORTEST_WITH_HANDLES_PX = 4 * TOUCH_PX;
/** A shorter face has no room for the arrow beside its length, so the arrow stands behind it. */
const SHORTEST_WITH_ARROW_PX = 130;
/** The bend handle stands off the wall, so that the wall can still be dragged by its middle. */
const BEND_OFFSET_PX = 34;

function faceGrips(
  selection: Selection,
  face: Face,
  movingEnd: End,
  { floor, settings, mmPerPx }: ToolContext,
): Grip[] {
  const length = curveLength(face);
  const isShort = length < SHORTEST_WITH_ARROW_PX * mmPerPx;
  const fromEnd = isShort ? length / 2 : Math.min(44 * mmPerPx, length / 6);
  const along = movingEnd === 'end' ? length - fromEnd : fromEnd;
  const heading = headingOf(scale(tangentAlong(face, along), movingEnd === 'end' ? 1 : -1));
  const tag = lengthTag(face, settings.units, 0, lengthOn(floor, face, face.room));
  const behindTag = 2 * distance(tag.at, markFrame(tag, mmPerPx).centre) + 14 * mmPerPx;
  return [
    { mark: tag, tap: () => ({ focus: 'length' }) },
    {
      mark: {
        kind: 'handle',
        shape: 'arrow',
        heading,
        at: pointAlong(face, along, isShort ? -behindTag : -26 * mmPerPx),
      },
      tap: () => ({ selection: { ...selection, flipped: !selection.flipped } }),
    },
  ];
}

function shapeGrips(selection: Selection, wall: Wall, face: Face | null, context: ToolContext): Grip[] {
  const length = curveLength(wall);
  if (length < SHORTEST_WITH_HANDLES_PX * context.mmPerPx) return [];
  const away = (face ? -sideOfFace(wall, face) : 1) * (wall.thickness / 2 + BEND_OFFSET_PX * context.mmPerPx);
  return [
    ...ENDS.map((end): Grip => ({
      mark: { kind: 'handle', shape: 'corner', at: wall[end] },
      drag: (from) => cornerDrag(selection, end, from, context),
    })),
    {
      mark: { kind: 'handle', shape: 'bend', at: pointAlong(wall, length / 2, away) },
      drag: (from) => bendDrag(selection, from, context),
    },
  ];
}

/** On a phone an outer wall is a few pixels thick. A finger that lands just outside it still means its room's face. */
function isOutsideRoom(floor: Floor, wall: Wall, at: Point): boolean {
  const { along, left } = locate(wall, at);
  const [own, other] = [1, -1].map((way) => roomBeside(floor, wall, along, way * Math.sign(left)));
  return !own && !!other;
}

export const wallSelectable: Selectable = {
  hit(at, { floor, mmPerPx, options }) {
    const wall = wallUnder(floor, at, TOUCH_PX * mmPerPx);
    if (!wall) return null;
    const off = Math.max(0, distanceTo(wall, at) - wall.thickness / 2);
    const isMiss = off > 0 && off <= MISS_PX * mmPerPx && !options.measureOutside && isOutsideRoom(floor, wall, at);
    return { selection: { kind: 'wall', ids: [wall.id], near: isMiss ? nearestOn(wall, at) : at }, distance: off };
  },

  within: (box, floor) =>
    wallsNear(floor.walls, box)
      .filter(({ start, end }) => boxHasPoint(box, start) && boxHasPoint(box, end))
      .map(({ id }) => id),

  marks(selection, context) {
    const { floor } = context;
    const [feature, pillar] = [selectedFeature(floor, selection), selectedPillar(floor, selection)];
    if (feature) return featureMarks(feature, context);
    if (pillar) return [{ kind: 'area', rings: pillarWalls(floor, pillar).map(wallBody), tone: 'accent' }];
    const { walls, face } = wallChoice(floor, selection);
    const bodies = walls.flatMap((wall): Mark[] => [
      { kind: 'area', rings: [wallBody(wall)], tone: 'accent' },
      { kind: 'line', points: wallBody(wall), tone: 'accent', closed: true },
    ]);
    return face ? [...bodies, { kind: 'line', points: flatten(face), tone: 'accent', bold: true }] : bodies;
  },

  grips(selection, context) {
    const feature = selectedFeature(context.floor, selection);
    if (feature) return featureGrips(feature, context);
    if (selectedPillar(context.floor, selection)) return [];
    const { walls, face, movingEnd } = wallChoice(context.floor, selection);
    return [
      ...(face ? faceGrips(selection, face, movingEnd, context) : []),
      ...(walls.length === 1 ? shapeGrips(selection, walls[0], face, context) : []),
    ];
  },

  drag(selection, from, context) {
    const { floor } = context;
    const [feature, pillar] = [selectedFeature(floor, selection), selectedPillar(floor, selection)];
    if (feature) return featureDrag(feature, from, context);
    if (!pillar) return sidewaysDrag(selection, from, context);
    return (to) => ({ floor: movedPillar(floor, pillar, sub(snapCorner(from, to, NO_TARGETS, context).point, from)) });
  },

  /** A stray swipe must not undo what a tape said. */
  isHeld: (selection, floor) =>
    isolated(floor, selection).walls.some(
      (wall) =>
        measuredNear(floor.measured, growBox(wallBox(wall), TOUCH_MM)).length > 0 ||
        roomsNear(floor.rooms, growBox(wallBox(wall), TOUCH_MM)).some(
          (room) => room.kind === 'enclosed' && measuredOfRoom(floor, room).length > 0,
        ),
    ),

  nudge(selection, by, whole) {
    const [feature, pillar] = [selectedFeature(whole, selection), selectedPillar(whole, selection)];
    if (feature)
      return feature.kind === 'cut'
        ? whole
        : slideFeature(whole, feature, feature.sizes.offset + dot(by, feature.along)).floor;
    if (pillar) return movedPillar(whole, pillar, by);
    const { floor, walls } = isolated(whole, selection);
    const room = wallChoice(whole, selection).face?.room;
    return moveWalls(floor, walls, by, room ? [room] : []);
  },

  remove(selection, whole) {
    const [feature, pillar] = [selectedFeature(whole, selection), selectedPillar(whole, selection)];
    if (feature) return removeFeature(whole, feature);
    if (pillar)
      return deleteWalls(
        whole,
        pillarWalls(whole, pillar).map(({ id }) => id),
      );
    const { floor, walls } = isolated(whole, selection);
    return deleteWalls(
      floor,
      walls.map(({ id }) => id),
    );
  },

  bounds(selection, floor) {
    const feature = selectedFeature(floor, selection);
    if (feature) return boxOf([feature.origin, ...cornersOf(feature)]);
    const { walls, face } = wallChoice(floor, selection);
    return face ? curveBox(face) : joinAll(walls.map(wallBox));
  },
};
