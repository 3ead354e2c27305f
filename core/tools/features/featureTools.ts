/** How a selected bay, recess, projection, cut corner or pillar answers to the hand. */
import { curveMiddle, distanceTo, flatten, line } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { add, dot, sub } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { addFeature, slideFeature, type FeatureEdit } from '@/core/plan/edits/features/editing';
import {
  cornersOf,
  featureOf,
  runsClockwise,
  type Feature,
  type FeatureSize,
} from '@/core/plan/edits/features/feature';
import { pillarOf, pillarWalls, withPillar } from '@/core/plan/edits/features/pillars';
import { wallBody } from '@/core/plan/walls/bodies';
import { facesOf, type Face } from '@/core/plan/walls/faces';
import { gridStep, roundToStep } from '@/core/tools/snap';
import type { Drag, Mark, Outcome, ToolContext } from '@/core/tools/types';
import { lengthTag, wallChoice } from '@/core/tools/walls/selection';
import type { Selection } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Wall, WallFeature } from '@/types/plan';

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

/** Its outline, and its distance from the corner that the offset is measured from. */
export function featureMarks(feature: Feature, { settings }: ToolContext): Mark[] {
  const bodies = feature.walls.map((wall): Mark => ({ kind: 'area', rings: [wallBody(wall)], tone: 'accent' }));
  const corners = cornersOf(feature);
  const bow = runsClockwise(feature) ? feature.sizes.depth : -feature.sizes.depth;
  const points = feature.isCurved ? flatten({ start: corners[0], end: corners[1], bulge: bow }) : corners;
  const outline: Mark = { kind: 'line', points, tone: 'accent', bold: true };
  if (feature.kind === 'cut')
    return [
      ...bodies,
      outline,
      { kind: 'line', points: [corners[0], feature.origin, corners[1]], tone: 'accent', dashed: true },
    ];
  const offset = runsClockwise(feature) ? line(feature.origin, corners[0]) : line(corners[0], feature.origin);
  const tape: Mark[] = [
    { kind: 'line', points: [offset.start, offset.end], tone: 'accent', dashed: true },
    lengthTag(offset, settings.units),
  ];
  return [...bodies, outline, ...(feature.sizes.offset ? tape : [])];
}

export function featureDrag(feature: Feature, from: Point, context: ToolContext): Drag | null {
  const { floor } = context;
  if (feature.kind === 'cut') return null;
  return (to) => {
    const offset = roundToStep(feature.sizes.offset + dot(sub(to, from), feature.along), gridStep(context) / 2);
    return offset === feature.sizes.offset ? {} : featureOutcome(slideFeature(floor, feature, offset));
  };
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
  const made = withPillar({ ...floor, furniture: removeById(floor.furniture, [id]) }, pillar);
  return { floor: made.floor, selection: { kind: 'wall', ids: [made.id] } };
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
