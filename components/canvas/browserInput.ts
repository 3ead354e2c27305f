/** What only a browser needs of the canvas. On a device there is nothing to do. */
import type { View, ViewStyle } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';

import type { Tip } from './touch/contacts';
import type { Viewport } from './viewport';

export const OWN_LAYER: ViewStyle = {};

export const attachBrowserInput = (_canvas: View, _viewport: Viewport): (() => void) | undefined => undefined;

export const tipOf = (pointerType: PointerType): Tip => ({ isPen: pointerType === PointerType.STYLUS, breadth: 0 });
