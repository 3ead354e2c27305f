/** The Settings tab. */
import type { ReactElement } from 'react';

import { BackupSettings } from '@/components/backup/BackupSettings';
import { LicenceSettings } from '@/components/licences/LicenceSettings';
import { MeterSettings } from '@/components/meter/MeterSettings';
import { DrawingSettings } from '@/components/settings/DrawingSettings';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" scroll>
      <DrawingSettings />
      <MeterSettings />
      <BackupSettings />
      <LicenceSettings />
    </Screen>
  );
}
