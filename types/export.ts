/** What someone chooses in Export. */

/** Millimetres, as the page is held. */
export interface PaperSize {
  width: number;
  height: number;
}

export interface PageSetup {
  paper: PaperSize;
  /** Real length over printed length: 50 for 1:50. Null fits each floor to its page. */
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
  paperName: string | null;
  showsUnderlay: boolean;
  /** Kept this way round so that a floor added later is included. */
  omittedFloorIds: string[];
}
