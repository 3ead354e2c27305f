/** The Settings tab. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BackupSettings } from '@/components/backup/BackupSettings';
import { LicenceSettings } from '@/components/licences/LicenceSettings';
import { MeterSettings } from '@/components/meter/MeterSettings';
import { DrawingSettings } from '@/components/settings/DrawingSettings';
import { Screen } from '@/components/ui/Screen';
import type { TabRoutes } from '@/types/navigation';

export function SettingsScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Settings'>): ReactElement {
  return (
    <Screen title="Settings" scroll>
      <DrawingSettings />
      <MeterSettings />
      <BackupSettings request={params?.wanted === 'backup' && params} />
      <LicenceSettings />
    </Screen>
  );
}
