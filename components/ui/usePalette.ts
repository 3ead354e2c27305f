/** The colours for the system's light or dark appearance. */
import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './theme';

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);
