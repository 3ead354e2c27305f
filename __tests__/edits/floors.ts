/** Floors to edit, and ways to read the result. */
import { readdirSync } from 'node:fs';

import { roomArea } from '@/core/plan/areas';
import { blankFloor } from '@/core/plan/blank';
import { faceNear } from '@/core/plan/faces';
import { passGate } from '@/core/plan/gate';
import { findRooms } from '@/core/plan/rooms';
import { distanceTo } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { enclosedRoomAt, ENDS, hostsOf } from '@/core/plan/edits/contacts';

import { wallLoop } from '../support/planDocuments';
import { hasShared, readSharedJson, sharedPath } from '../support/shared';

export const wall = (x1, y1, x2, y2, thickness = 100, bulge = 0) => ({
  start: { x: x1, y: y1 },
  end: { x: x2, y: y2 },
  bulge,
  thickness,
});

/** Four walls around a clear width and depth whose top left is the origin. */
export function box(width, depth, thickness = 100) {
  const [near, far] = [Math.ceil(thickness / 2), Math.floor(thickness / 2)];
  return wallLoop(
    [
      [-near, -near],
      [width + far, -near],
      [width + far, depth + far],
      [-near, depth + far],
    ],
    thickness,
  );
}

/** 4000 × 3000 and 2500 × 3000, side by side. */
export const twoRooms = () => [...box(6600, 3000), wall(4050, -50, 4050, 3050)];

export function floorOf(walls, more = {}) {
  const floor = blankFloor('plan', 'Ground', 0);
  return findRooms({
    ...floor,
    walls: walls.map((w, i) => ({ id: `w${i}`, floorId: floor.id, hue: 220, ...w })),
    ...more,
  });
}

export const tryGate = (before, proposed) =>
  passGate(before, proposed.floor ?? proposed, { locked: false, units: 'metric' });

export function gated(before, proposed) {
  const after = tryGate(before, proposed);
  if (after.refusal) throw new Error(after.refusal);
  return after;
}

export const areas = (floor) =>
  floor.rooms
    .map((room) => roomArea(floor, room))
    .filter((area) => area !== null)
    .map((area) => Math.round(area / 1e4) / 100);

export const roomAt = (floor, x, y) => enclosedRoomAt(floor, { x, y });

export const wallAt = (floor, x, y) => lowest(floor.walls, (w) => distanceTo(w, { x, y }));

export const faceAt = (floor, x, y) => faceNear(floor, wallAt(floor, x, y), { x, y });

export const door = (wallId, offsetAlongWall, width = 900, id = `door-${wallId}-${offsetAlongWall}`) => ({
  id,
  wallId,
  kind: 'door',
  offsetAlongWall,
  width,
  swing: 'left',
  side: 'right',
  leaf: 'single',
});

export const referenceFloors = () =>
  hasShared
    ? readdirSync(sharedPath('floors')).map((file) => [file, floorOf(readSharedJson('floors', file).walls)])
    : [];

/** Wall ends that touch no other wall. */
export const strayEnds = (floor) =>
  floor.walls.flatMap((w) => ENDS.filter((end) => !hostsOf(floor.walls, w, end).length).map((end) => w[end]));
