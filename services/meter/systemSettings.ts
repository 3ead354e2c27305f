/** Opens the page of the system's Settings where a Bluetooth problem is put right. */
import { Linking, Platform } from 'react-native';

import type { MeterProblem } from '@/types/meter';

function open(problem: MeterProblem): Promise<void> {
  // iOS lets an app open only its own page.
  if (Platform.OS !== 'android' || problem === 'denied') return Linking.openSettings();
  return Linking.sendIntent(`android.settings.${problem === 'locationOff' ? 'LOCATION_SOURCE' : 'BLUETOOTH'}_SETTINGS`);
}

export const openSystemSettings: typeof open | null = open;
