/** Opens an SVG as an image, which by the browser's own rules runs no script and loads nothing. */
import { toBase64 } from '@exodus/bytes/base64.js';

import { RasterError } from '@/services/raster/RasterError';

import type { Picture } from './drawImage';

const BYTE_ORDERS: Record<number, string> = { 0xff: 'utf-16le', 0xfe: 'utf-16be', 0xef: 'utf-8' };

function parse(bytes: Uint8Array): SVGSVGElement {
  const declared = /^<\?xml[^>]*encoding=["']((?!utf)[\w-]+)/i.exec(new TextDecoder().decode(bytes.subarray(0, 200)));
  const text = new TextDecoder(BYTE_ORDERS[bytes[0]] ?? declared?.[1]).decode(bytes);
  // A parsed document is as inert as an image.
  const parsed = new DOMParser().parseFromString(text.trimStart(), 'image/svg+xml');
  const root = parsed.documentElement;
  if (!(root instanceof SVGSVGElement) || parsed.querySelector('parsererror')) throw new Error('Not a whole SVG');
  return root;
}

function viewBoxOf(root: SVGSVGElement): number[] {
  const { x, y, width, height } = root.viewBox.baseVal ?? {};
  if (width && height) return [x, y, width, height];
  const sides = [root.width.baseVal, root.height.baseVal];
  const isStated = (side: SVGLength): boolean => side.unitType !== side.SVG_LENGTHTYPE_PERCENTAGE && side.value > 0;
  if (!sides.every(isStated)) throw new RasterError('sizeless');
  return [0, 0, ...sides.map(({ value }) => value)];
}

/** It has no pixels of its own, so it is drawn as large as a picture may be. */
export async function openSvg(bytes: Uint8Array, longSidePx: number): Promise<Picture> {
  const root = parse(bytes);
  const viewBox = viewBoxOf(root);
  const sides = viewBox.slice(2);
  const [width, height] = sides.map((side) => Math.max(1, Math.round((side * longSidePx) / Math.max(...sides))));
  root.setAttribute('viewBox', viewBox.join(' '));
  root.setAttribute('width', `${width}`);
  root.setAttribute('height', `${height}`);
  const image = new Image();
  await new Promise((onload, onerror) => {
    // From a blob's address, an SVG with HTML in it would lock the canvas against reading.
    const base64 = toBase64(new TextEncoder().encode(new XMLSerializer().serializeToString(root)));
    Object.assign(image, { onload, onerror, src: `data:image/svg+xml;base64,${base64}` });
  });
  return { image, width, height };
}
