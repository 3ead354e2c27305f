/** What the parts of Export are given. */
import type { ChosenExport, ExportChoices } from '@/types/export';

export interface ChoiceProps {
  choices: ExportChoices;
  onChange: (change: ChosenExport) => void;
}
