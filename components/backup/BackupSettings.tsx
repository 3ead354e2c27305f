/** Backup in Settings: the connection, Back up now, Auto-backup and the way to the Restore list. */
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { StandInNote } from '@/components/settings/StandInNote';
import { BroughtIntoView } from '@/components/ui/BroughtIntoView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SettingRow, SwitchRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePalette } from '@/components/ui/usePalette';
import { useToast } from '@/contexts/ToastContext';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { errorText } from '@/services/backup/backupErrors';
import { backupStore } from '@/services/backup/BackupService';
import { BACKUP_FOLDER, LocalBackupStore } from '@/services/backup/LocalBackupStore';
import type { AppThunk } from '@/store';
import { selectPlanRecords } from '@/store/slices/plansSlice';
import { backUpNow, connectBackup, disconnectBackup, setAutoBackup } from '@/store/thunks/backupThunks';

import { BackupRecords } from './BackupRecords';
import { RestoreList } from './RestoreList';

const ACCOUNT = {
  none: { detail: 'Not connected', label: 'Connect', tone: 'tinted', request: connectBackup },
  connected: { detail: 'Connected', label: 'Disconnect', tone: 'outlined', request: disconnectBackup },
  refused: {
    detail: 'Access has ended. Pending plans stay in the queue.',
    label: 'Reconnect backup',
    tone: 'solid',
    request: connectBackup,
  },
} as const;

const WHERE_COPIES_ARE = Platform.select({
  web: "Copies are in this browser's storage, and go if its site data is cleared.",
  default: `Copies are in the app's “${BACKUP_FOLDER}” folder, and go if the app is removed.`,
});

/** `request` comes with a user who was sent here to see what is wrong. */
export function BackupSettings({ request: showing }: { request: object | false }): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const toast = useToast();
  const { autoBackup } = useSettings();
  const connection = useAppSelector(({ backup }) => backup.connection);
  const hasPlans = useAppSelector((state) => selectPlanRecords(state).length > 0);
  const [isRestoring, setRestoring] = useState(false);
  const { detail, label, tone, request } = ACCOUNT[connection];

  const ask = (thunk: AppThunk<Promise<void>>): void =>
    void dispatch(thunk).catch((error: unknown) => toast.show(errorText(error)));
  const accountButton = <Button small tone={tone} label={label} onPress={() => ask(request())} />;

  return (
    <SettingsGroup title="Backup">
      <BroughtIntoView request={connection === 'refused' && showing}>
        <SettingRow
          icon={connection === 'connected' ? 'cloud-done-outline' : 'cloud-offline-outline'}
          iconColor={connection === 'refused' ? palette.danger : palette.accent}
          label="Account"
          detail={detail}
        >
          {accountButton}
        </SettingRow>
      </BroughtIntoView>
      {backupStore instanceof LocalBackupStore && (
        <StandInNote
          divided
          title="On this device only"
          message={`This is a stand-in for a cloud service. ${WHERE_COPIES_ARE}`}
          call="Next upload"
          script={backupStore.script}
        />
      )}
      <SettingRow
        divided
        icon="cloud-upload-outline"
        label="Your plans"
        detail={hasPlans ? 'One copy of each, with its underlays' : 'There are none to back up yet'}
      >
        <Button small label="Back up now" disabled={!hasPlans} onPress={() => ask(backUpNow())} />
      </SettingRow>
      <BroughtIntoView request={connection !== 'refused' && showing}>
        <BackupRecords />
      </BroughtIntoView>
      <SwitchRow
        divided
        icon="sync-outline"
        iconColor={palette.good}
        label="Auto-backup"
        detail="Copies changed plans when you leave the Editor or the app"
        value={autoBackup}
        onChange={(value) => ask(setAutoBackup(value))}
      />
      <SettingRow
        divided
        icon="cloud-download-outline"
        label="Restore a plan"
        detail="Adds a copy from the backup as a new plan"
        onPress={() => setRestoring(true)}
      />
      <Sheet title="Restore a plan" visible={isRestoring} onClose={() => setRestoring(false)}>
        {connection === 'connected' ? (
          <RestoreList onRestored={() => setRestoring(false)} />
        ) : (
          <EmptyState icon="cloud-offline-outline" title="Connect to see the copies">
            {accountButton}
          </EmptyState>
        )}
      </Sheet>
    </SettingsGroup>
  );
}
