/** Loads the typeface and the icon font from the app's own assets. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { TYPEFACES } from './typefaces';

const FACES = { ...TYPEFACES, ...Ionicons.font };

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(FACES);
  return isLoaded || error !== null;
}
