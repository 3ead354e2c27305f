/** Shorthand for writing catalog entries. All lengths are millimetres. */
import type { Clearance, PieceDefinition, SizePreset } from '@/types/catalog';
import type { SymbolRecipe } from '@/types/symbols';

type Size = [width: number, depth: number, height: number] | [diameter: number, height: number];
type Extras = Partial<Pick<PieceDefinition, 'presets' | 'clearance' | 'level'>>;

export const inFront = (front: number): Clearance => ({ front, back: 0, left: 0, right: 0 });
export const allRound = (gap: number): Clearance => ({ front: gap, back: gap, left: gap, right: gap });

/** Presets by name: [width, depth], or one number for a diameter. */
export function sizes(named: Record<string, number | [number, number]>): SizePreset[] {
  return Object.entries(named).map(([name, size]) => {
    const [width, depth] = typeof size === 'number' ? [size, size] : size;
    return { name, width, depth };
  });
}

/** A size of two numbers makes the piece round. `synonyms` are separated by commas. */
export function piece(key: string, name: string, size: Size, recipe: SymbolRecipe, synonyms: string, extras: Extras = {}): PieceDefinition {
  const round = size.length === 2;
  const [defaultWidth, defaultDepth, defaultHeight] = round ? [size[0], ...size] : size;
  return {
    key,
    name,
    defaultWidth,
    defaultDepth,
    defaultHeight,
    round,
    recipe,
    synonyms: synonyms.split(', '),
    presets: [],
    clearance: allRound(0),
    level: 'floor',
    ...extras,
  };
}
