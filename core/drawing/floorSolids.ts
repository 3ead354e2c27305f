/** Raises a floor's own outlines into upright prisms, for the 3D View. */
import { FIRST_STEPS } from '@/config/plan.config';
import { isMark } from '@/core/furniture/catalog/marks';
import { undersideOf } from '@/core/furniture/fit/elevation';
import { levelOf } from '@/core/furniture/fit/obstacles';
import { climbing, modelBlocks, treadsOf } from '@/core/furniture/modelBlocks';
import type { Region } from '@/core/geometry/clip';
import { band } from '@/core/geometry/curve';
import { ceilingOf, heightsOf } from '@/core/plan/heights';
import { isInvalid, isPresent, regionOf } from '@/core/plan/rooms/shape';
import { mitresNear, wallBand } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall, threshold } from '@/core/plan/walls/openingShape';
import { wallPieces } from '@/core/plan/walls/solidStretches';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Opening, Wall } from '@/types/plan';

import { floorBounds } from './drawFloor';
import { openingOutline } from './drawWalls';

const PANE_MM = 10;

export interface Prism {
  /** `sill` is the wall under a window. `overhead` is a piece on the ceiling, or a canopy. */
  part: 'floor' | 'wall' | 'sill' | 'pane' | 'piece' | 'overhead';
  hue: number;
  /** The outline, then its holes. */
  rings: Region;
  bottom: number;
  top: number;
}

const wallPrism = (floor: Floor, { hue }: Wall, ring: Point[], bottom = 0): Prism => ({
  part: 'wall',
  hue,
  rings: [ring],
  bottom,
  top: ceilingOf(floor),
});

const flooring = (hue: number, rings: Region): Prism => ({ part: 'floor', hue, rings, bottom: 0, top: 0 });

function firstSteps(wall: Wall, opening: Opening): Prism[] {
  const treads = treadsOf(openingOutline(wall, opening), threshold(wall, opening).outward);
  return climbing(treads, treads.length * FIRST_STEPS.rise).map(({ ring, ...heights }) => ({
    part: 'piece',
    hue: wall.hue,
    rings: [ring],
    ...heights,
  }));
}

function aroundOpening(floor: Floor, wall: Wall, opening: Opening): Prism[] {
  const [from, to] = jambsOf(opening);
  const { sill, head } = heightsOf(floor, opening);
  const gap = wallBand(wall, from, to);
  const lintel = head < ceilingOf(floor) ? [wallPrism(floor, wall, gap, head)] : [];
  if (opening.kind !== 'window')
    return [...lintel, flooring(wall.hue, [gap]), ...(opening.kind === 'stairs' ? firstSteps(wall, opening) : [])];
  return [
    ...lintel,
    { part: 'sill', hue: wall.hue, rings: [gap], bottom: 0, top: sill },
    { part: 'pane', hue: wall.hue, rings: [band(wall, from, to, PANE_MM / 2)], bottom: sill, top: head },
  ];
}

function wallSolids(floor: Floor): Prism[] {
  const bodies = floor.walls.flatMap((wall) => {
    const openings = openingsByWall(floor.openings).get(wall.id) ?? [];
    return [
      ...wallPieces(wall, openings).map((ring) => wallPrism(floor, wall, ring)),
      ...openings.flatMap((opening) => aroundOpening(floor, wall, opening)),
    ];
  });
  const mitres = mitresNear(floor.walls, floorBounds(floor));
  return bodies.concat(mitres.map(({ walls, points }) => wallPrism(floor, walls[0], points)));
}

function pieceAndChairs(piece: FurnitureItem, floor: Floor): Prism[] {
  const part = levelOf(piece) === 'ceiling' ? 'overhead' : 'piece';
  const lift = undersideOf(floor, piece);
  return modelBlocks(piece).map(({ ring, bottom, top }) => ({
    part,
    hue: piece.hue,
    rings: [ring],
    bottom: lift + bottom,
    top: lift + top,
  }));
}

/** Where floors overlap, the later one lies on top. */
export function floorSolids(floor: Floor): Prism[] {
  const rooms = floor.rooms
    .filter((room) => isPresent(room) && !isInvalid(room))
    .sort((a, b) => Number(a.kind === 'zone') - Number(b.kind === 'zone'));
  return [
    ...rooms.map((room) => flooring(room.hue, regionOf(room))),
    ...wallSolids(floor),
    ...floor.furniture.flatMap((piece) => (isMark(piece) ? [] : pieceAndChairs(piece, floor))),
  ];
}
