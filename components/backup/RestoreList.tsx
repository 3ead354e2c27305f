/** The copies that the backup holds, those of deleted plans too. */
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { dateLabel } from '@/components/plan-list/dateLabel';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SettingRow } from '@/components/ui/SettingRow';
import { useToast } from '@/contexts/ToastContext';
import { PlanFileError } from '@/core/formats/PlanFileError';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { errorText } from '@/services/backup/backupErrors';
import { listBackups, restoreBackup } from '@/store/backupThunks';
import type { BackupCopy } from '@/types/backup';

interface RestoreListProps {
  onRestored: () => void;
}

export function RestoreList({ onRestored }: RestoreListProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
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
      {copies.map(({ planId, name, remotePath, uploadedAt }, index) => (
        <View key={planId} role="group" aria-label={name}>
          <SettingRow divided={index > 0} icon="map-outline" label={name} detail={dateLabel(uploadedAt)}>
            <Button
              small
              tone="tinted"
              label="Restore"
              disabled={isBusy}
              onPress={() => void handleRestore(remotePath)}
            />
          </SettingRow>
        </View>
      ))}
    </View>
  );
}
