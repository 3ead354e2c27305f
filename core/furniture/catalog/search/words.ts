/** Breaks names and queries into words, and finds the noun that says what the thing is. */
import { DESCRIPTIVE, IGNORED, JOINING, VAGUE } from '@/data/catalog/wording';

/** Lower case without accents, and with the names that hold a joining word or a lone letter closed up. */
export function plainWords(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’](?=s\b)/g, '')
    .replace(/\b(walk|built|roll|drop|reach|slide)[ -]in\b/g, '$1in')
    .replace(/\b([lup])(?:[ -]?shaped?\b|[ -](?=sofa|couch|desk|kitchen))/g, '$1shaped ')
    .replace(/\b(king|queen|twin|full)[ -]?(?:siz(?:e|ed)?\b|si?$)/g, '$1')
    .replace(/\bbed[ -]?frames?\b/g, 'bed')
    .replace(/[&+]/g, ' and ');
}

function singular(word: string): string {
  if (word.length < 4 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('lves')) return `${word.slice(0, -3)}f`;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ch|sh|x|ss)es$/.test(word) ? -2 : -1);
}

/** "Desk with drawers, oak" gives [desk], [drawer] and [oak]. The text must be plain. */
export function clausesOf(plain: string): string[][] {
  const clauses: string[][] = [[]];
  const tokens = plain.match(/[,;|(]| [-–—] |[^\s,.;:!?|"“”'’()/–—-]+/g) ?? [];
  tokens.forEach((token, i) => {
    // The last word may be the start of a longer one.
    const isUnfinished = tokens.length === 1 || (token.length === 1 && i === tokens.length - 1 && /[a-z]/.test(token));
    if (/^[,;|( ]/.test(token) || (JOINING.has(token) && !isUnfinished)) clauses.push([]);
    else if (!IGNORED.has(token) || isUnfinished) clauses[clauses.length - 1].push(singular(token));
  });
  return clauses.filter((clause) => clause.length > 0);
}

/** The last noun of the first clause that has one. A vague or descriptive word serves only where there is no other. */
export function headOf(clauses: readonly string[][], isNoun: (word: string) => boolean): string | undefined {
  const lastThat = (test: (word: string) => boolean): string | undefined =>
    clauses.map((clause) => clause.filter(test).pop()).find(Boolean);
  return (
    lastThat((word) => isNoun(word) && !VAGUE.has(word) && !DESCRIPTIVE.has(word)) ??
    lastThat((word) => isNoun(word) && !DESCRIPTIVE.has(word)) ??
    lastThat(isNoun)
  );
}
