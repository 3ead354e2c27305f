/** Raises a floor's own outlines into upright prisms, for the 3D View. */
import { HEIGHTS } from '@/config/viewer.config';
import { isMark } from '@/core/furniture/catalog/marks';
import { levelOf } from '@/core/furniture/fit/obstacles';
import { pieceBody, pieceOutline, pieceSolids, piecesNear } from '@/core/furniture/footprint';
import { boxAround } from '@/core/geometry/box';
import type { Region } from '@/core/geometry/clip';
import { band } from '@/core/geometry/curve';
import { encloses } from '@/core/geometry/polygon';
import { clamp, samePoint } from '@/core/geometry/vector';
import { isInvalid, isPresent, regionOf } from '@/core/plan/rooms/shape';
import { mitresNear } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import { wallPieces } from '@/core/plan/walls/solidStretches';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem, Opening, Wall } from '@/types/plan';

import { floorBounds } from './drawFloor';

const PANE_MM = 10;

export interface Prism {
  /** `overhead` is a piece on the ceiling, or a canopy. */
  part: 'floor' | 'wall' | 'pane' | 'piece' | 'overhead';
  hue: number;
  /** The outline, then its holes. */
  rings: Region;
  bottom: number;
  top: number;
}

const wallPrism = ({ hue }: Wall, ring: Point[], bottom = 0, top: number = HEIGHTS.wall): Prism => ({
  part: 'wall',
  hue,
  rings: [ring],
  bottom,
  top,
});

const flooring = (hue: number, rings: Region): Prism => ({ part: 'floor', hue, rings, bottom: 0, top: 0 });

function aroundOpening(wall: Wall, opening: Opening): Prism[] {
  const [from, to] = jambsOf(opening);
  const gap = band(wall, from, to, wall.thickness / 2);
  const lintel = wallPrism(wall, gap, HEIGHTS.head);
  if (opening.kind !== 'window') return [lintel, flooring(wall.hue, [gap])];
  const pane = wallPrism(wall, band(wall, from, to, PANE_MM / 2), HEIGHTS.sill, HEIGHTS.head);
  return [lintel, wallPrism(wall, gap, 0, HEIGHTS.sill), { ...pane, part: 'pane' }];
}

function wallSolids(floor: Floor): Prism[] {
  const bodies = floor.walls.flatMap((wall) => {
    const openings = openingsByWall(floor.openings).get(wall.id) ?? [];
    return [
      ...wallPieces(wall, openings).map((ring) => wallPrism(wall, ring)),
      ...openings.flatMap((opening) => aroundOpening(wall, opening)),
    ];
  });
  const mitres = mitresNear(floor.walls, floorBounds(floor));
  return bodies.concat(mitres.map(({ walls, points }) => wallPrism(walls[0], points)));
}

function undersideOf(piece: FurnitureItem, { furniture }: Floor): number {
  switch (levelOf(piece)) {
    case 'ceiling':
      return Math.max(0, HEIGHTS.wall - piece.height);
    case 'wall':
      return clamp(HEIGHTS.head - piece.height, 0, HEIGHTS.hung);
    case 'surface':
      return piecesNear(furniture, boxAround(piece, 1))
        .filter((other) => levelOf(other) === 'floor' && encloses(pieceOutline(other), piece))
        .reduce((highest, { height }) => Math.max(highest, height), 0);
    default:
      return 0;
  }
}

function pieceAndChairs(piece: FurnitureItem, floor: Floor): Prism[] {
  const part = levelOf(piece) === 'ceiling' ? 'overhead' : 'piece';
  const bottom = undersideOf(piece, floor);
  const raise = (ring: Point[], height: number): Prism => ({
    part,
    hue: piece.hue,
    rings: [ring],
    bottom,
    top: bottom + height,
  });
  const chairs = pieceSolids(piece).filter(([corner]) => !pieceBody(piece).some(([own]) => samePoint(own, corner)));
  return [
    raise(pieceOutline(piece), piece.height),
    ...chairs.map((ring) => raise(ring, Math.min(HEIGHTS.seat, piece.height))),
  ];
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
