/** The files that pdf.js asks for: the decoders of scans, character maps, and the two standard fonts that no system has. */
import { Asset } from 'expo-asset';
import dingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbol from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

import { characterMap } from './characterMaps';

const BUNDLED = new Map([
  ['FoxitDingbats.pfb', dingbats],
  ['FoxitSymbol.pfb', symbol],
  ['jbig2.wasm', jbig2],
  ['openjpeg.wasm', openjpeg],
]);

export function bundledResource(name: string): Asset {
  const asset = name.endsWith('.bcmap') ? characterMap(name) : BUNDLED.get(name);
  if (!asset) throw new Error(`${name} is not bundled`);
  return Asset.fromModule(asset);
}
