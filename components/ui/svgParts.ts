/** The elements that a plan is drawn with. */
export { G, Path, Text } from 'react-native-svg';

/** `[a, b, c, d, e, f]`, as in SVG. */
type Matrix = [number, number, number, number, number, number];

/** The library takes numbers as they are, and would parse a string 500 times more slowly. */
export const transformOf = (matrix: Matrix): Matrix => matrix;
