/** What an export will hold, worked out before any file is made so that it can be shown first. */
import { JPG_LONG_SIDE_PX } from '@/config/export.config';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { scaleName } from '@/core/units/printedScale';
import type { ExportChoices } from '@/types/export';
import type { Plan } from '@/types/plan';
import type { Units } from '@/types/settings';

import { hasScale, hasUncalibratedUnderlay, isBlank, pageCount, type FloorLayout } from './pdf/floorLayout';
import { layOutDocument, layOutPictures } from './pdf/planLayout';

export interface ExportDraft {
  format: ExportChoices['format'];
  /** With the chosen floors only. */
  plan: Plan;
  units: Units;
  /** Empty for a native file. */
  layouts: FloorLayout[];
  summary: string;
  cautions: string[];
}

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function documentSummary(layouts: FloorLayout[]): string {
  const pages = counted(pageCount(layouts), 'page');
  const ratios = layouts.filter(({ floor }) => hasScale(floor)).map(({ ratio }) => ratio);
  if (!ratios.length) return pages;
  const range = new Set([Math.min(...ratios), Math.max(...ratios)]);
  return `${pages} at ${[...range].map(scaleName).join(' to ')}`;
}

export function draftExport(whole: Plan, choices: ExportChoices, units: Units): ExportDraft | Refusal {
  const { format, omittedFloorIds, showsUnderlay } = choices;
  const chosen = whole.floors.filter(({ id }) => !omittedFloorIds.includes(id));
  if (!chosen.length) return refuse('Choose at least one floor.');
  const draft = { format, plan: { ...whole, floors: chosen }, units };
  if (format === 'native') {
    const underlays = chosen.filter(({ underlay }) => underlay).length;
    const summary = `${counted(chosen.length, 'floor')}${underlays ? ` and ${counted(underlays, 'underlay')}` : ''} in one file`;
    return { ...draft, layouts: [], summary, cautions: [] };
  }

  const floors = chosen
    .map((floor) => (floor.underlay && !showsUnderlay ? { ...floor, underlay: null } : floor))
    .filter((floor) => !isBlank(floor));
  if (!floors.length) {
    const alternative = chosen.some(({ underlay }) => underlay) ? ', or include the underlay' : '';
    return refuse(`There is nothing to show yet. Draw something first${alternative}.`);
  }
  const layouts = format === 'pdf' ? layOutDocument(floors, choices, units) : layOutPictures(floors, units);
  if (isRefusal(layouts)) return layouts;

  const cautions = [];
  if (floors.length < chosen.length)
    cautions.push(`Leaves out ${counted(chosen.length - floors.length, 'empty floor')}.`);
  if (floors.some(hasUncalibratedUnderlay))
    cautions.push('An underlay is not calibrated, and is marked “not to scale”.');
  const summary =
    format === 'pdf'
      ? documentSummary(layouts)
      : `${counted(layouts.length, 'picture')}, ${JPG_LONG_SIDE_PX} pixels on the long side`;
  return { ...draft, layouts, summary, cautions };
}
