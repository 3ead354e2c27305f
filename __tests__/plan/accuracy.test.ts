/**
 * The accuracy claim, on floors of the project's own. Each is built so that its true areas follow from plain geometry,
 * which is written out here and shares no code with the app.
 */
import { roomArea } from '@/core/plan/rooms/areas';
import { roomHolds } from '@/core/plan/rooms/shape';

import { floorWithWalls } from '../support/drawn';
import { segment, wallLoop } from '../support/planDocuments';

type Spot = [number, number];

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const THICKNESSES = [70, 100, 115, 175, 240, 365];

function chance(seed: number) {
  let state = seed * 7919;
  const between = (low, high) => low + ((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * (high - low);
  return { between, thickness: () => THICKNESSES[Math.floor(between(0, THICKNESSES.length))] };
}

const sidesOf = (ring: Spot[]) => ring.map((from, i) => [from, ring[(i + 1) % ring.length]]);
const areaOf = (ring: Spot[]) => sidesOf(ring).reduce((sum, [[ax, ay], [bx, by]]) => sum + (ax * by - bx * ay) / 2, 0);
const middleOf = (ring: Spot[]) =>
  [0, 1].map((axis) => ring.reduce((sum, at) => sum + at[axis], 0) / ring.length) as Spot;
const polar = (radius: number, angle: number): Spot => [radius * Math.cos(angle), radius * Math.sin(angle)];
const whole = (spot: Spot) => spot.map(Math.round) as Spot;
const circle = (radius: number) => Array.from({ length: 2000 }, (_, i) => polar(radius, (i * Math.PI) / 1000));

/** The part of a convex ring that lies more than `margin` to the right of a line, and the points where it was cut. */
function cut(ring: Spot[], [ax, ay]: Spot, [bx, by]: Spot, margin: number) {
  const depth = ([x, y]: Spot) => ((bx - ax) * (y - ay) - (by - ay) * (x - ax)) / Math.hypot(bx - ax, by - ay) - margin;
  const [kept, ends]: Spot[][] = [[], []];
  for (const [from, to] of sidesOf(ring)) {
    if (depth(from) >= 0) kept.push(from);
    if (depth(from) >= 0 === depth(to) >= 0) continue;
    const share = depth(from) / (depth(from) - depth(to));
    ends.push([from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]);
    kept.push(ends.at(-1));
  }
  return { kept, ends };
}

/** Divides a convex space, given by its walls' centre lines and by their faces, with partitions at any slant. */
function divided(centres: Spot[], faces: Spot[], levels: number, angle: number, dice) {
  if (levels === 0) return { walls: [], rooms: [{ at: middleOf(faces), area: areaOf(faces) }] };
  const [x, y] = middleOf(faces);
  const [dx, dy] = polar(1000, angle + dice.between(-0.3, 0.3));
  const [a, b] = cut(centres, [x, y], [x + dx, y + dy], 0).ends.map(whole);
  const thickness = dice.thickness();
  const halves = [
    [a, b],
    [b, a],
  ].map(([from, to]) =>
    divided(
      cut(centres, from, to, 0).kept,
      cut(faces, from, to, thickness / 2).kept,
      levels - 1,
      angle + Math.PI / 2,
      dice,
    ),
  );
  return {
    walls: [segment(...a, ...b, thickness), ...halves.flatMap(({ walls }) => walls)],
    rooms: halves.flatMap(({ rooms }) => rooms),
  };
}

const FLOORS = {
  'slanted walls of mixed thickness'(dice) {
    const corners = [0, 1, 2, 3, 4].map((i) =>
      whole(polar(dice.between(8000, 9500), (i + dice.between(0, 0.3)) * 0.4 * Math.PI)),
    );
    const outer = sidesOf(corners).map(([from, to]) => ({ from, to, thickness: dice.thickness() }));
    const faces = outer.reduce((ring, { from, to, thickness }) => cut(ring, from, to, thickness / 2).kept, corners);
    const { walls, rooms } = divided(corners, faces, 3, dice.between(0, Math.PI), dice);
    return { rooms, walls: [...outer.map(({ from, to, thickness }) => segment(...from, ...to, thickness)), ...walls] };
  },

  'a round house with partitions'(dice) {
    const [radius, thickness] = [Math.round(dice.between(4000, 9000)), dice.thickness()];
    const { walls, rooms } = divided(circle(radius), circle(radius - thickness / 2), 2, dice.between(0, Math.PI), dice);
    const halves = [1, -1].map((side) => segment(side * radius, 0, -side * radius, 0, thickness, radius));
    return { rooms, walls: [...halves, ...walls] };
  },

  'a hall with inward corners and a wall standing free'(dice) {
    const corners = Array.from({ length: 9 }, (_, i) => whole(polar(dice.between(4000, 7500), (i * 2 * Math.PI) / 9)));
    const half = dice.thickness() / 2;
    const sides = sidesOf(corners).map(([[ax, ay], [bx, by]]) => [
      Math.hypot(bx - ax, by - ay),
      Math.atan2(by - ay, bx - ax),
    ]);
    // A mitred outline moved in by d loses d times its length, and gains d² · tan(turn / 2) at each corner.
    const lost = sides.reduce(
      (sum, [length, heading], i) => sum + half * length - half ** 2 * Math.tan((heading - sides.at(i - 1)[1]) / 2),
      0,
    );
    const walls = [...wallLoop(corners, 2 * half), segment(-900, 500, 900, 500, 240)];
    return { walls, rooms: [{ at: [0, -500], area: areaOf(corners) - lost - 1800 * 240 }] };
  },
};

test.each(Object.entries(FLOORS))('every room is within 0.01 m² or 0.05 per cent: %s', (_, make) => {
  for (const seed of SEEDS) {
    const { walls, rooms } = make(chance(seed));
    const floor = floorWithWalls(walls);
    expect(floor.rooms).toHaveLength(rooms.length);
    for (const { at, area } of rooms) {
      const found = floor.rooms.find((room) => roomHolds(room, { x: at[0], y: at[1] }));
      expect(Math.abs(roomArea(floor, found) - area)).toBeLessThanOrEqual(Math.max(10_000, area * 0.0005));
    }
  }
});
