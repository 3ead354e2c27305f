/** What someone chooses in Export. */
import type { PAPERS } from '@/config/export.config';

/** Millimetres, as the page is held. */
export interface PaperSize {
  width: number;
  height: number;
}

export interface PageSetup {
  paper: PaperSize;
  /** Real length over printed length: 50 for 1:50. Null fits the floors to the page. */
  ratio: number | null;
  isTiled: boolean;
}

/** Export's switches, which are remembered. */
export interface PageContents {
  dimensions: boolean;
  furniture: boolean;
  notes: boolean;
  colour: boolean;
  areaTable: boolean;
}

export interface ExportChoices extends PageSetup {
  format: 'pdf' | 'jpg' | 'native';
  /** Null for a custom size. */
  paperName: keyof typeof PAPERS | null;
  contents: PageContents;
  /** Null shows each picture until its floor has been traced. */
  showsUnderlay: boolean | null;
  /** Kept this way round so that a floor added later is included. */
  omittedFloorIds: string[];
}

/** What the user has changed from the suggestions. `paper` counts only for a custom size, and `isLandscape` for the others. */
export interface ChosenExport extends Partial<Omit<ExportChoices, 'contents'>> {
  contents?: Partial<PageContents>;
  isLandscape?: boolean;
}
