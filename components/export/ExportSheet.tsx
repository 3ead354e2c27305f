/** Export: the format, the floors and the pages, then Share or Print. */
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/components/ui/theme';
import { draftExport } from '@/core/formats/exportDraft';
import { useSettings } from '@/hooks/useSettings';
import { useWideLayout } from '@/hooks/useWideLayout';
import type { ExportChoices } from '@/types/export';
import type { Plan } from '@/types/plan';

import { ChoiceGroup } from './ChoiceGroup';
import { suggestedChoices, type ChoiceProps } from './choices';
import { FloorChips } from './FloorChips';
import { FormatRows } from './FormatRows';
import { PageChoices } from './PageChoices';
import { SendBar } from './SendBar';

interface ExportSheetProps {
  plan: Plan;
  /** What the user has changed from the suggestions. */
  chosen: Partial<ExportChoices>;
  onChange: ChoiceProps['onChange'];
  onClose: () => void;
}

export function ExportSheet({ plan, chosen, onChange, onClose }: ExportSheetProps): ReactElement {
  const { units } = useSettings();
  const isWide = useWideLayout();
  const choices = useMemo(() => ({ ...suggestedChoices(plan, units), ...chosen }), [plan, units, chosen]);
  const outcome = useMemo(() => draftExport(plan, choices, units), [plan, choices, units]);
  const isPdf = choices.format === 'pdf';

  return (
    <Sheet title="Export" width={760} onClose={onClose} footer={<SendBar outcome={outcome} canPrint={isPdf} />}>
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={isWide && styles.formats}>
          <ChoiceGroup label="Format">
            <FormatRows choices={choices} onChange={onChange} />
          </ChoiceGroup>
        </View>
        <View style={[styles.stack, isWide && styles.options]}>
          <FloorChips floors={plan.floors} choices={choices} onChange={onChange} />
          {choices.format !== 'native' && plan.floors.some(({ underlay }) => underlay) && (
            <SwitchRow
              label="Include underlay"
              detail="The imported picture under the drawing"
              value={choices.showsUnderlay}
              onChange={(showsUnderlay) => onChange({ showsUnderlay })}
            />
          )}
          {isPdf && <PageChoices choices={choices} onChange={onChange} />}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  // As high as the PDF's options, so that the card doesn't jump under the finger when the format changes.
  columns: { minHeight: 380, flexDirection: 'row', gap: SPACE.xl },
  formats: { flex: 3 },
  options: { flex: 4 },
});
