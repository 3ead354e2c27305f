/** The elements that a plan is drawn with. */
export { G, Path, Text } from 'react-native-svg';
