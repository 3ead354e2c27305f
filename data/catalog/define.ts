/** Shorthand for writing catalog entries. All lengths are millimetres. */
import { PIECE_SIZE } from '@/config/limits.config';
import type { Clearance, PieceDefinition, SizePreset, Standing } from '@/types/catalog';
import type { SymbolRecipe } from '@/types/symbols';

import { usualStanding } from './standing';

type Size = [width: number, depth: number, height: number] | [diameter: number, height: number];

interface Details
  extends Partial<Pick<PieceDefinition, 'presets' | 'clearance' | 'soldBy' | 'usSize'>>, Partial<Standing> {
  /** Other names that people search by, separated by commas. */
  also: string;
}

export const allRound = (gap: number): Clearance => ({ front: gap, back: gap, left: gap, right: gap });
export const only = (sides: Partial<Clearance>): Clearance => ({ ...allRound(0), ...sides });
export const inFront = (front: number): Clearance => only({ front });

/** The working aisle of a kitchen for one cook. */
export const AISLE = inFront(1067);

/** Presets by name: [width, depth], with a height where that changes too, or one number for a diameter. */
export function sizes(named: Record<string, number | [number, number, number?]>): SizePreset[] {
  return Object.entries(named).map(([name, size]) => {
    const [width, depth, height] = typeof size === 'number' ? [size, size] : size;
    return { name, width, depth, height };
  });
}

/** A standard size that shops name by other figures than its outside. */
export function nominal(name: string, [width, depth]: [number, number], soldAs: number[]): SizePreset {
  return { name, width, depth, soldAs };
}

/** The outside of a 16:9 screen with a thin frame, to the centimetre. */
export function screenSize(diagonal: number): { width: number; height: number } {
  return { width: Math.round(diagonal * 0.0878) * 10, height: Math.round(diagonal * 0.0503) * 10 };
}

export const televisions = (depth: number): SizePreset[] =>
  [32, 43, 50, 55, 65, 75, 85].map((inches) => ({ name: `${inches} inch`, depth, ...screenSize(inches * 25.4) }));

/** A size of two numbers makes the piece round. `hangsAt` puts it on a wall. Its family gives the rest of its standing. */
export function piece(key: string, name: string, size: Size, recipe: SymbolRecipe, details: Details): PieceDefinition {
  const round = size.length === 2;
  const [defaultWidth, defaultDepth, defaultHeight] = round ? [size[0], ...size] : size;
  const { also, presets = [], clearance = allRound(0), ...standing } = details;
  const synonyms = also.split(', ');
  return {
    key,
    name,
    defaultWidth,
    defaultDepth,
    defaultHeight,
    round,
    rigid: false,
    recipe,
    synonyms,
    presets,
    clearance,
    ...usualStanding(recipe),
    ...(standing.hangsAt !== undefined && { mount: 'wall' }),
    ...standing,
  };
}

export type MarkSize = [width: number, depth: number];

/** A mark has no height to speak of, so it takes the least. */
const markOf =
  (mount: 'mark' | 'wallMark', rigid: boolean) =>
  (key: string, name: string, size: MarkSize, recipe: SymbolRecipe, also: string): PieceDefinition => ({
    ...piece(key, name, [...size, PIECE_SIZE.min], recipe, { also, mount }),
    rigid,
  });

export const mark = markOf('mark', true);
export const wallMark = markOf('wallMark', true);
/** A mark that is drawn out to any length, such as a cable or a trail. */
export const runMark = markOf('mark', false);
