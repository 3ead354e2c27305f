/** The colours for the system's light or dark appearance. */
import { createContext, useContext } from 'react';

import { LIGHT, type Palette } from './theme';

/** Only the root listens to the system: a listener for every text would slow each render. */
export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);
