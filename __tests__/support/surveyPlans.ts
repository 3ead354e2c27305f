/** Opens a plan.json as the app does. */
import { admitPlan } from '@/core/formats/admitPlan';
import { readPlanJson } from '@/core/formats/planJson';

export const planOf = (document: object) => admitPlan(readPlanJson(JSON.stringify(document)));
