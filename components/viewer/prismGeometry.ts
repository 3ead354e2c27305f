/** Merges prisms into one geometry, so that they cost one draw call. The plan's x and y become x and z; y is up. */
import earcut from 'earcut';
import { BufferGeometry, Color, Float32BufferAttribute, SRGBColorSpace } from 'three';

import { DEFAULT_HUE } from '@/config/plan.config';
import type { Prism } from '@/core/drawing/floorSolids';
import type { Point } from '@/types/geometry';

const PANE_HUE = 200;
const WOOD_HUE = 30;

const tone = (hue: number, saturation: number, lightness: number): Color =>
  new Color().setHSL(hue / 360, saturation, lightness, SRGBColorSpace);

/** As on the plan, the default hue is neutral and a wall's cut edge is dark. */
function coloursOf({ part, hue }: Prism): [sides: Color, top?: Color] {
  const isPlain = hue === DEFAULT_HUE;
  switch (part) {
    case 'floor':
      return [tone(hue, isPlain ? 0.1 : 0.35, 0.72)];
    case 'sill':
    case 'wall': {
      const face = isPlain ? tone(hue, 0.1, 0.95) : tone(hue, 0.6, 0.78);
      return part === 'wall' ? [face, tone(hue, isPlain ? 0.14 : 0.5, 0.4)] : [face];
    }
    case 'pane':
      return [tone(PANE_HUE, 0.9, 0.7)];
    default:
      return [isPlain ? tone(WOOD_HUE, 0.38, 0.6) : tone(hue, 0.55, 0.6)];
  }
}

/** Faces are wound either way and have no normals: draw them double-sided, with flat shading. */
export function prismGeometry(prisms: readonly Prism[]): BufferGeometry {
  const positions: number[] = [];
  const colours: number[] = [];
  const triangles: number[] = [];

  /** Returns the first new vertex's number. */
  const addLevel = (corners: Point[], height: number, { r, g, b }: Color): number => {
    const first = positions.length / 3;
    for (const { x, y } of corners) {
      positions.push(x, height, y);
      colours.push(r, g, b);
    }
    return first;
  };

  for (const prism of prisms) {
    const { rings, bottom, top } = prism;
    const [sideColour, topColour = sideColour] = coloursOf(prism);
    const corners = rings.flat();
    const ringStarts = rings.map((_, i) => rings.slice(0, i).reduce((count, ring) => count + ring.length, 0));

    const lid = addLevel(corners, top, topColour);
    const coordinates = corners.flatMap(({ x, y }) => [x, y]);
    for (const corner of earcut(coordinates, ringStarts.slice(1))) triangles.push(lid + corner);
    if (top === bottom) continue;

    const [outline] = rings;
    const low = addLevel(corners, bottom, sideColour);
    const high = addLevel(corners, top, sideColour);
    outline.forEach((_, i) => {
      const next = (i + 1) % outline.length;
      triangles.push(low + i, low + next, high + next, low + i, high + next, high + i);
    });
  }

  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colours, 3))
    .setIndex(triangles);
}
