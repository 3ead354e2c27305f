/** Counting and spacing the parts that a bigger piece has more of. */
import { clamp } from '@/core/geometry/vector';

/** Past this many repeats in a run, parts grow instead, which bounds the size of every symbol. */
const MOST_REPEATS = 40;

/** How many parts of about `pitch` make up `length`: at least one. */
export function countOf(length: number, pitch: number, most = MOST_REPEATS): number {
  return clamp(Math.round(length / pitch), 1, most);
}

/** How many people or things fit when each needs a whole `pitch`: at least one. */
export function roomFor(length: number, pitch: number): number {
  return clamp(Math.floor(length / pitch), 1, MOST_REPEATS);
}

/** Splits a run into equal cells and visits each with its start, its size and its index. */
export function cells(
  start: number,
  length: number,
  count: number,
  visit: (at: number, size: number, i: number) => void,
): void {
  for (let i = 0; i < count; i++) visit(start + (length * i) / count, length / count, i);
}

/** Visits the middle of each of `count` equal cells. */
export function spread(start: number, length: number, count: number, visit: (middle: number, i: number) => void): void {
  cells(start, length, count, (at, size, i) => visit(at + size / 2, i));
}

/** Visits `count` + 1 evenly spaced stations, both ends included. */
export function posts(start: number, length: number, count: number, visit: (at: number) => void): void {
  for (let i = 0; i <= count; i++) visit(start + (length * i) / count);
}

/** A repeatable stand-in for chance, from 0 to 1, that keeps books and leaves from looking machined. */
export function jitter(i: number): number {
  return (i * i * 0.37 + i * 0.618 + 0.3) % 1;
}
