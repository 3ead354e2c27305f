/** Floors to edit, and ways to read the result. */
import { readdirSync } from 'node:fs';

import { distanceTo } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { roomArea } from '@/core/plan/rooms/areas';
import { enclosedRoomAt } from '@/core/plan/rooms/shape';
import { faceNear } from '@/core/plan/walls/faces';
import { ENDS, hostsOf } from '@/core/plan/walls/junctions';

import { floorWithWalls } from '../support/drawn';
import { roomWalls, segment } from '../support/planDocuments';
import { hasShared, readSharedJson, sharedPath } from '../support/shared';

/** 4000 × 3000 and 2500 × 3000, side by side. */
export const twoRooms = () => [...roomWalls(6600, 3000), segment(4050, -50, 4050, 3050)];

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
    ? readdirSync(sharedPath('floors')).map((file) => [file, floorWithWalls(readSharedJson('floors', file).walls)])
    : [];

/** Wall ends that touch no other wall. */
export const strayEnds = (floor) =>
  floor.walls.flatMap((w) => ENDS.filter((end) => !hostsOf(floor.walls, w, end).length).map((end) => w[end]));
