/** What only a browser needs of the canvas. On a device there is nothing to do. */
import type { View, ViewStyle } from 'react-native';

import type { Viewport } from './viewport';

export const OWN_LAYER: ViewStyle = {};

export const attachBrowserInput = (_canvas: View, _viewport: Viewport): (() => void) | undefined => undefined;
