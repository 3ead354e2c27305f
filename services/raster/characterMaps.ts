/// <reference types="expo/types/metro-require" />
/** The tables without which pdf.js can't read Chinese, Japanese or Korean text in a font that is not embedded. */

/** By file name. They are assets, so each is read only when a PDF asks for it. */
export function characterMap(name: string): number {
  // eslint-disable-next-line no-restricted-globals -- Metro resolves this while it bundles.
  return require.context('../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/)<number>(`./${name}`);
}
