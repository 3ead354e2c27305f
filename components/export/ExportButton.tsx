/** Opens Export. */
import type { StyleProp, ViewStyle } from 'react-native';

export const ExportButton = (_props: { style?: StyleProp<ViewStyle> }): null => null;
