/** Copies that share no id with their original. */
import { newId } from '@/core/plan/ids';
import { drawnIds } from '@/core/plan/tracing';
import type { Floor, Plan } from '@/types/plan';

function withRenewedTracing(original: Floor, copy: Floor): Floor {
  const { underlay, tracing } = copy;
  if (!underlay && !tracing) return copy;
  const renewed = (ids: string[]): string[] => {
    const [wanted, old] = [new Set(ids), drawnIds(original)];
    return drawnIds(copy).filter((_, index) => wanted.has(old[index]));
  };
  return {
    ...copy,
    underlay: underlay && { ...underlay, drawnBefore: renewed(underlay.drawnBefore) },
    tracing: tracing && { ...tracing, ids: renewed(tracing.ids) },
  };
}

function renewFloor(floor: Floor, planId: string): Floor {
  const floorId = newId();
  const renew = <Row extends { id: string; floorId: string }>(row: Row): Row => ({ ...row, id: newId(), floorId });
  const walls = floor.walls.map(renew);
  const wallIds = new Map(floor.walls.map((wall, index) => [wall.id, walls[index].id]));
  const copy = {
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
  return withRenewedTracing(floor, copy);
}

/** A floor's copy stays in the same plan. Underlays keep their `filePath`, which is relative to the plan. */
export function withNewIds(floor: Floor): Floor;
export function withNewIds(plan: Plan): Plan;
export function withNewIds(source: Plan | Floor): Plan | Floor {
  if (!('floors' in source)) return renewFloor(source, source.planId);
  const id = newId();
  return { ...source, id, floors: source.floors.map((floor) => renewFloor(floor, id)) };
}
