/** Adds, sizes, slides and removes features. A change takes the feature out and builds it again. */
import { OPENING_END_MARGIN } from '@/config/limits.config';
import { boxAround } from '@/core/geometry/box';
import { spanAlong } from '@/core/geometry/convex';
import { curveLength, pointAlong, reversed, tangentAlong } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { advance, clamp, cross, distance, dot, midpoint, roundMm, roundPoint, sub } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { apart, gapsLess, type Gap } from '@/core/plan/edits/openings/fitOpenings';
import { released } from '@/core/plan/edits/openings/measuredPlace';
import { newId } from '@/core/plan/ids';
import { HOLDS_MM, withoutFigures } from '@/core/plan/measured/figures';
import type { Proposal } from '@/core/plan/proposal';
import { isRefusal, refuse, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { outerSides, wholeWallOf } from '@/core/plan/rooms/shell';
import { settled } from '@/core/plan/settle';
import { wallsNear } from '@/core/plan/walls/bodies';
import { crossesAt } from '@/core/plan/walls/corners';
import { wallsBehind, type Face } from '@/core/plan/walls/faces';
import { ENDS, nearerEnd, restsOn, TOUCH_MM, wallsAround } from '@/core/plan/walls/junctions';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import { lengthFieldText, lengthLabel } from '@/core/units/format';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, Opening, Room } from '@/types/plan';
import type { Units } from '@/types/settings';

import { built, removed } from './building';
import { cornersOf, frameOn, sizeOf, type Feature, type FeatureSize, type FeatureSizes } from './feature';
import { typedSizes, withEndsOnWalls, withTypedSizes } from './featureFigures';

const USUAL: Record<Feature['kind'], Pick<FeatureSizes, 'width' | 'depth'>> = {
  bay: { width: 2000, depth: 600 },
  recess: { width: 1200, depth: 600 },
  projection: { width: 1000, depth: 350 },
  cut: { width: 600, depth: 600 },
};
/** The front of a three-sided bay, as a share of its width. */
const USUAL_FRONT = 0.55;
const LEAST_MM = 50;
const ROUND_MM = 50;

export interface FeatureEdit {
  floor: Proposal;
  /** The wall along its front, and a place on that wall's face. */
  front: { id: string; near: Point } | null;
}

const asEdit = (floor: Floor | Refusal, { room }: Feature): Proposal =>
  isRefusal(floor) ? floor : { floor, motions: [], own: [room.id] };

function laid(
  floor: Floor,
  feature: Feature,
  ids: string[],
  typed: ReadonlyMap<FeatureSize, number>,
  hang = (each: Floor): Floor => each,
): FeatureEdit {
  const made = built(floor, feature, ids);
  if (isRefusal(made)) return { floor: made, front: null };
  const corners = cornersOf(feature);
  const middle = midpoint(corners[corners.length / 2 - 1], corners[corners.length / 2]);
  const near = feature.isCurved ? advance(middle, feature.out, feature.sizes.depth) : middle;
  const tagged = wallsNear(made.walls, boxAround(near, TOUCH_MM)).find((wall) => wall.feature === feature.kind);
  const marked = withTypedSizes(withEndsOnWalls(hang(made), corners), feature, typed);
  return { floor: asEdit(marked, feature), front: tagged ? { id: tagged.id, near } : null };
}

/** The stretches of a face with no opening, as distances along a frame. What breaks through also avoids the walls beyond. */
function freeGaps(
  floor: Floor,
  face: Curve,
  { origin, along }: Pick<Feature, 'origin' | 'along'>,
  breaksThrough = false,
): Gap[] {
  const gapBetween = (points: Point[], margin: number): Gap => {
    const [from, to] = spanAlong(
      points.map((point) => sub(point, origin)),
      along,
    );
    return [from - margin, to + margin];
  };
  const taken = wallsBehind(floor.walls, face).flatMap((wall) =>
    (openingsByWall(floor.openings).get(wall.id) ?? []).map((opening) =>
      gapBetween(
        jambsOf(opening).map((jamb) => pointAlong(wall, jamb)),
        wall.thickness + OPENING_END_MARGIN,
      ),
    ),
  );
  const meetings = wallsBehind(floor.walls, face).flatMap((wall) =>
    wallsAround(floor.walls, wall).flatMap((other) =>
      ENDS.filter((end) => breaksThrough && crossesAt(other, along, other[end]) && restsOn(other, end, wall)).map(
        (end) => gapBetween([other[end]], other.thickness / 2),
      ),
    ),
  );
  return gapsLess([gapBetween([face.start, face.end], 0)], [...taken, ...meetings]);
}

function cutAt(floor: Floor, room: Room, face: Curve, near: Point): Feature | Refusal {
  const sides = outerSides(room);
  const index = sides.findIndex((side) => distance(side.start, face.start) <= TOUCH_MM);
  const atEnd = nearerEnd(face, near) === 'end';
  const [before, after] = [-1, 0].map((step) => sides[(index + step + Number(atEnd) + sides.length) % sides.length]);
  if (index < 0 || before.bulge || after.bulge || cross(tangentAlong(before, 0), tangentAlong(after, 0)) < 0.5)
    return refuse('Only an inside corner between straight walls can be cut');
  const [first, second] =
    Math.abs(tangentAlong(before, 0).x) >= Math.abs(tangentAlong(after, 0).x)
      ? [reversed(before), after]
      : [after, reversed(before)];
  const setback = Math.min(
    USUAL.cut.width,
    ...[first, second].map((side) =>
      roundMm((freeGaps(floor, side, { origin: side.start, along: tangentAlong(side, 0) }).at(0)?.[1] ?? 0) / 2),
    ),
  );
  const sizes = { offset: 0, width: setback, depth: setback, front: 0 };
  return {
    kind: 'cut',
    room,
    origin: first.start,
    along: tangentAlong(first, 0),
    out: tangentAlong(second, 0),
    reach: Infinity,
    sizes,
    isCurved: false,
    walls: [],
  };
}

/** A feature of a usual size, where the face was tapped and clear of its openings. */
export function addFeature(floor: Floor, face: Face, near: Point, kind: Feature['kind']): FeatureEdit {
  const { room } = face;
  const whole = room && !face.bulge ? wholeWallOf(floor, room, face) : null;
  if (!room || !whole) return { floor: refuse('Tap a straight wall from inside its room first'), front: null };
  const ids = [newId(), newId(), newId()];
  if (kind === 'cut') {
    const cut = cutAt(floor, room, face, near);
    return isRefusal(cut) ? { floor: cut, front: null } : laid(floor, cut, ids, new Map());
  }
  const frame = frameOn(whole, kind);
  const at = dot(sub(near, frame.origin), frame.along);
  const gap = lowest(
    freeGaps(floor, face, frame, kind !== 'projection').filter(([from, to]) => to - from >= 4 * LEAST_MM),
    (each) => apart(each, [at, at]),
  );
  if (!gap) return { floor: refuse('This wall has no free stretch for it'), front: null };
  const rounded = (mm: number): number => Math.round(mm / ROUND_MM) * ROUND_MM;
  const width = Math.min(USUAL[kind].width, rounded((gap[1] - gap[0]) / 2));
  const offset = roundMm(clamp(rounded(at - width / 2), gap[0] + width / 4, gap[1] - 1.25 * width));
  const sizes = {
    offset,
    width,
    depth: Math.min(USUAL[kind].depth, width / 2),
    front: kind === 'bay' ? roundMm(USUAL_FRONT * width) : width,
  };
  return laid(floor, { kind, room, ...frame, sizes, isCurved: false, walls: [] }, ids, new Map());
}

/** The sizes with one as typed. Those that are still rough give way first, and then the offset. */
function resized(
  { kind, sizes, reach, isCurved }: Feature,
  size: FeatureSize,
  mm: number,
  isTyped: (size: FeatureSize) => boolean,
): FeatureSizes {
  if (kind === 'cut') {
    const rate = size === 'front' ? mm / sizes.front : 1;
    return { ...sizes, width: sizes.width * rate, depth: sizes.depth * rate, [size]: mm };
  }
  const typed = { ...sizes, remainder: reach - sizes.offset - sizes.width, [size]: mm };
  let { offset, width, depth, front } = typed;
  const isSquare = kind !== 'bay' || isCurved || (sizes.front === sizes.width && size !== 'front');
  if ((size === 'offset' || size === 'remainder') && !isTyped('width'))
    width = Math.min(width, Math.max(LEAST_MM, Math.floor((reach - mm) / 2)));
  if (size === 'front' && front > width) width = front;
  // One that stands in the far corner, or was measured from it, grows away from that corner.
  const isFromFarCorner = isTyped('remainder') || (typed.remainder <= HOLDS_MM && offset > 0);
  if (size === 'remainder') offset = reach - width - mm;
  else if (size !== 'offset')
    offset = Math.max(0, isFromFarCorner ? reach - width - typed.remainder : Math.min(offset, reach - width));
  if (size !== 'front')
    front = isSquare ? width : isTyped('front') ? Math.min(front, width) : roundMm((sizes.front * width) / sizes.width);
  if (isCurved && size !== 'depth') depth = Math.min(depth, Math.floor(width / 2));
  return { offset, width, depth, front };
}

function misfit({ kind, sizes, reach, isCurved }: Feature, units: Units): Refusal | null {
  const { offset, width, depth, front } = sizes;
  if (Math.min(width, depth, kind === 'cut' ? Infinity : front) < LEAST_MM)
    return refuse(`It must be at least ${lengthLabel(LEAST_MM, units)} each way`);
  if (offset < 0 || offset + width > reach + 1)
    return refuse(`That runs past the corner: the wall is ${lengthFieldText(reach, units)} long`);
  return isCurved && depth > width / 2 ? refuse('A curved bay is at most half as deep as it is wide') : null;
}

/** Each opening keeps its place about the middle of the same wall of the feature, or else of the front. */
function rehung(floor: Floor, was: Feature, now: Feature, from: Floor): Floor {
  const [old, fresh] = [was, now].map(cornersOf);
  const openings = was.walls.flatMap((wall) =>
    (openingsByWall(from.openings).get(wall.id) ?? []).map((opening): Opening => {
      const [host = wall] = [wall, was.walls[0]].flatMap(({ id }) => pickById(floor.walls, [id]));
      const moved = {
        ...opening,
        wallId: host.id,
        offsetAlongWall: opening.offsetAlongWall + (curveLength(host) - curveLength(wall)) / 2,
      };
      const corner =
        old.length === fresh.length && opening.measured
          ? fresh[old.findIndex((each) => distance(each, opening.measured?.from ?? each) <= TOUCH_MM)]
          : undefined;
      return opening.measured && corner
        ? { ...moved, measured: { ...opening.measured, from: roundPoint(corner) } }
        : released(moved);
    }),
  );
  return openings.length ? { ...floor, openings: [...floor.openings, ...openings] } : floor;
}

function rebuilt(floor: Floor, was: Feature, now: Feature, typed: Map<FeatureSize, number>): FeatureEdit {
  const bare = removed(withoutFigures(floor, [...typedSizes(floor, was).values()]), was);
  if (isRefusal(bare)) return { floor: bare, front: null };
  const plain = settled(floor, withEndsOnWalls(bare, [was.origin, ...cornersOf(was)]));
  const room = pickById(plain.rooms, [was.room.id]).at(0);
  if (room?.kind !== 'enclosed') return { floor: WALLS_IN_THE_WAY, front: null };
  const ids = [0, 1, 2].map((i) => was.walls.at(i)?.id ?? newId());
  return laid(plain, { ...now, room }, ids, typed, (made) => rehung(made, was, now, floor));
}

const typedFigures = (floor: Floor, feature: Feature): Map<FeatureSize, number> =>
  new Map([...typedSizes(floor, feature)].map(([size, { mm }]) => [size, mm]));

export function setFeatureSize(
  floor: Floor,
  feature: Feature,
  size: FeatureSize,
  mm: number,
  units: Units,
): FeatureEdit {
  const typed = typedFigures(floor, feature);
  // Figures that hold are built as typed, so that rounding on a slant doesn't add up.
  const held = Object.fromEntries(
    [...typed].filter(([each, figure]) => Math.abs(sizeOf(feature, each) - figure) <= HOLDS_MM),
  );
  const sizes = resized({ ...feature, sizes: { ...feature.sizes, ...held } }, size, roundMm(mm), (each) =>
    typed.has(each),
  );
  // A cut corner is given by its face or by its setbacks, and any other feature's place from one corner or the other.
  const isPlace = size === 'offset' || size === 'remainder';
  const replaced: FeatureSize[] =
    feature.kind !== 'cut'
      ? isPlace
        ? ['offset', 'remainder']
        : [size]
      : size === 'front'
        ? ['front', 'width', 'depth']
        : [size, 'front'];
  for (const each of replaced) typed.delete(each);
  const refusal = misfit({ ...feature, sizes }, units);
  if (refusal) return { floor: refusal, front: null };
  return rebuilt(floor, feature, { ...feature, sizes }, typed.set(size, roundMm(mm)));
}

/** A drag along its wall. A typed offset is overruled by it. */
export function slideFeature(floor: Floor, feature: Feature, offset: number): FeatureEdit {
  const sizes = { ...feature.sizes, offset: roundMm(clamp(offset, 0, feature.reach - feature.sizes.width)) };
  return rebuilt(floor, feature, { ...feature, sizes }, typedFigures(floor, feature));
}

type BayShape = 'angled' | 'square' | 'curved';

export const bayShapeOf = ({ isCurved, sizes }: Feature): BayShape =>
  isCurved ? 'curved' : sizes.front >= sizes.width ? 'square' : 'angled';

export function setBayShape(floor: Floor, feature: Feature, shape: BayShape): FeatureEdit {
  const { width, depth } = feature.sizes;
  const isCurved = shape === 'curved';
  const sizes = {
    ...feature.sizes,
    front: shape === 'angled' ? roundMm(USUAL_FRONT * width) : width,
    depth: isCurved ? Math.min(depth, Math.floor(width / 2)) : depth,
  };
  const typed = typedFigures(floor, feature);
  typed.delete('front');
  return rebuilt(floor, feature, { ...feature, sizes, isCurved }, typed);
}

export function removeFeature(floor: Floor, feature: Feature): Floor | Refusal {
  const bare = removed(withoutFigures(floor, [...typedSizes(floor, feature).values()]), feature);
  return isRefusal(bare) ? bare : withEndsOnWalls(bare, [feature.origin, ...cornersOf(feature)]);
}
