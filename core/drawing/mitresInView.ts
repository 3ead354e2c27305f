/** The mitres that a picture shows. While the view stands still, only the corners of edited walls are worked out again. */
import { boxOf } from '@/core/geometry/box';
import { changesBetween } from '@/core/plan/changes';
import { cornerKey, mitresNear, type Mitre } from '@/core/plan/walls/bodies';
import type { Box } from '@/types/geometry';
import type { Wall } from '@/types/plan';

const lastShown = new WeakMap<Box, { walls: readonly Wall[]; mitres: Mitre[] }>();

function updated(mitres: Mitre[], before: readonly Wall[], after: readonly Wall[]): Mitre[] {
  const { added, removed } = changesBetween(before, after);
  const corners = added.concat(removed).flatMap(({ start, end }) => [start, end]);
  if (!corners.length) return mitres;
  const edited = new Set(corners.map(cornerKey));
  const isEdited = ({ corner }: Mitre): boolean => edited.has(cornerKey(corner));
  return mitres.filter((mitre) => !isEdited(mitre)).concat(mitresNear(after, boxOf(corners)).filter(isEdited));
}

export function mitresInView(walls: readonly Wall[], window: Box): Mitre[] {
  const last = lastShown.get(window);
  const mitres = last ? updated(last.mitres, last.walls, walls) : mitresNear(walls, window);
  lastShown.set(window, { walls, mitres });
  return mitres;
}
