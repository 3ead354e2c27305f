/** Export's first suggestions, and what its parts are given. */
import { PAPERS } from '@/config/export.config';
import { floorBounds } from '@/core/drawing/drawFloor';
import { contentBounds } from '@/core/formats/pdf/floorLayout';
import { boxHeight, boxWidth, joinAll } from '@/core/geometry/box';
import type { ExportChoices, PaperSize } from '@/types/export';
import type { Plan } from '@/types/plan';
import type { Units } from '@/types/settings';

/** The title block takes height, so a plan that is nearly square prints larger upright. */
const LANDSCAPE_FROM = 1.12;

export interface ChoiceProps {
  choices: ExportChoices;
  onChange: (change: Partial<ExportChoices>) => void;
}

export function turned({ width, height }: PaperSize, isLandscape: boolean): PaperSize {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  return isLandscape ? { width: long, height: short } : { width: short, height: long };
}

export function suggestedChoices({ floors }: Plan, units: Units): ExportChoices {
  // A traced plan goes out clean. Notes on a picture that has not been traced mean nothing without it.
  const showsUnderlay = floors.some(({ underlay, walls }) => underlay && !walls.length);
  const bounds = joinAll(floors.map((floor) => (showsUnderlay ? contentBounds(floor) : floorBounds(floor))));
  const paperName = units === 'metric' ? 'A4' : 'Letter';
  return {
    format: 'pdf',
    paperName,
    paper: turned(PAPERS[paperName], boxWidth(bounds) > LANDSCAPE_FROM * boxHeight(bounds)),
    ratio: null,
    isTiled: false,
    showsUnderlay,
    omittedFloorIds: [],
  };
}
