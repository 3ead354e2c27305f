/** The browser's own elements. The library's wrappers translate every prop, and a plan's props need no translating. */
export const G = 'g';
export const Path = 'path';
export const Text = 'text';

export const transformOf = (matrix: number[]): string => `matrix(${matrix.join(' ')})`;
