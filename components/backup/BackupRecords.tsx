/** How each plan's backup stands. Those that need attention come first. */
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dateLabel, useToday } from '@/components/plan-list/dateLabel';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlanRecords } from '@/store/slices/plansSlice';
import type { BackupRecord } from '@/types/backup';

const SHOWN_AT_FIRST = 5;

const STATUSES = {
  failed: { label: 'Failed', tone: 'danger', rank: 0 },
  pending: { label: 'Pending', tone: 'warning', rank: 1 },
  done: { label: 'Done', tone: 'good', rank: 2 },
} as const;

function detailOf({ status, uploadedAt, version }: BackupRecord, modifiedAt: string, today: string): string {
  if (!uploadedAt) return 'No copy yet';
  return `Last copy: ${dateLabel(uploadedAt, today)}${status === 'done' && version !== modifiedAt ? ' · changed since' : ''}`;
}

export function BackupRecords(): ReactElement | null {
  const palette = usePalette();
  const today = useToday();
  const isFocused = useIsFocused();
  // Settings stays mounted behind the Editor, where it must not redraw with every save.
  const plans = useAppSelector(selectPlanRecords, (a, b) => !isFocused || a === b);
  const records = useAppSelector(({ backup }) => backup.records);
  const [showsAll, setShowsAll] = useState(false);
  const lines = plans
    .flatMap((plan) => {
      const record = records[plan.id];
      return record ? [{ plan, record, ...STATUSES[record.status] }] : [];
    })
    .sort((a, b) => a.rank - b.rank);
  const shown = showsAll ? lines : lines.slice(0, SHOWN_AT_FIRST);
  if (!lines.length) return null;

  return (
    <View style={[styles.list, { backgroundColor: palette.inset }]}>
      {shown.map(({ plan, record, label, tone }) => (
        <View key={plan.id} testID="backup-record" style={styles.line}>
          <View style={styles.words}>
            <Text variant="label" numberOfLines={1}>
              {plan.name}
            </Text>
            {record.error !== null && (
              <Text variant="caption" tone="danger">
                {record.error}
              </Text>
            )}
            <Text variant="caption" tone="muted">
              {detailOf(record, plan.modifiedAt, today)}
            </Text>
          </View>
          <Text variant="label" tone={tone}>
            {label}
          </Text>
        </View>
      ))}
      {shown.length < lines.length && (
        <Button small tone="outlined" label={`Show all ${lines.length}`} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md, padding: SPACE.md, marginBottom: SPACE.md, borderRadius: RADIUS.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
