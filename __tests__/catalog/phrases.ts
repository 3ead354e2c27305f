/** Reads a list of shop phrases, and says which of them the search gets wrong. */
import { readFileSync } from 'node:fs';

import { allListings } from '@/core/furniture/catalog/listing';
import { searchListings } from '@/core/furniture/catalog/search';
import { symbolOf } from '@/core/furniture/symbols';

function sizeLike(wanted, { template }) {
  if (wanted.endsWith('seats')) return `${symbolOf(template).seats} seats`;
  if (wanted.startsWith('h')) return `h${template.height}`;
  return [template.width, template.depth, template.height].slice(0, wanted.split('x').length).join('x');
}

export function tryPhrases(file) {
  const wrong = [];
  let phrases = 0;
  const lists = { metric: allListings([], 'metric'), imperial: allListings([], 'imperial') };
  let units;
  for (const line of readFileSync(file, 'utf8').split('\n')) {
    if (line.startsWith('[')) units = line.slice(1, -1);
    if (!/^[^#[]/.test(line)) continue;
    const [phrase, keys, size] = line.split(' | ');
    const [first] = searchListings(phrase, lists[units], units);
    phrases++;
    if (!keys.split(' ').includes(first?.template.catalogKey)) wrong.push(`${phrase}: ${first?.key}, not ${keys}`);
    else if (size && sizeLike(size, first) !== size)
      wrong.push(`${phrase}: size ${sizeLike(size, first)}, not ${size}`);
  }
  return { phrases, wrong };
}
