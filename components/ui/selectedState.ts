/** Tells a screen reader that a button is on. ARIA calls that "pressed"; iOS and Android call it "selected". */
import { Platform } from 'react-native';

export const selectedState = (isOn: boolean | undefined): Record<string, boolean | undefined> => ({
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn,
});
