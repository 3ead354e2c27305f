/** The bundled catalog: its categories and its entries. */
import { symbolOf } from '@/core/furniture/symbols';
import { pathData } from '@/core/furniture/symbols/path';
import { SECTIONS } from '@/data/catalog';
import type { CatalogCategory, CatalogEntry, PackId } from '@/types/catalog';
import type { PieceShape } from '@/types/plan';

export function defaultShape(entry: CatalogEntry): PieceShape {
  return {
    catalogKey: entry.key,
    width: entry.defaultWidth,
    depth: entry.defaultDepth,
    height: entry.defaultHeight,
    mirrored: false,
    seats: null,
    legs: null,
  };
}

function defaultPath(this: CatalogEntry): string {
  const { beneath, body, raised, lines, dashed, inked } = symbolOf(defaultShape(this));
  return pathData([...beneath, ...body, ...raised, ...lines, ...dashed, ...inked]);
}

export const CATEGORIES: readonly CatalogCategory[] = SECTIONS.map(({ key, name, packId }) => ({ key, name, packId }));

// `svgPath` is defined afterwards, as a getter, so that starting the app draws nothing.
export const CATALOG: readonly CatalogEntry[] = SECTIONS.flatMap(({ key: category, packId, pieces }) =>
  pieces.map((piece) =>
    Object.defineProperty({ ...piece, category, packId, svgPath: '' }, 'svgPath', { get: defaultPath }),
  ),
);

const ENTRIES = new Map(CATALOG.map((entry) => [entry.key, entry]));

export function entryOf(key: string): CatalogEntry | undefined {
  return ENTRIES.get(key);
}

/** The pack that must be bought before this piece can be added, if any. */
export function missingPack({ catalogKey }: PieceShape, packs: readonly PackId[]): Exclude<PackId, 'base'> | null {
  const packId = entryOf(catalogKey)?.packId ?? 'base';
  return packId === 'base' || packs.includes(packId) ? null : packId;
}
