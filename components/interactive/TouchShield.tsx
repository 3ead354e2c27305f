/** Lies unseen over the guarded spot, since switches, sliders and gesture handlers get their touches from the system. */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP, touchGuard } from './touchGuard';

export function TouchShield(): ReactElement | null {
  const spot = useSyncExternalStore(touchGuard.guarded.subscribe, touchGuard.guarded.get);
  if (!spot) return null;
  const place = { left: spot.x - DOUBLE_TAP.px, top: spot.y - DOUBLE_TAP.px };
  return (
    <View style={styles.clip}>
      <View testID="touch-shield" collapsable={false} style={[styles.shield, place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  // Android's gesture handlers pass through a view that has no background.
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP.px, height: 2 * DOUBLE_TAP.px, backgroundColor: '#00000001' },
});
