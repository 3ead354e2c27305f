/** Walls as one solid with real gaps, and the openings' plan symbols. */

import { FIRST_STEPS } from '@/config/plan.config';
import { growBox } from '@/core/geometry/box';
import { band, flatten, pointAlong } from '@/core/geometry/curve';
import { memoByIdentity, memoByPair } from '@/core/geometry/memo';
import { advance, directionOf, midpoint } from '@/core/geometry/vector';
import { cornerKey, halfAt, mitresNear, wallBand, wallBody, wallsNear } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall, sideSign, swingsOf, threshold } from '@/core/plan/walls/openingShape';
import { wallPieces } from '@/core/plan/walls/solidStretches';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

import { polygon, polyline, type Painter } from './displayList';
import { mitresInView } from './mitresInView';
import type { PieceInks } from './palette';
import { included, LAYER, type PlanView } from './view';

const LEAF_MM = 40;
const { count: TREADS, going: TREAD_MM } = FIRST_STEPS;
/** A door can swing into view from a wall this far outside it. */
const SWING_REACH_MM = 2000;

/** Among so many walls from so far off, a mitre is a pixel or two, and not worth finding. */
const CROWD = { walls: 400, mmPerPx: 25 } as const;

type Strokes = Partial<Record<keyof PieceInks, string>>;

function doorSymbol(wall: Wall, opening: Opening): Strokes {
  const [from, to] = jambsOf(opening);
  if (opening.leaf === 'sliding') {
    const half = Math.min(LEAF_MM, wall.thickness / 2) / 2;
    const side = sideSign(opening) * (opening.swing === 'right' ? -half : half);
    const panel = (start: number, end: number, left: number): string =>
      polygon([...flatten(wall, start, end, left + half), ...flatten(wall, end, start, left - half)]);
    return { filled: panel(from, from + opening.width * 0.55, side) + panel(to - opening.width * 0.55, to, -side) };
  }
  const swings = swingsOf(wall, opening);
  if (!swings.length) return { filled: polygon(band(wall, from, to, Math.min(LEAF_MM, wall.thickness) / 2)) };
  const leaves = swings.map(([hinge, tip, ...arc]) => {
    const shut = directionOf(hinge, arc[arc.length - 1]);
    return polygon([hinge, tip, advance(tip, shut, LEAF_MM), advance(hinge, shut, LEAF_MM)]);
  });
  return { filled: leaves.join(''), lines: swings.map((swing) => polyline(swing.slice(1))).join('') };
}

function stairsOutline(wall: Wall, opening: Opening): Point[] {
  const { first, second, outward } = threshold(wall, opening);
  return [first, second, advance(second, outward, TREADS * TREAD_MM), advance(first, outward, TREADS * TREAD_MM)];
}

/** The points of an opening's symbol that stand out from its wall. */
export const openingOutline = (wall: Wall, opening: Opening): Point[] =>
  opening.kind === 'stairs' ? stairsOutline(wall, opening) : swingsOf(wall, opening).flat();

function stairsSymbol(wall: Wall, opening: Opening): Strokes {
  const { first, second, outward } = threshold(wall, opening);
  const run = TREADS * TREAD_MM;
  const tread = (i: number): string => polyline([first, second].map((jamb) => advance(jamb, outward, i * TREAD_MM)));
  const tip = advance(midpoint(first, second), outward, run - TREAD_MM / 2);
  const barbs = [-1, 1].map((side) => advance(advance(tip, outward, -120), directionOf(first, second), side * 70));
  const arrow = polyline([pointAlong(wall, opening.offsetAlongWall), tip]) + polyline([barbs[0], tip, barbs[1]]);
  return {
    filled: polygon(stairsOutline(wall, opening)),
    lines: Array.from({ length: TREADS - 1 }, (_, i) => tread(i + 1)).join('') + arrow,
  };
}

function openingSymbol(wall: Wall, opening: Opening): Strokes {
  const [from, to] = jambsOf(opening);
  const rails = (share: number): string =>
    [-share, share]
      .map((side) => polyline(flatten(wall, from, to, 2 * side * halfAt(wall, opening.offsetAlongWall))))
      .join('');
  switch (opening.kind) {
    case 'door':
      return doorSymbol(wall, opening);
    case 'window':
      return { filled: polygon(wallBand(wall, from, to)), lines: rails(0.12) };
    case 'stairs':
      return stairsSymbol(wall, opening);
    case 'other':
      return { dashed: rails(0.5) };
  }
}

const wholeWallPath = memoByIdentity((wall: Wall): string => polygon(wallBody(wall)));

/** An opening is drawn with its wall. */
export function drawWalls(painter: Painter, floor: Floor, view: PlanView): void {
  const { palette, includes = () => true } = view;
  const byWall = openingsByWall(floor.openings);
  const near = wallsNear(floor.walls, growBox(view.window, SWING_REACH_MM));
  for (const wall of included(near, view)) {
    const openings = byWall.get(wall.id);
    painter.paint(
      LAYER.walls,
      palette.wallInk(wall.hue),
      openings ? wallPieces(wall, openings).map(polygon).join('') : wholeWallPath(wall),
    );
    for (const opening of openings ?? []) {
      const { filled = '', lines = '', dashed = '' } = openingSymbol(wall, opening);
      painter.paint(LAYER.openings, palette.openingInks.filled, filled);
      painter.paint(LAYER.openings + 1, palette.openingInks.lines, lines);
      painter.paint(LAYER.openings + 1, palette.openingInks.dashed, dashed);
    }
  }
  if (near.length > CROWD.walls && view.mmPerPx > CROWD.mmPerPx && !view.isPrint) return;
  for (const { walls, points } of mitresInView(floor.walls, view.window)) {
    if (view.isOverlay ? walls.some(({ id }) => includes(id)) : walls.every(({ id }) => includes(id))) {
      painter.paint(LAYER.walls, palette.wallInk(walls[0].hue), polygon(points));
    }
  }
}

const placeOf = ({ start, end, bulge, thickness }: Wall): string =>
  `${cornerKey(start)} ${cornerKey(end)} ${bulge} ${thickness}`;

const wallsUncovered = memoByPair((below: Wall[], walls: Wall[]): Wall[] => {
  const covered = new Set(walls.map(placeOf));
  return below.filter((wall) => !covered.has(placeOf(wall)));
});

/** The walls of the floor below, whole and faint. One that this floor repeats is left out: it would show in the doorways. */
export function drawWallsBelow(painter: Painter, floor: Floor, { below, palette, window }: PlanView): void {
  if (!below) return;
  const walls = wallsUncovered(below.walls, floor.walls);
  const mitres = mitresNear(walls, window).map(({ points }) => polygon(points));
  painter.paint(LAYER.below, palette.belowInk, [...wallsNear(walls, window).map(wholeWallPath), ...mitres].join(''));
}
