/** Loads the typeface's Latin letters and the icon font first. A whole face is fetched when text needs more. */
import Ionicons from '@expo/vector-icons/Ionicons';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import latin800 from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

import { FONT } from './theme';
import { TYPEFACES } from './typefaces';

const FIRST_FACES: Record<string, number | string> = {
  [FONT.regular]: latin400,
  [FONT.medium]: latin500,
  [FONT.semibold]: latin600,
  [FONT.bold]: latin700,
  [FONT.heavy]: latin800,
  ...Ionicons.font,
};

function addFace([family, file]: [string, number | string]): FontFace {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' });
  document.fonts.add(face);
  return face;
}

// Of two faces with one name, a browser looks in the later one first.
Object.entries(TYPEFACES).forEach(addFace);
const loading = Promise.allSettled(Object.entries(FIRST_FACES).map((entry) => addFace(entry).load()));

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useBundledFonts(): boolean {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => void loading.then(() => setLoaded(true)), []);
  return isLoaded;
}
