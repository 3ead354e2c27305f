/** Lists what the app is built from. A row unfolds to its licence's text. */
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';

interface LicenceEntry {
  name: string;
  version?: string;
  licence: string;
  /** An index into `texts`. */
  text: number;
}

export interface Licences {
  entries: LicenceEntry[];
  texts: string[];
}

/** Licence files are wrapped for a terminal. */
const reflowed = (text: string): string => text.replace(/^[ \t]+/gm, '').replace(/(\S) *\n(?=[\w"'(])/g, '$1 ');

export function LicenceSheet({ licences, onClose }: { licences: Licences; onClose: () => void }): ReactElement {
  const [shown, setShown] = useState<LicenceEntry | null>(null);
  const renderEntry = ({ item, index }: { item: LicenceEntry; index: number }): ReactElement => (
    <>
      <SettingRow
        divided={index > 0}
        label={item.name}
        detail={item.version ? `${item.version} · ${item.licence}` : item.licence}
        onPress={() => setShown(item === shown ? null : item)}
      />
      {item === shown && (
        <Text selectable variant="caption" tone="normal" style={styles.text}>
          {reflowed(licences.texts[item.text])}
        </Text>
      )}
    </>
  );
  return (
    <Sheet title="Licences" scroll={false} width={640} onClose={onClose}>
      <FlashList
        data={licences.entries}
        extraData={shown}
        renderItem={renderEntry}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
  text: { paddingBottom: SPACE.lg },
});
