/** Shows the laser meter's state, and opens its pairing. */
import type { StyleProp, ViewStyle } from 'react-native';

export const MeterButton = (_props: { style?: StyleProp<ViewStyle> }): null => null;
