/** The Settings group that opens the licences of what the app is built from. */
import { useState, type ReactElement } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingRow } from '@/components/ui/SettingRow';
import { useToast } from '@/contexts/ToastContext';

import { LicenceSheet, type Licences } from './LicenceSheet';

/** The texts are long, so they load when they are asked for. */
const loadLicences = async (): Promise<Licences> => (await import('@/data/licences.json')).default;

export function LicenceSettings(): ReactElement {
  const toast = useToast();
  const [licences, setLicences] = useState<Licences | null>(null);
  const handleOpen = (): void =>
    void loadLicences().then(setLicences, () => toast.show("Couldn't load the licences. Check the connection."));
  return (
    <SettingsGroup title="About">
      <SettingRow
        icon="document-text-outline"
        label="Licences"
        detail="The libraries, fonts and decoders in this app"
        onPress={handleOpen}
      />
      {licences && <LicenceSheet licences={licences} onClose={() => setLicences(null)} />}
    </SettingsGroup>
  );
}
