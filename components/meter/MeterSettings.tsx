/** The Settings group that opens the laser meter's pairing. */
import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingRow } from '@/components/ui/SettingRow';
import { METER_STATE_WORDS } from '@/config/meter.config';
import { useMeter } from '@/contexts/MeterContext';

export function MeterSettings(): ReactElement {
  const { device, setPairing } = useMeter();
  const words = METER_STATE_WORDS[device?.state ?? 'disconnected'];
  return (
    <SettingsGroup title="Meter">
      <SettingRow
        icon="bluetooth-outline"
        label="Laser meter"
        detail={device?.state === 'connected' ? `${words} to ${device.name}` : words}
        onPress={() => setPairing(true)}
      />
    </SettingsGroup>
  );
}
