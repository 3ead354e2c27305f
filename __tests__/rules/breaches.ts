/** The five rules of editing, checked from the outlines and walls alone. */
import { boxAround, boxCorners, growBox, joinAll } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveLength, distanceTo, locate } from '@/core/geometry/curve';
import { memoByIdentity } from '@/core/geometry/memo';
import { distance, dot, fromHeading, sub } from '@/core/geometry/vector';
import { pickById, sameValue } from '@/core/plan/changes';
import { isGap, withoutGaps } from '@/core/plan/edits/rooms/moving/gaps';
import {
  enclosedRoomAt,
  outlineArea,
  perimeterOf,
  rectangleSides,
  regionOf,
  roomHolds,
  sidesOf,
} from '@/core/plan/rooms/shape';
import { traceSpaces } from '@/core/plan/rooms/spaces';
import { pointOnFace, SIDES, wallBody, wallBox, wallsById } from '@/core/plan/walls/bodies';
import { facesThrough } from '@/core/plan/walls/corners';
import { ENDS, hostsOf, roomBeside, TOUCH_MM, wallsAround } from '@/core/plan/walls/junctions';
import { isLoose } from '@/core/plan/walls/network';
import { reportOf } from '@/core/tools/report';
import { lengthFieldText } from '@/core/units/format';

const closed = ({ rooms }) => new Map(rooms.filter(({ kind }) => kind === 'enclosed').map((room) => [room.id, room]));

const sameSize = (was, now) =>
  Math.abs(outlineArea(was) - outlineArea(now)) <= 10_000 + perimeterOf(was) &&
  (!rectangleSides(was) ||
    !rectangleSides(now) ||
    ['width', 'depth'].every((each) =>
      sidesOf(now).some((side) => Math.abs(curveLength(side) - curveLength(rectangleSides(was)[each])) <= 3),
    ));

function roomsOf(floor, opening) {
  const wall = wallsById(floor.walls).get(opening.wallId);
  return SIDES.flatMap((side) => roomBeside(floor, wall, opening.offsetAlongWall, side)?.id ?? []);
}

function opensIntoOpenRoom({ walls, rooms }, { wallId, offsetAlongWall, side }) {
  const point = pointOnFace(wallsById(walls).get(wallId), offsetAlongWall, side === 'left' ? 1 : -1, 5);
  return rooms.some((room) => room.kind === 'open' && roomHolds(room, point));
}

/** Pairs of straight walls that lie in each other for longer than a joint does. */
export const twinsOf = ({ walls }, joint = Math.max) =>
  walls.flatMap((wall, i) =>
    wallsAround(walls, wall).filter((other) => {
      if (walls.indexOf(other) < i || [wall, other].some(({ bulge, isSolid }) => bulge || isSolid)) return false;
      const [a, b] = [locate(wall, other.start), locate(wall, other.end)];
      const shared = Math.min(curveLength(wall), Math.max(a.along, b.along)) - Math.max(0, Math.min(a.along, b.along));
      const isParallel = Math.abs(a.left - b.left) < 0.004 * curveLength(other);
      return (
        isParallel &&
        shared > joint(wall.thickness, other.thickness) &&
        Math.abs(a.left) < (wall.thickness + other.thickness) / 2 - 5
      );
    }),
  );

/** The two ends of a figure are on the floor's outlines, and stand as far apart as it says. */
function readsTrue(floor, { a, b, mm, kind, heading }) {
  const isOnWall = (point) => facesThrough(floor.walls, point).length > 0;
  const length = kind === 'length' ? Math.abs(dot(sub(b, a), fromHeading(heading))) : distance(a, b);
  return isOnWall(a) && isOnWall(b) && Math.abs(length - mm) <= 2.5;
}

/** What an edit did that its report doesn't name. */
export function breachesOf(before, outcome, after, isRedrawing) {
  const { sentences, marks } = reportOf(before, outcome, after, 'metric');
  const told = sentences.join(' ');
  const own = [...(outcome.own ?? []), ...(outcome.floor.own ?? [])];
  const [was, now] = [closed(before), closed(after)];
  const isShown = (room) => marks.some((mark) => mark.kind === 'area' && sameValue(mark.rings, regionOf(room)));
  const breaches = [];

  for (const [id, room] of was) {
    if (isRedrawing || (outcome.floor.laid && isGap(room))) continue;
    if (!now.has(id)) breaches.push(`${room.name} is gone`);
    else if (now.get(id).name !== room.name) breaches.push(`${room.name} is renamed`);
    else if (!own.includes(id) && !sameSize(room, now.get(id)) && !isShown(now.get(id)))
      breaches.push(`${room.name} changed unseen`);
  }
  // A door makes a closet of a void.
  for (const [id, room] of outcome.floor.motions || outcome.floor.laid ? now : [])
    if (!isRedrawing && !was.has(id) && !own.includes(id) && !isShown(room)) breaches.push('a room appeared');

  const holding = (floor) =>
    floor.measured.filter(
      (each) => !each.onZone && ['length', 'diagonal'].includes(each.kind) && readsTrue(floor, each),
    );
  const count = (figures, mm) => figures.filter((each) => each.mm === mm).length;
  for (const { mm } of isRedrawing ? [] : holding(before)) {
    const retyped = Math.max(
      0,
      count(before.measured, mm) - count((outcome.floor.floor ?? outcome.floor).measured, mm),
    );
    const isNamed = told.includes(lengthFieldText(mm, 'metric')) || /more (changed|no longer)/.test(told);
    if (count(holding(after), mm) + retyped < count(holding(before), mm) && !isNamed)
      breaches.push(`the measured ${mm} changed unseen`);
  }

  for (const opening of isRedrawing ? [] : before.openings) {
    const [same] = pickById(after.openings, [opening.id]);
    if (!same && outcome.notice?.includes('now share one')) continue;
    // Rooms that are pulled apart can't both keep a door. The one that it opens into does.
    const keepers = roomsOf(outcome.floor.laid ? withoutGaps(before) : before, opening);
    if (outcome.floor.laid && keepers.length > 1) keepers.splice(opening.side === 'left' ? 1 : 0, 1);
    if (same && outcome.floor.laid && opensIntoOpenRoom(before, opening)) continue;
    if (!same || !keepers.every((id) => roomsOf(after, same).includes(id))) breaches.push('an opening left its room');
  }
  for (const piece of isRedrawing ? [] : before.furniture) {
    const room = enclosedRoomAt(before, piece);
    if (room && enclosedRoomAt(after, pickById(after.furniture, [piece.id])[0])?.id !== room.id)
      breaches.push('a piece left its room');
  }

  const isTwinSplit = twinsOf(before).length && !outcome.floor.motions && wallLength(after) <= wallLength(before) + 2;
  if (!isTwinSplit && twinsOf(after).length > twinsOf(before, Math.min).length) breaches.push('a twin appeared');
  if (
    !isRedrawing &&
    !movesFreeWalls(outcome.floor) &&
    stubsOf(after).length > stubsOf(outcome.floor.laid ?? before).length
  )
    breaches.push('a stub appeared');
  if (!isRedrawing && sliversOf(after, 20) > sliversOf(before, 25)) breaches.push('a sliver appeared');
  return breaches;
}

const wallLength = ({ walls }) => walls.reduce((total, wall) => total + curveLength(wall), 0);

/** Whoever drags a wall that bounds no room may leave its end anywhere. */
const movesFreeWalls = ({ motions = [] }) =>
  motions.length > 0 &&
  motions.every(({ outlines, reshaping }) => !outlines.size || [...reshaping.bodies.keys()].every(isLoose));

/** Wall ends that stand out in the open. */
export const stubsOf = ({ walls }) =>
  walls.flatMap((wall) =>
    ENDS.filter(
      (end) =>
        !wall.isSolid &&
        !hostsOf(walls, wall, end).length &&
        !wallsAround(walls, wall).some(
          (other) =>
            overlapArea([boxCorners(boxAround(wall[end], wall.thickness / 2 + TOUCH_MM))], [wallBody(other)]) > 0,
        ),
    ),
  );

const isBehindCut = (walls, { polygon }) =>
  polygon.length === 3 &&
  walls.some((wall) => wall.feature === 'cut' && polygon.some((corner) => distanceTo(wall, corner) <= wall.thickness));

/** Closed gaps that are too narrow to be a shaft. The triangle behind a cut corner is meant, however small. */
const sliversOf = (floor, halfWidth) => halfWidthsOf(floor).filter((each) => each < halfWidth).length;

const halfWidthsOf = memoByIdentity(({ walls }) =>
  traceSpaces(walls, growBox(joinAll(walls.map(wallBox)), 3000))
    .filter((space) => !space.cut && outlineArea(space) > 2500 && !isBehindCut(walls, space))
    .map((space) => outlineArea(space) / perimeterOf(space)),
);
