/** Export: the first page as it will come out, the choices that shape it, then Share or Print. */
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldScroll } from '@/components/length/FieldScroll';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { draftExport, exportChoices } from '@/core/formats/exportDraft';
import { isRefusal } from '@/core/plan/refusal';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import type { ChosenExport } from '@/types/export';
import type { Plan } from '@/types/plan';

import { ChoiceGroup } from './ChoiceGroup';
import type { ChoiceProps } from './choiceProps';
import { ContentSwitches } from './ContentSwitches';
import { FloorChips } from './FloorChips';
import { FormatRows } from './FormatRows';
import { PageChoices } from './PageChoices';
import { PagePreview } from './PagePreview';
import { SendBar } from './SendBar';
import { TitleFields } from './TitleFields';

const SHEET_WIDTH = 1120;

interface ExportSheetProps {
  plan: Plan;
  /** What the user has changed from the suggestions. */
  chosen: ChosenExport;
  onChange: ChoiceProps['onChange'];
  onClose: () => void;
}

const today = (): string =>
  new Date().toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' });

export function ExportSheet({ plan, chosen, onChange, onClose }: ExportSheetProps): ReactElement {
  const { units } = useSettings();
  const { inset, muted } = usePalette();
  const { width, height } = useWindowDimensions();
  const isWide = useWideLayout();
  const isKeypadOpen = useKeypadOpen();
  const [date] = useState(today);
  const [isTyping, setTyping] = useState(false);
  // A native file is a safe copy, so it starts with every floor each time.
  const [nativeOmittedIds, setNativeOmittedIds] = useState<string[]>([]);
  const { format = 'pdf' } = chosen;
  const contents = useAppSelector(({ paper }) => (format === 'native' ? undefined : paper.switches[format]));

  const { choices, outcome } = useMemo(() => {
    const own = format === 'native' ? { omittedFloorIds: nativeOmittedIds } : { contents };
    const filled = exportChoices(plan, { ...chosen, ...own }, { units, date });
    return { choices: filled, outcome: draftExport(plan, filled, { units, date }) };
  }, [plan, chosen, format, nativeOmittedIds, contents, units, date]);

  const handleChange = (change: ChosenExport): void => {
    if (change.format && change.format !== format) setNativeOmittedIds([]);
    if (format === 'native' && change.omittedFloorIds) setNativeOmittedIds(change.omittedFloorIds);
    else onChange(change);
  };

  const parts = { choices, onChange: handleChange };
  const isBeside = isWide && width > height;
  const page = isRefusal(outcome) ? undefined : outcome.pages[0];
  const footer = <SendBar outcome={outcome} canPrint={format === 'pdf'} />;

  return (
    <Sheet title="Export" width={SHEET_WIDTH} scroll={false} onClose={onClose} footer={footer}>
      <View style={[styles.body, isBeside && styles.beside]}>
        {(isWide || !(isTyping || isKeypadOpen)) && (
          <View style={[styles.stage, isBeside ? styles.stageBeside : styles.stageAbove, { backgroundColor: inset }]}>
            {page ? (
              <PagePreview planId={plan.id} page={page} />
            ) : (
              <View style={styles.blank}>
                <Icon name={format === 'native' ? 'cube-outline' : 'document-outline'} color={muted} size={48} />
                <Text variant="caption" tone="normal">
                  {format === 'native' ? 'The whole drawing, to open and edit' : 'No page to show'}
                </Text>
              </View>
            )}
          </View>
        )}
        <View style={styles.options}>
          <FieldScroll contentContainerStyle={styles.stack}>
            <ChoiceGroup label="Format">
              <FormatRows {...parts} />
            </ChoiceGroup>
            <FloorChips floors={plan.floors} {...parts} />
            {format !== 'native' && <ContentSwitches format={format} floors={plan.floors} {...parts} />}
            {format === 'pdf' && <PageChoices {...parts} />}
            {format !== 'native' && <TitleFields plan={plan} onTyping={setTyping} />}
          </FieldScroll>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: 'row' },
  stage: { marginBottom: SPACE.md, marginLeft: SPACE.xl, padding: SPACE.md, borderRadius: RADIUS.md },
  stageBeside: { flex: 1 },
  stageAbove: { flex: 0.62, marginRight: SPACE.xl },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  options: { flex: 1 },
  stack: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
});
