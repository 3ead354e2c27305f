/** The copies that the backup holds, those of deleted plans too. */
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { dateLabel, useToday } from '@/components/plan-list/dateLabel';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SettingRow } from '@/components/ui/SettingRow';
import { SPACE } from '@/components/ui/theme';
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { counted } from '@/core/furniture/catalog/inventory';
import { areaLabel } from '@/core/units/format';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { errorText } from '@/services/backup/backupErrors';
import { distinctName } from '@/store/distinctName';
import { listBackups, removeBackup, restoreBackup } from '@/store/thunks/backupThunks';
import type { BackupCopy } from '@/types/backup';

interface RestoreListProps {
  onRestored: () => void;
}

function withDistinctNames(copies: BackupCopy[]): BackupCopy[] {
  const named: BackupCopy[] = [];
  for (const copy of copies) named.push({ ...copy, name: distinctName(copy.name, named) });
  return named;
}

export function RestoreList({ onRestored }: RestoreListProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const dialogs = useDialogs();
  const today = useToday();
  const { units } = useSettings();
  const plans = useAppSelector((state) => state.plans.records);
  const records = useAppSelector(({ backup }) => backup.records);
  const [copies, setCopies] = useState<BackupCopy[] | { error: string } | null>(null);
  const [isBusy, setBusy] = useState(false);

  const load = useCallback(
    (): void =>
      void dispatch(listBackups()).then(setCopies, (error: unknown) => setCopies({ error: errorText(error) })),
    [dispatch],
  );
  // An upload that ends while the list is open replaces a copy.
  useEffect(load, [load, records]);

  const handleRestore = async (remotePath: string): Promise<void> => {
    setBusy(true);
    try {
      const { name } = await dispatch(restoreBackup(remotePath));
      onRestored();
      navigation.navigate('Plans');
      toast.show(`“${name}” is restored as a new plan`);
    } catch (error) {
      toast.show(`${error instanceof PlanFileError ? error.title : "Couldn't restore the plan"}. ${errorText(error)}`);
      setBusy(false);
    }
  };

  const handleRemove = async ({ planId, name }: BackupCopy): Promise<void> => {
    const message = "The plan is no longer on this device, so this is its last copy. This can't be undone.";
    if (!(await dialogs.confirm({ title: `Remove “${name}”?`, message, confirmLabel: 'Remove', danger: true }))) return;
    await dispatch(removeBackup(planId)).then(load, (error: unknown) =>
      toast.show(`Couldn't remove the copy. ${errorText(error)}`),
    );
  };

  const detailOf = ({ planId, uploadedAt, summary }: BackupCopy): string =>
    [
      summary && `${counted(summary.floors, 'floor')} · ${areaLabel(summary.area, units)}`,
      summary && `Begun: ${dateLabel(summary.createdAt, today)}`,
      `Copied: ${dateLabel(uploadedAt, today)}`,
      !plans[planId] && 'Deleted from this device',
    ]
      .filter(Boolean)
      .join('\n');

  if (!copies) return <ActivityIndicator aria-label="Looking for copies" size="large" />;
  if ('error' in copies) {
    return (
      <EmptyState icon="cloud-offline-outline" title="Can't list the copies" message={copies.error}>
        <Button small label="Try again" onPress={load} />
      </EmptyState>
    );
  }
  if (!copies.length) {
    return (
      <EmptyState icon="cloud-outline" title="No copies yet" message="Plans appear here once they are backed up." />
    );
  }
  return (
    <View>
      {withDistinctNames(copies).map((copy, index) => (
        <View key={copy.planId} role="group" aria-label={copy.name}>
          <SettingRow divided={index > 0} icon="map-outline" label={copy.name} detail={detailOf(copy)}>
            <View style={styles.buttons}>
              {!plans[copy.planId] && (
                <IconButton
                  danger
                  label="Remove copy"
                  icon="trash-outline"
                  disabled={isBusy}
                  onPress={() => void handleRemove(copy)}
                />
              )}
              <Button
                small
                tone="tinted"
                label="Restore"
                disabled={isBusy}
                onPress={() => void handleRestore(copy.remotePath)}
              />
            </View>
          </SettingRow>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: SPACE.xs, marginLeft: 'auto' } });
