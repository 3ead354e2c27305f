/** How a selected bay, recess, projection, cut corner or pillar answers to the hand. */
import { boxAround } from '@/core/geometry/box';
import { curveMiddle, distanceTo, flatten, line } from '@/core/geometry/curve';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { add, advance, dot, midpoint, sub } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { addFeature, slideFeature, type FeatureEdit } from '@/core/plan/edits/features/editing';
import {
  cornersOf,
  featureOf,
  runsClockwise,
  sizeOf,
  type Feature,
  type FeatureSize,
} from '@/core/plan/edits/features/feature';
import { shownSize } from '@/core/plan/edits/features/featureFigures';
import { pillarOf, pillarWalls, withPillar, type Pillar } from '@/core/plan/edits/features/pillars';
import { withDoorAcross } from '@/core/plan/edits/features/wardrobe';
import { isRefusal } from '@/core/plan/refusal';
import { roomsNear } from '@/core/plan/rooms/shape';
import { wallBody } from '@/core/plan/walls/bodies';
import { facesOf, type Face } from '@/core/plan/walls/faces';
import { gridStep, roundToStep } from '@/core/tools/snap';
import type { Drag, Grip, Mark, Outcome, ToolContext } from '@/core/tools/types';
import { lengthTag, wallChoice } from '@/core/tools/walls/selection';
import type { Selection } from '@/types/editor';
import type { Curve, Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Opening, Wall, WallFeature } from '@/types/plan';

const SHORTEST_TAGGED_PX = 40;

export const selectedFeature = (floor: Floor, { ids }: Selection): Feature | null =>
  ids.length === 1
    ? (pickById(floor.walls, ids)
        .map((wall) => featureOf(floor, wall))
        .at(0) ?? null)
    : null;

export const selectedPillar = (floor: Floor, { ids }: Selection): Wall | undefined =>
  ids.length === 1 ? pickById(floor.walls, ids).find(({ feature }) => feature === 'pillar') : undefined;

/** The feature stays selected, by its front. */
export const featureOutcome = ({ floor, front }: FeatureEdit): Outcome =>
  front ? { floor, selection: { kind: 'wall', ids: [front.id], near: front.near } } : { floor };

/** The sizes in the order in which the keypad asks for them. */
export function sizesAsked(feature: Feature): FeatureSize[] {
  if (feature.kind === 'cut') return ['width', 'depth'];
  return feature.kind === 'bay' && !feature.isCurved
    ? ['offset', 'width', 'front', 'depth']
    : ['offset', 'width', 'depth'];
}

/** The room's face that a feature would go on. A finger on a thin outer wall lands outside it as often as inside. */
export function faceForFeature(floor: Floor, selection: Selection): Face | null {
  const { face } = wallChoice(floor, selection);
  if (!face || face.bulge) return null;
  const inside = pickById(floor.walls, selection.ids).flatMap((wall) =>
    facesOf(floor, wall).filter(({ room }) => room),
  );
  return face.room ? face : lowest(inside, (each) => distanceTo(each, selection.near ?? curveMiddle(face)));
}

export function addedFeature(floor: Floor, selection: Selection, kind: Feature['kind']): Outcome {
  const face = faceForFeature(floor, selection);
  if (!face) return {};
  const outcome = featureOutcome(addFeature(floor, face, selection.near ?? curveMiddle(face), kind));
  return { ...outcome, focus: kind === 'cut' ? 'width' : 'offset' };
}

/** Where the tape lies for each size that is long enough on screen to bear its figure. The figure goes to its right. */
function tapesOf(feature: Feature, mmPerPx: number): [FeatureSize, Curve][] {
  const { kind, origin, out, sizes } = feature;
  const corners = cornersOf(feature);
  const [first, last] = [corners[0], corners[corners.length - 1]];
  const tape = (from: Point, to: Point): Curve => (runsClockwise(feature) ? line(from, to) : line(to, from));
  const foot = feature.isCurved ? midpoint(first, last) : advance(corners[1], out, -sizes.depth);
  const tapes: [FeatureSize, Curve][] =
    kind === 'cut'
      ? [
          ['width', tape(origin, first)],
          ['depth', tape(last, origin)],
        ]
      : [
          ['offset', tape(origin, first)],
          ['width', kind === 'projection' ? tape(corners[1], corners[2]) : tape(first, last)],
          ['depth', kind === 'projection' ? tape(corners[2], last) : tape(foot, advance(foot, out, sizes.depth))],
        ];
  return tapes.filter(([size]) => sizeOf(feature, size) > (size === 'offset' ? 0 : SHORTEST_TAGGED_PX * mmPerPx));
}

export function featureMarks(feature: Feature, { mmPerPx }: ToolContext): Mark[] {
  const corners = cornersOf(feature);
  const bow = runsClockwise(feature) ? feature.sizes.depth : -feature.sizes.depth;
  const points = feature.isCurved ? flatten({ start: corners[0], end: corners[1], bulge: bow }) : corners;
  const tapes = tapesOf(feature, feature.kind === 'cut' ? 0 : mmPerPx);
  return [
    ...feature.walls.map((wall): Mark => ({ kind: 'area', rings: [wallBody(wall)], tone: 'accent' })),
    { kind: 'line', points, tone: 'accent', bold: true },
    ...tapes.map(([, tape]): Mark => ({ kind: 'line', points: flatten(tape), tone: 'accent', dashed: true })),
  ];
}

/** Its sizes on the plan. A tap on one retypes it. */
export const featureGrips = (feature: Feature, { floor, settings, mmPerPx }: ToolContext): Grip[] =>
  tapesOf(feature, mmPerPx).map(([size, tape]) => ({
    mark: lengthTag(tape, settings.units, 0, shownSize(floor, feature, size).mm),
    tap: () => ({ focus: size }),
  }));

export function featureDrag(feature: Feature, from: Point, context: ToolContext): Drag | null {
  const { floor } = context;
  if (feature.kind === 'cut') return null;
  return (to) => {
    const offset = roundToStep(feature.sizes.offset + dot(sub(to, from), feature.along), gridStep(context) / 2);
    return offset === feature.sizes.offset ? {} : featureOutcome(slideFeature(floor, feature, offset));
  };
}

export function doorAcross(floor: Floor, recess: Feature, leaf: Opening['leaf']): Outcome {
  const made = withDoorAcross(floor, recess, leaf);
  if (isRefusal(made)) return { floor: made };
  return {
    floor: made.floor,
    own: [recess.room.id],
    selection: { kind: 'opening', ids: [made.door.id] },
    notice: 'The recess is now a wardrobe, with an area of its own.',
  };
}

/** A pillar in place of the one that `replaced` makes up. The room that it stands in is meant to change. */
export function pillarOutcome(floor: Floor, pillar: Pillar, replaced: readonly Wall[] = []): Outcome {
  const made = withPillar(floor, pillar, replaced);
  const own = roomsNear(floor.rooms, boxAround(pillar.centre, 0)).filter(({ polygon }) =>
    encloses(polygon, pillar.centre),
  );
  return { floor: made.floor, own: own.map(({ id }) => id), selection: { kind: 'wall', ids: [made.id] } };
}

export function movedPillar(floor: Floor, wall: Wall, by: Point): Floor {
  const pillar = pillarOf(wall);
  return withPillar(floor, { ...pillar, centre: add(pillar.centre, by) }, pillarWalls(floor, wall)).floor;
}

/** The catalog's symbols that can stand for solid wall, and whether each is round. */
const SOLID_SYMBOLS: Partial<Record<string, boolean>> = {
  'square-column': false,
  'round-column': true,
  'steel-column': false,
  shaft: false,
};

export const canBeSolid = ({ catalogKey }: FurnitureItem): boolean => catalogKey in SOLID_SYMBOLS;

export function madeSolid(floor: Floor, piece: FurnitureItem): Outcome {
  const { id, x, y, rotation, width, depth, catalogKey } = piece;
  const pillar = { centre: { x, y }, rotation, width, depth, isRound: !!SOLID_SYMBOLS[catalogKey] };
  return pillarOutcome({ ...floor, furniture: removeById(floor.furniture, [id]) }, pillar);
}

export const FEATURE_NAMES: Record<Exclude<WallFeature, 'return'>, string> = {
  bay: 'Bay',
  recess: 'Recess',
  projection: 'Projection',
  cut: 'Cut corner',
  pillar: 'Pillar',
};

export function featureName(floor: Floor, selection: Selection): string | undefined {
  if (selection.kind !== 'wall') return undefined;
  const kind = selectedFeature(floor, selection)?.kind ?? (selectedPillar(floor, selection) && 'pillar');
  return kind && FEATURE_NAMES[kind];
}
