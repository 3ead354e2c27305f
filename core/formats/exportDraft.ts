/** What an export will hold, worked out before any file is made so that it can be shown first. */
import { JPG_LONG_SIDE_PX, PAPERS } from '@/config/export.config';
import { counted } from '@/core/furniture/catalog/inventory';
import { isEmptyBox } from '@/core/geometry/box';
import { isRefusal, refuse, type Refusal } from '@/core/plan/refusal';
import { isPresent } from '@/core/plan/rooms/shape';
import { scaleName } from '@/core/units/printedScale';
import type { ChosenExport, ExportChoices, PaperSize } from '@/types/export';
import type { Floor, Plan } from '@/types/plan';
import type { Units } from '@/types/settings';

import { arrangements } from './pages/arrangement';
import { composeDocument, composePictures } from './pages/composePages';
import type { Page } from './pages/page';
import { needsPicture, subjectOf, type Edition, type Subject } from './pages/subject';

export interface ExportDraft {
  format: ExportChoices['format'];
  /** With the chosen floors only. */
  plan: Plan;
  title: string;
  /** A PDF's pages, or one for each JPG. Empty for a native file. */
  pages: Page[];
  summary: string;
  cautions: string[];
}

/** What an export takes from outside the plan. */
interface Occasion {
  units: Units;
  /** As it is to be printed. */
  date: string;
}

export function turned({ width, height }: PaperSize, isLandscape: boolean): PaperSize {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  return isLandscape ? { width: long, height: short } : { width: short, height: long };
}

const hasRooms = ({ rooms }: Floor): boolean => rooms.some(isPresent);

const chosenFloors = ({ floors }: Plan, omittedIds: string[]): Floor[] =>
  floors.filter(({ id }) => !omittedIds.includes(id));

const subjectsOf = (plan: Plan, choices: ExportChoices): Subject[] =>
  chosenFloors(plan, choices.omittedFloorIds)
    .map((floor) => subjectOf(floor, choices))
    .filter(({ bounds }) => !isEmptyBox(bounds));

const editionOf = (plan: Plan, { format, contents, omittedFloorIds }: ExportChoices, occasion: Occasion): Edition => ({
  ...occasion,
  title: plan.title.trim() || plan.name,
  subtitle: plan.subtitle,
  basis: plan.headline,
  contents,
  isPicture: format === 'jpg',
  isWholePlan: !plan.floors.some((floor) => omittedFloorIds.includes(floor.id) && hasRooms(floor)),
});

/** Fills in what the user has not chosen. A standard page is held whichever way suits what is on it. */
export function exportChoices(plan: Plan, chosen: ChosenExport, occasion: Occasion): ExportChoices {
  const { format = 'pdf', omittedFloorIds = [], paperName = occasion.units === 'metric' ? 'A4' : 'Letter' } = chosen;
  // A listing shows rooms without remarks. Anywhere else the notes may be the point.
  const isListing =
    format === 'jpg' && chosenFloors(plan, omittedFloorIds).some(hasRooms) && !plan.floors.some(needsPicture);
  const choices: ExportChoices = {
    ratio: null,
    isTiled: false,
    showsUnderlay: null,
    ...chosen,
    format,
    omittedFloorIds,
    paperName,
    paper: paperName ? PAPERS[paperName] : (chosen.paper ?? PAPERS.A4),
    contents: {
      dimensions: true,
      furniture: true,
      notes: !isListing,
      colour: true,
      areaTable: true,
      ...chosen.contents,
    },
  };
  const subjects = format === 'pdf' ? subjectsOf(plan, choices) : [];
  if (!paperName) return choices;
  const costOf = (isLandscape: boolean): number =>
    arrangements(
      subjects,
      { ...choices, paper: turned(choices.paper, isLandscape) },
      editionOf(plan, choices, occasion),
    )[0].cost;
  const isLandscape = chosen.isLandscape ?? (subjects.length > 0 && costOf(true) < costOf(false));
  return { ...choices, paper: turned(choices.paper, isLandscape) };
}

function cautionsOf(subjects: Subject[], chosenCount: number): string[] {
  const unscaled = subjects.filter(({ hasScale }) => !hasScale).map(({ floor }) => floor.name);
  const hasLoosePicture = subjects.some(({ hasScale, underlay }) => hasScale && underlay?.pxPerMm === null);
  return [
    subjects.length < chosenCount && `Leaves out ${counted(chosenCount - subjects.length, 'empty floor')}.`,
    unscaled.length > 0 &&
      `${unscaled.length > 1 ? counted(unscaled.length, 'floor') : `“${unscaled[0]}”`} will be marked “not to scale”, with no traced areas. Set the scale in the Editor.`,
    hasLoosePicture && 'An underlay is not calibrated, and is marked “not to scale”.',
  ].filter((caution) => typeof caution === 'string');
}

export function draftExport(whole: Plan, choices: ExportChoices, occasion: Occasion): ExportDraft | Refusal {
  const { format } = choices;
  const chosen = chosenFloors(whole, choices.omittedFloorIds);
  if (!chosen.length) return refuse('Choose at least one floor.');
  const plan = { ...whole, floors: chosen };
  if (format === 'native') {
    const underlays = chosen.filter(({ underlay }) => underlay).length;
    const summary = `${counted(chosen.length, 'floor')}${underlays ? ` and ${counted(underlays, 'underlay')}` : ''} in one file`;
    const missing = whole.floors.length - chosen.length;
    return {
      format,
      plan,
      title: plan.name,
      pages: [],
      summary,
      cautions: missing ? [`Leaves out ${counted(missing, 'floor')}.`] : [],
    };
  }

  const subjects = subjectsOf(whole, choices);
  if (!subjects.length) {
    const alternative = chosen.some(({ underlay }) => underlay) ? 'include the underlay' : 'switch on more to show';
    return refuse(`There is nothing to show yet. Draw something first, or ${alternative}.`);
  }
  const edition = editionOf(whole, choices, occasion);
  const composed = format === 'pdf' ? composeDocument(subjects, choices, edition) : composePictures(subjects, edition);
  if (isRefusal(composed)) return composed;
  const { pages, ratio } = composed;
  const summary =
    format === 'pdf'
      ? `${counted(pages.length, 'page')}${ratio ? ` at ${scaleName(ratio)}` : ''}`
      : `${counted(pages.length, 'picture')}, ${JPG_LONG_SIDE_PX} pixels on the long side`;
  return { format, plan, title: edition.title, pages, summary, cautions: cautionsOf(subjects, chosen.length) };
}
