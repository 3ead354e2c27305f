/** Drafts an export with the defaults that users get, and reads its pages. */
import { draftExport, exportChoices } from '@/core/formats/exportDraft';
import { blankPlan } from '@/core/plan/blank';

export const DATE = '10 January 2027';

/** Takes a plan, or its floors. */
export function draftOf(source, chosen = {}, units = 'metric') {
  const plan = Array.isArray(source) ? { ...blankPlan('Flat'), floors: source } : source;
  const occasion = { units, date: DATE };
  return draftExport(plan, exportChoices(plan, chosen, occasion), occasion);
}

const textsOf = ({ labels }) => labels.map(({ text }) => text);

/** The title block and the table. */
export const captionsOf = ({ marks }) => marks.flatMap(textsOf);
export const planTextsOf = ({ plan }) => textsOf(plan.drawing);
export const inPlan = ({ plan: { origin, ratio } }, x, y) => ({ x: origin.x + x * ratio, y: origin.y + y * ratio });
