/** What every edit that moves walls ends with: they meet again, merge where they touch, and take their contents along. */
import { TAPE_ERROR_MM, WALL_THICKNESS } from '@/config/limits.config';
import { growBox, joinAll } from '@/core/geometry/box';
import { ringArea } from '@/core/geometry/polygon';
import { carriedRooms, carryContents } from '@/core/plan/edits/carry/contents';
import { motionOf } from '@/core/plan/edits/carry/motion';
import type { WallEdit } from '@/core/plan/proposal';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { wallBox, wallsById, wallsNear } from '@/core/plan/walls/bodies';
import { standsBeside } from '@/core/plan/walls/junctions';
import type { Floor, Room, Wall } from '@/types/plan';

import { mergedWalls } from './merge';
import { inPlaceOf } from './rejoin';
import { relaidWalls, type Reshaping } from './relay';

export function reshape(floor: Floor, reshaping: Reshaping, own: readonly Room[]): WallEdit | Refusal {
  const motion = motionOf(floor, reshaping);
  const isCrushed = ({ polygon }: Room): boolean => ringArea(polygon) <= 0;
  const crushed = [...motion.outlines.values()].find(isCrushed);
  if (crushed) return refuse(`That leaves no floor in ${crushed.name}`);
  const rooms = carriedRooms(motion);
  const { gone, pieces } = relaidWalls(reshaping);
  const around = wallsNear(floor.walls, growBox(joinAll([...gone, ...pieces].map(wallBox)), WALL_THICKNESS.max));
  const standing = around.filter((wall) => !gone.has(wall));
  const wereLayers = (wall: Wall, other: Wall): boolean => {
    const [a, b] = [wall, other].map(({ id }) => wallsById(floor.walls).get(id));
    return !!a && !!b && a !== b && standsBeside(a, b);
  };
  const walls = mergedWalls({ ...floor, rooms }, standing, pieces, TAPE_ERROR_MM, wereLayers);
  if (isRefusal(walls)) return walls;
  return {
    floor: carryContents(motion, inPlaceOf(floor.walls, around, walls), rooms),
    motions: [motion],
    own: own.map(({ id }) => id),
  };
}
