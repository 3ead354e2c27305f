/** Says so outside Settings when the backup has stopped, since Auto-backup would otherwise fail unseen. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/storage/Notice';
import { useAppSelector } from '@/hooks/useStore';

export function BackupNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isRefused = useAppSelector(({ backup }) => backup.connection === 'refused');
  const hasFailed = useAppSelector(
    ({ backup, plans, settings }) =>
      settings.autoBackup && Object.keys(plans.records).some((id) => backup.records[id]?.status === 'failed'),
  );
  if (!isRefused && !hasFailed) return null;
  return (
    <Notice
      title={isRefused ? 'Backup has stopped' : 'A plan could not be backed up'}
      message={isRefused ? 'Connect it again, and the waiting plans are copied.' : 'Settings says why.'}
      action={{ label: 'Show', onPress: () => navigation.navigate('Settings', { wanted: 'backup' }) }}
    />
  );
}
