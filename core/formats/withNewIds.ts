/** Copies that share no id with their original. */
import { newId } from '@/core/plan/ids';
import type { Floor, Plan } from '@/types/plan';

function renewFloor(floor: Floor, planId: string): Floor {
  const floorId = newId();
  const renew = <Row extends { id: string; floorId: string }>(row: Row): Row => ({ ...row, id: newId(), floorId });
  const walls = floor.walls.map(renew);
  const wallIds = new Map(floor.walls.map((wall, index) => [wall.id, walls[index].id]));
  return {
    ...floor,
    id: floorId,
    planId,
    underlay: floor.underlay && renew(floor.underlay),
    walls,
    rooms: floor.rooms.map(renew),
    openings: floor.openings.map((opening) => ({
      ...opening,
      id: newId(),
      wallId: wallIds.get(opening.wallId) ?? opening.wallId,
    })),
    furniture: floor.furniture.map(renew),
    measurements: floor.measurements.map(renew),
    notes: floor.notes.map(renew),
  };
}

/** A floor's copy stays in the same plan. Underlays keep their `filePath`, which is relative to the plan. */
export function withNewIds(floor: Floor): Floor;
export function withNewIds(plan: Plan): Plan;
export function withNewIds(source: Plan | Floor): Plan | Floor {
  if (!('floors' in source)) return renewFloor(source, source.planId);
  const id = newId();
  return { ...source, id, floors: source.floors.map((floor) => renewFloor(floor, id)) };
}
