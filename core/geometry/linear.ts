/** Sparse linear equations that are granted in order of importance, each unless it contradicts an earlier one. */
import type { Point } from '@/types/geometry';

import { cross } from './vector';

/** `constant + Σ factor × unknown`, with the unknowns numbered. As an equation it means "this is 0". */
export interface Linear {
  constant: number;
  terms: ReadonlyMap<number, number>;
}

export interface LinearPoint {
  x: Linear;
  y: Linear;
}

const NOISE = 1e-9;
/** Equations that differ by less than the rounding of a millimetre agree. */
const AGREES = 0.75;
const NO_TERMS: ReadonlyMap<number, number> = new Map();

export const known = (constant: number): Linear => ({ constant, terms: NO_TERMS });

export const unknown = (index: number): Linear => ({ constant: 0, terms: new Map([[index, 1]]) });

function addInto(terms: Map<number, number>, index: number, factor: number): void {
  const total = (terms.get(index) ?? 0) + factor;
  if (Math.abs(total) > NOISE) terms.set(index, total);
  else terms.delete(index);
}

/** `a × byA + b × byB`. */
export function blend(a: Linear, byA: number, b: Linear, byB: number): Linear {
  const terms = new Map<number, number>();
  a.terms.forEach((factor, index) => addInto(terms, index, factor * byA));
  b.terms.forEach((factor, index) => addInto(terms, index, factor * byB));
  return { constant: a.constant * byA + b.constant * byB, terms };
}

export const minus = (a: Linear, b: Linear): Linear => blend(a, 1, b, -1);

export const plus = ({ constant, terms }: Linear, more: number): Linear => ({ constant: constant + more, terms });

export const projected = ({ x, y }: LinearPoint, onto: Point): Linear => blend(x, onto.x, y, onto.y);

export const between = (from: LinearPoint, to: LinearPoint): LinearPoint => ({
  x: minus(to.x, from.x),
  y: minus(to.y, from.y),
});

/** The vector that reaches `a` along `alongA` and `b` along `alongB`. The two directions must cross. */
export function vectorFrom(alongA: Point, a: Linear, alongB: Point, b: Linear): LinearPoint {
  const sine = cross(alongA, alongB);
  return { x: blend(a, alongB.y / sine, b, -alongA.y / sine), y: blend(a, -alongB.x / sine, b, alongA.x / sine) };
}

export class Equations {
  private readonly solved = new Map<number, Linear>();
  private undo: [number, Linear | undefined][] = [];

  /** An unknown with less pull than `leastPull` is never moved to meet an equation: it would have to go too far. */
  constructor(private readonly leastPull: number) {}

  /** Grants all of the equations or none. Returns 0 where they hold, and otherwise the largest miss. */
  grant(equations: readonly Linear[]): number {
    this.undo = [];
    let worst = 0;
    for (const equation of equations) worst = Math.max(worst, this.solve(this.reduced(equation)));
    if (worst <= AGREES) return 0;
    for (const [index, was] of this.undo.reverse()) {
      if (was) this.solved.set(index, was);
      else this.solved.delete(index);
    }
    return worst;
  }

  /** Unknowns that nothing has settled count as 0. */
  valueOf(linear: Linear): number {
    return this.reduced(linear).constant;
  }

  pointOf({ x, y }: LinearPoint): Point {
    return { x: this.valueOf(x), y: this.valueOf(y) };
  }

  private solve({ constant, terms }: Linear): number {
    let [pivot, pull] = [-1, this.leastPull];
    terms.forEach((factor, index) => {
      if (Math.abs(factor) >= pull - NOISE) [pivot, pull] = [index, Math.abs(factor)];
    });
    const own = terms.get(pivot);
    if (own === undefined) return Math.abs(constant);
    const rest = new Map<number, number>();
    terms.forEach((factor, index) => index !== pivot && rest.set(index, -factor / own));
    this.set(pivot, { constant: -constant / own, terms: rest });
    return 0;
  }

  private set(index: number, value: Linear): void {
    this.undo.push([index, this.solved.get(index)]);
    this.solved.set(index, value);
  }

  /** The same expression in the unknowns that are still free. */
  private reduced(linear: Linear): Linear {
    let isFree = true;
    for (const index of linear.terms.keys()) isFree &&= !this.solved.has(index);
    if (isFree) return linear;
    let { constant } = linear;
    const terms = new Map<number, number>();
    linear.terms.forEach((factor, index) => {
      const stored = this.solved.get(index);
      if (!stored) return addInto(terms, index, factor);
      const value = this.reduced(stored);
      if (value !== stored) this.set(index, value);
      constant += factor * value.constant;
      value.terms.forEach((inner, free) => addInto(terms, free, factor * inner));
    });
    return { constant, terms };
  }
}
