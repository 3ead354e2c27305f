/** Text colours as registered styles, which a browser applies as a class instead of parsing on every render. */
import { StyleSheet, type TextStyle } from 'react-native';

import { DARK, LIGHT } from './theme';

const COLOURS = [LIGHT, DARK].flatMap((palette) => Object.values(palette).filter((value) => typeof value === 'string'));
const INKS = new Map(COLOURS.map((color) => [color, StyleSheet.create({ ink: { color } }).ink]));

export const ink = (color: string): TextStyle => INKS.get(color) ?? { color };
