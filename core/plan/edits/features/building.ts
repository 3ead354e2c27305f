/** Builds a feature into a plain wall, and takes it out again. */
import { curveLength, distanceTo, line, locate, partOf, pointAlong } from '@/core/geometry/curve';
import { meetCurves } from '@/core/geometry/meet';
import { edgesOf, toVertices } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { add, advance, clamp, cross, directionOf, distance, midpoint, roundMm, sub } from '@/core/geometry/vector';
import { pickById, updateById } from '@/core/plan/changes';
import { apart, gapsLess, OPENING_NAMES, type Gap } from '@/core/plan/edits/openings/fitOpenings';
import { mergeWalls } from '@/core/plan/edits/walls/merge';
import { cutWall, deleteWalls, gapOf, joinWalls } from '@/core/plan/edits/walls/splitJoin';
import { newId } from '@/core/plan/ids';
import { isRefusal, refuse, WALLS_IN_THE_WAY, type Refusal } from '@/core/plan/refusal';
import { shellOf } from '@/core/plan/rooms/shell';
import { halfAt, roundWall, SIDES, wallBetween, wallLevelWith } from '@/core/plan/walls/bodies';
import { crossesAt, facesThrough } from '@/core/plan/walls/corners';
import { wallsBehind } from '@/core/plan/walls/faces';
import { TOUCH_MM } from '@/core/plan/walls/junctions';
import { stretchesAlong, type Stretch } from '@/core/plan/walls/network';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import type { Curve, Point, Vertex } from '@/types/geometry';
import type { Floor, Room, Wall } from '@/types/plan';

import { cornersOf, runsClockwise, type Feature } from './feature';

/** The wall behind a place on a room's face that runs along `way`. */
function hostAt(floor: Floor, point: Point, way: Point): Wall | undefined {
  const faces = facesThrough(floor.walls, point).filter(
    ({ wall }) => !wall.bulge && !wall.isSolid && !crossesAt(wall, way, point),
  );
  return faces.at(0)?.wall;
}

const meeting = (a: Curve, b: Curve, otherwise: Point): Point => meetCurves(a, 0, b, 0, otherwise) ?? otherwise;

function buildProjection(floor: Floor, feature: Feature, ids: string[]): Floor | Refusal {
  const [, first, second] = cornersOf(feature);
  const tip = midpoint(first, second);
  const host = hostAt(floor, advance(tip, feature.out, -feature.sizes.depth), feature.along);
  if (!host) return WALLS_IN_THE_WAY;
  const start = meeting(line(tip, add(tip, feature.out)), host, tip);
  const like: Wall = {
    id: ids[0],
    floorId: floor.id,
    hue: host.hue,
    start,
    end: tip,
    bulge: 0,
    thickness: 0,
    isSolid: true,
    feature: 'projection',
  };
  const [left, right] = (cross(feature.out, sub(second, first)) > 0 ? [first, second] : [second, first]).map((corner) =>
    line(corner, add(corner, feature.out)),
  );
  return { ...floor, walls: [...floor.walls, roundWall(wallBetween(like, left, right))] };
}

interface WallGap {
  wall: Wall;
  gap: Gap;
}

/** What lies behind a face, between two places on the centre lines of its walls. */
const gapsBehind = (floor: Floor, face: Curve, from: Point, to: Point): WallGap[] =>
  wallsBehind(floor.walls, face).flatMap((wall) => {
    const [start, end] = [from, to]
      .map((point) => clamp(locate(wall, point).along, 0, curveLength(wall)))
      .sort((a, b) => a - b);
    return wall.isSolid || end - start < 1 ? [] : { wall, gap: [start, end] };
  });

function servesOthers(floor: Floor, { wall, gap }: WallGap, room: Room): boolean {
  const isShared = ({ rooms }: Stretch): boolean => SIDES.some((side) => (rooms[side]?.id ?? room.id) !== room.id);
  return stretchesAlong(floor, wall).some((stretch) => isShared(stretch) && apart(gap, gapOf(stretch)) < TOUCH_MM);
}

function withoutStretches(floor: Floor, gaps: WallGap[]): Floor | Refusal {
  for (const { wall, gap } of gaps) {
    const opening = openingsByWall(floor.openings)
      .get(wall.id)
      ?.find((each) => apart(gap, jambsOf(each)) < 0);
    if (opening) return refuse(`The ${OPENING_NAMES[opening.kind]} is in the way. Move it first`);
  }
  return gaps.reduce((rest, { wall, gap }) => cutWall(rest, wall, gapsLess([[0, curveLength(wall)]], [gap])), floor);
}

/** The room's outline with a path in place of what lay between the path's ends. */
function spliced({ polygon }: Room, path: Vertex[]): Vertex[] | null {
  const sides = edgesOf(polygon);
  const [first, last] = [path[0], path[path.length - 1]].map((point, which) => {
    const on = sides.filter((side) => !side.bulge && distanceTo(side, point) <= TOUCH_MM);
    return sides.indexOf(
      lowest(on, (side) => distanceTo(side, path[which ? 0 : path.length - 1])) ?? line(point, point),
    );
  });
  if (first < 0 || last < 0 || (last - first + sides.length) % sides.length > 1) return null;
  const kept = [...polygon.slice(last + 1), ...polygon.slice(0, last + 1)];
  return [...path, ...(first === last ? kept : kept.slice(0, -1))];
}

function buildWalls(floor: Floor, feature: Feature, ids: string[]): Floor | Refusal {
  const { kind, isCurved, sizes, origin } = feature;
  const corners = runsClockwise(feature) ? cornersOf(feature) : cornersOf(feature).reverse();
  const [first, last] = [corners[0], corners[corners.length - 1]];
  const path = toVertices(corners).map((corner, i) => (isCurved && !i ? { ...corner, bulge: sizes.depth } : corner));
  const [shell, room] = [shellOf(floor, feature.room), feature.room];
  const polygon = spliced(shell, path);
  const faces = kind === 'cut' ? [line(first, origin), line(origin, last)] : [line(first, last)];
  const hosts = [0, faces.length - 1].map((index, which) => {
    const { start, end } = faces[index];
    return hostAt(
      floor,
      advance(which ? end : start, directionOf(start, end), which ? -TOUCH_MM : TOUCH_MM),
      directionOf(start, end),
    );
  });
  const [before, after] = hosts;
  if (!polygon || !before || !after) return WALLS_IN_THE_WAY;

  const widths = [2 * halfAt(before, locate(before, first).along), 2 * halfAt(after, locate(after, last).along)];
  // A cut that is thicker than a wall it ends on would stand out of that wall.
  const thickness = roundMm(kind === 'cut' ? Math.min(...widths) : widths[0]);
  const sides = edgesOf(path).slice(0, -1);
  const lines = sides.map((side, i): Wall => {
    const isFront = 2 * i === sides.length - 1;
    const like = {
      id: ids[isFront ? 0 : 1 + i / 2],
      floorId: floor.id,
      hue: before.hue,
      thickness,
      isMeasured: before.isMeasured,
      feature: isFront ? kind : ('return' as const),
      ...partOf(side, 0, curveLength(side), thickness / 2),
    };
    return side.bulge ? like : wallBetween(like, partOf(side, 0, curveLength(side), thickness), side);
  });
  // An arc and the wall on either side of it end square at the room's corners.
  const joints = isCurved
    ? [first, last]
    : [before, ...lines].map((wall, i) => meeting(wall, lines[i] ?? after, lines[i]?.start ?? wall.end));
  const fresh = isCurved ? lines : lines.map((wall, i) => ({ ...wall, start: joints[i], end: joints[i + 1] }));

  const ends =
    kind === 'cut' ? [joints[0], meeting(before, after, origin), joints[1]] : [joints[0], joints[joints.length - 1]];
  const gaps = faces.flatMap((face, i) => gapsBehind(floor, face, ends[i], ends[i + 1]));
  // The corner behind a cut stays where another room needs it.
  const isNeeded = kind === 'cut' && gaps.some((gap) => servesOthers(floor, gap, room));
  const opened = withoutStretches(floor, isNeeded ? [] : gaps);
  if (isRefusal(opened)) return opened;
  const rooms = updateById(opened.rooms, [room.id], (each) => ({ ...each, polygon }));
  return mergeWalls({ ...opened, rooms, walls: [...opened.walls, ...fresh] }, fresh);
}

/** `ids` are for its front and its two sides. */
export const built = (floor: Floor, feature: Feature, ids: string[]): Floor | Refusal =>
  feature.kind === 'projection' ? buildProjection(floor, feature, ids) : buildWalls(floor, feature, ids);

/** The floor with the wall as it was before the feature. The feature's openings go with it. */
export function removed(floor: Floor, feature: Feature): Floor | Refusal {
  const { kind, origin, walls, room } = feature;
  const rest = deleteWalls(
    floor,
    walls.map(({ id }) => id),
  );
  if (kind === 'projection') return rest;
  const corners = cornersOf(feature);
  const mouth = [corners[0], corners[corners.length - 1]];
  const ways = kind === 'cut' ? [feature.along, feature.out] : [feature.along, feature.along];
  const found = mouth.map((point, i) => hostAt(rest, point, ways[i]));
  const hosts = found.map((host, i) => host ?? (kind === 'cut' ? undefined : found[1 - i]));
  const [first, second] = hosts;
  if (!first || !second) return WALLS_IN_THE_WAY;

  // From where the feature's walls met each host, or as far as that host still reaches.
  const tips = walls.flatMap(({ start, end }) => [start, end]);
  const [from, to] = [first, second].map((host, i) => {
    const tip =
      found[i] && feature.isCurved ? mouth[i] : (lowest(tips, (point) => distance(point, mouth[i])) ?? mouth[i]);
    return pointAlong(host, locate(host, tip).along);
  });
  const bridge = ({ feature: _, ...host }: Wall, a: Point, b: Point): Wall => {
    const [start, end] = [a, b].sort((p, q) => locate(host, p).along - locate(host, q).along);
    return { ...wallLevelWith(host, start, end), id: newId() };
  };
  const corner = meeting(first, second, origin);
  const fresh = kind === 'cut' ? [bridge(first, from, corner), bridge(second, corner, to)] : [bridge(first, from, to)];
  const inner = corners.slice(1, -1);
  const outline = shellOf(floor, room).polygon.filter(
    (vertex) => !inner.some((each) => distance(each, vertex) <= TOUCH_MM),
  );
  const polygon = outline.map((vertex) =>
    mouth.some((each) => distance(each, vertex) <= TOUCH_MM) ? { ...vertex, bulge: 0 } : vertex,
  );
  const rooms = updateById(rest.rooms, [room.id], (each) => ({ ...each, polygon }));
  const merged = mergeWalls({ ...rest, rooms, walls: [...rest.walls, ...fresh] }, fresh);
  if (isRefusal(merged)) return merged;
  const ids = [first, second, ...fresh].map(({ id }) => id);
  return ids.reduce(
    (joined, id) => pickById(joined.walls, [id]).reduce((each, wall) => joinWalls(each, wall, ids), joined),
    merged,
  );
}
