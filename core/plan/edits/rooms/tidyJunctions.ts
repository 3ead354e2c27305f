/** Tidies the junctions of walls that were thickened to fill the gap between two rooms. */
import { boxOf, growBox } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { curveLength, curveMiddle, locate } from '@/core/geometry/curve';
import { lowest } from '@/core/geometry/spatial';
import { changesBetween } from '@/core/plan/changes';
import { mergedWalls } from '@/core/plan/edits/walls/merge';
import { isRefusal } from '@/core/plan/refusal';
import { regionOf, roomsNear } from '@/core/plan/rooms/shape';
import { roundWall, wallBand, wallBox, wallPart, wallsNear } from '@/core/plan/walls/bodies';
import { ENDS, inLineAt, nearerEnd, standsBeside, TOUCH_MM, wallsAround } from '@/core/plan/walls/junctions';
import type { Point } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

/** Rooms traced over an underlay that are no further apart have one wall between them. */
export const THICKEST_TRACED_MM = 600;

/** Where printed walls meet, bits of the first thin walls are left. This is each thick wall carried on over such a bit. */
function overScraps(walls: readonly Wall[], changed: readonly Wall[]): Wall[] {
  const near = new Set(changed.flatMap((wall) => [wall, ...wallsAround(walls, wall)]));
  return [...near].flatMap((scrap) => {
    if (scrap.bulge || scrap.isSolid || scrap.isMeasured || curveLength(scrap) > THICKEST_TRACED_MM) return [];
    const covers = (wall: Wall): boolean =>
      !wall.bulge &&
      !wall.isSolid &&
      wall.thickness > scrap.thickness &&
      ENDS.every(
        (end) => Math.abs(locate(wall, scrap[end]).left) <= (wall.thickness - scrap.thickness) / 2 + TOUCH_MM,
      ) &&
      inLineAt(wall, scrap, scrap.start);
    const thick = lowest(wallsAround(walls, scrap).filter(covers), (wall) => -wall.thickness);
    if (!thick) return [];
    const [from, to] = ENDS.map((end) => locate(thick, scrap[end]).along).sort((a, b) => a - b);
    return wallPart(thick, from, to);
  });
}

/** A wall carried on to the next one in line, where the two stop short of each other with no floor between. */
function bridged(floor: Floor, wall: Wall, walls: readonly Wall[]): Wall {
  if (wall.bulge || wall.isSolid) return wall;
  const length = curveLength(wall);
  const inLine = wallsNear(walls, growBox(wallBox(wall), THICKEST_TRACED_MM)).filter(
    (other) => other !== wall && !other.bulge && inLineAt(wall, other, wall.start),
  );
  const [back, on] = ENDS.map((end) => {
    const beyond = (point: Point): number =>
      end === 'end' ? locate(wall, point).along - length : -locate(wall, point).along;
    const gaps = inLine
      .map((other) => ({ other, tip: other[nearerEnd(other, wall[end])] }))
      .filter(({ other, tip }) => Math.abs(locate(wall, tip).left) < (wall.thickness + other.thickness) / 2)
      .filter(({ other }) => beyond(curveMiddle(other)) > 0)
      .map(({ tip }) => beyond(tip));
    const gap = Math.min(...gaps);
    if (gap < 1 || gap > THICKEST_TRACED_MM) return 0;
    const bridge = end === 'end' ? wallBand(wall, length, length + gap, -1) : wallBand(wall, -gap, 0, -1);
    const rooms = roomsNear(floor.rooms, boxOf(bridge)).filter(({ kind }) => kind === 'enclosed');
    return rooms.some((room) => overlapArea(regionOf(room), [bridge]) > 0) ? 0 : gap;
  });
  return back || on ? roundWall(wallPart(wall, -back, length + on)) : wall;
}

/** The merged `walls` of a floor, without the scraps and cracks that thickening leaves where they meet. */
export function withTidyJunctions(floor: Floor, walls: Wall[]): Wall[] {
  const { added } = changesBetween(floor.walls, walls);
  const twins = added.filter((wall) => wallsAround(walls, wall).some((other) => standsBeside(wall, other)));
  const fresh = [...overScraps(walls, added), ...twins];
  const standing = twins.length ? walls.filter((wall) => !twins.includes(wall)) : walls;
  const tidied = fresh.length ? mergedWalls(floor, standing, fresh, 0) : walls;
  const merged = isRefusal(tidied) ? walls : tidied;
  if (!floor.underlay) return merged;
  return changesBetween(floor.walls, merged).added.reduce((all, wall) => {
    const longer = bridged(floor, wall, all);
    return longer === wall ? all : all.map((each) => (each === wall ? longer : each));
  }, merged);
}
