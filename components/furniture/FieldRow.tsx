/** Fields side by side, in equal shares. */
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/ui/theme';

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  share: { flex: 1, minWidth: 0 },
});
