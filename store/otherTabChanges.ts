/** What another tab did to a plan that this one has also changed. */
import { readPlanJson, writePlanJson } from '@/core/formats/planJson';
import { sameValue } from '@/core/plan/changes';
import type { Plan } from '@/types/plan';

import type { PlanAmendment } from './slices/editorSlice';

const AMENDABLE = ['name', 'locked', 'headline', 'title', 'subtitle'] as const;

/**
 * The name and settings that `theirs` changed since `base` and `ours` left alone.
 * Null if `theirs` changed the drawing, which can't be merged.
 */
export function amendmentsIn(theirs: Plan, base: Plan, ours: Plan): PlanAmendment | null {
  // `theirs` comes from storage, where defaults are filled in.
  if (!sameValue(theirs.floors, readPlanJson(writePlanJson(base)).plan.floors)) return null;
  const untouched = AMENDABLE.filter((field) => ours[field] === base[field]);
  return { ...Object.fromEntries(untouched.map((field) => [field, theirs[field]])), modifiedAt: ours.modifiedAt };
}
