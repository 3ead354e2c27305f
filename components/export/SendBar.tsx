/** What is about to go out, or why nothing can, with Print and Share. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SubmitButton } from '@/components/length/SubmitButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import type { ExportDraft } from '@/core/formats/exportDraft';
import { isRefusal, type Refusal } from '@/core/plan/refusal';
import { useWideLayout } from '@/hooks/useWideLayout';

import { useSending } from './useSending';

interface SendBarProps {
  outcome: ExportDraft | Refusal;
  canPrint: boolean;
}

export function SendBar({ outcome, canPrint }: SendBarProps): ReactElement {
  const { accent, border } = usePalette();
  const isWide = useWideLayout();
  const { isBusy, share, print } = useSending();
  const draft = isRefusal(outcome) ? null : outcome;
  const cautions = isRefusal(outcome) ? [outcome.refusal] : outcome.cautions;
  const shared = { disabled: isBusy || !draft, style: !isWide && styles.fill };

  return (
    <View style={[styles.bar, isWide && styles.row, { borderColor: border }]}>
      <View style={[styles.row, isWide && styles.fill]}>
        {isBusy && <ActivityIndicator aria-label="Making the file" color={accent} />}
        <View aria-live="polite" testID="export-summary" style={styles.fill}>
          {draft && <Text variant="label">{draft.summary}</Text>}
          {cautions.map((caution) => (
            <Text key={caution} variant="caption" tone="warning">
              {caution}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.row}>
        {canPrint && (
          <SubmitButton
            {...shared}
            label="Print"
            icon="print-outline"
            tone="tinted"
            onPress={() => draft && print(draft)}
          />
        )}
        <SubmitButton {...shared} label="Share" icon="share-outline" onPress={() => draft && share(draft)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.md, paddingTop: SPACE.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
