/** Boolean operations on regions. A region is a list of rings: clockwise ones fill, anticlockwise ones are holes. */
import { booleanOp, ClipType, EndType, FillRule, inflatePaths, JoinType, ramerDouglasPeucker } from 'clipper2-ts';

import type { Point } from '@/types/geometry';

import { shoelace } from './polygon';

export type Region = readonly (readonly Point[])[];

/** Clipper works in integers. */
const STEPS_PER_MM = 128;
const MITRE_LIMIT = 20;

const toSteps = (region: Region): Point[][] =>
  region.map((ring) => ring.map(({ x, y }) => ({ x: Math.round(x * STEPS_PER_MM), y: Math.round(y * STEPS_PER_MM) })));

const toMm = (region: Region): Point[][] =>
  region.map((ring) => ring.map(({ x, y }) => ({ x: x / STEPS_PER_MM, y: y / STEPS_PER_MM })));

const combine = (operation: ClipType, subject: Region, clip: Region): Point[][] =>
  toMm(booleanOp(operation, toSteps(subject), toSteps(clip), FillRule.NonZero));

export const unite = (region: Region): Point[][] => combine(ClipType.Union, region, []);
export const subtract = (region: Region, taken: Region): Point[][] => combine(ClipType.Difference, region, taken);
export const intersect = (a: Region, b: Region): Point[][] => combine(ClipType.Intersection, a, b);

/** Grows a region, or shrinks it for a negative distance. Corners stay sharp. */
export const inflate = (region: Region, by: number): Point[][] =>
  toMm(inflatePaths(toSteps(region), by * STEPS_PER_MM, JoinType.Miter, EndType.Polygon, MITRE_LIMIT));

/** An open path without the points that change it by less than `tolerance`. */
export const simplified = (path: readonly Point[], tolerance: number): Point[] =>
  toMm(toSteps([path]).map((steps) => ramerDouglasPeucker(steps, tolerance * STEPS_PER_MM)))[0];

export const regionArea = (region: Region): number => region.reduce((sum, ring) => sum + shoelace(ring), 0);

export const overlapArea = (a: Region, b: Region): number => (b.length ? regionArea(intersect(a, b)) : 0);

export const withoutHoles = (region: Region): Point[][] => unite(region.filter((ring) => shoelace(ring) > 0));
