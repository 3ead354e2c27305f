/** Finds pieces by name or synonym, forgiving typos. */
import Fuse from 'fuse.js';

interface Searchable {
  name: string;
  synonyms: readonly string[];
}

/** Best match first. A blank query keeps every entry. */
export function searchCatalog<Entry extends Searchable>(query: string, entries: readonly Entry[]): Entry[] {
  if (!query.trim()) return [...entries];
  return new Fuse(entries, { keys: ['name', 'synonyms'], threshold: 0.3 }).search(query.trim()).map(({ item }) => item);
}
