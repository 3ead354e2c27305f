/** How a piece settles on a top, and a chair at a table. */
import { hostOf, isChair, isOneSided, isSatAt } from '@/core/furniture/companions';
import { carrierOf, needsTop, standingOf } from '@/core/furniture/fit/elevation';
import { struckParts } from '@/core/furniture/fit/obstacles';
import { tallBackOf } from '@/core/furniture/fit/volume';
import { nearestOnRing, pieceBody, pieceOutline } from '@/core/furniture/footprint';
import { backTowards, isRound, middleOfSide, outwardOf } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import { movedAlong } from '@/core/furniture/travel';
import { spanAlong } from '@/core/geometry/convex';
import { encloses } from '@/core/geometry/polygon';
import { directionOf, dot, leftOf, scale, sub } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Floor, FurnitureItem } from '@/types/plan';

/** A hob is centred on a worktop that has less than this to spare. */
const SNUG_MM = 450;

/** Turned with the top, or with the leg of it that it is on, and drawn to its middle. */
function onTop(piece: FurnitureItem, carrier: FurnitureItem, reach: number): FurnitureItem {
  const body = pieceBody(carrier);
  const part = (symbolOf(carrier).legs && body.find((ring) => encloses(ring, piece))) || body.flat();
  const right = outwardOf(carrier, 'right');
  const isOnSideLeg = body.findIndex((ring) => ring === part) > 0;
  const back = isOnSideLeg ? scale(right, Math.sign(dot(sub(piece, carrier), right))) : outwardOf(carrier, 'back');
  const turned = isRound(piece) || isRound(carrier) ? piece : { ...piece, rotation: backTowards(back) };
  const isSetIn = standingOf(piece).mount === 'worktop';
  return [back, leftOf(back)].reduce<FurnitureItem>((moved, axis, i) => {
    const [low, high] = spanAlong(part, axis);
    const run = (low + high) / 2 - dot(moved, axis);
    const isSnug = isSetIn && high - low < (i ? piece.width : piece.depth) + SNUG_MM;
    return isSnug || Math.abs(run) <= reach ? movedAlong(moved, axis, run) : moved;
  }, turned);
}

function edgeNear(table: FurnitureItem, at: Point): { foot: Point; outward: Point } {
  if (isOneSided(table) && !symbolOf(table).legs)
    return { foot: middleOfSide(table, 'front'), outward: outwardOf(table, 'front') };
  const outline = pieceOutline(table);
  const foot = nearestOnRing(outline, at);
  const outward = encloses(outline, at) ? directionOf(at, foot) : directionOf(foot, at);
  return { foot, outward: outward.x || outward.y ? outward : outwardOf(table, 'front') };
}

/** Facing the table, and pushed in no further than it goes. Null where it is not at the edge. */
function atTable(floor: Floor, chair: FurnitureItem, table: FurnitureItem, reach: number): FurnitureItem | null {
  const { foot, outward } = edgeNear(table, chair);
  const [out, along] = [dot(sub(chair, foot), outward), leftOf(outward)];
  const [low, high] = spanAlong(pieceOutline(table), along);
  if (Math.abs(out) > chair.depth / 2 + reach || dot(chair, along) < low || dot(chair, along) > high) return null;
  const offCentre = dot(sub(table, chair), along);
  const facing = isRound(chair) ? chair : { ...chair, rotation: backTowards(outward) };
  const lined = Math.abs(offCentre) <= reach && !isRound(table) ? movedAlong(facing, along, offCentre) : facing;
  const deepest = (tallBackOf(chair)?.depth ?? 0) - chair.depth / 2 + 1;
  const pushed = movedAlong(lined, outward, Math.max(0, deepest - out));
  return struckParts(floor, pushed, table) ? movedAlong(lined, outward, chair.depth / 2 - out) : pushed;
}

/** Null where the piece is neither over a top that takes it nor at a table. */
export function settledWithHost(floor: Floor, wanted: FurnitureItem, reach: number): FurnitureItem | null {
  const carrier = needsTop(wanted) && carrierOf(floor, wanted);
  if (carrier) return standingOf(carrier).top === 'platform' ? null : onTop(wanted, carrier, reach);
  const table = isChair(wanted) && hostOf(floor, wanted);
  return table && isSatAt(table) ? atTable(floor, wanted, table, reach) : null;
}
