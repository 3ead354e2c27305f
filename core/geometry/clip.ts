/** Boolean operations on regions. A region is a list of rings: clockwise ones fill, anticlockwise ones are holes. */
import {
  booleanOp,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  ramerDouglasPeucker,
  simplifyPaths,
} from 'clipper2-ts';

import type { Box, Point } from '@/types/geometry';

import { boxCorners, boxOf, growBox, joinAll } from './box';
import { shoelace } from './polygon';
import { clipBox } from './strips';

export type Region = readonly (readonly Point[])[];

/** Clipper works in integers. */
const STEPS_PER_MM = 128;
const MITRE_LIMIT = 20;
/** Clipping leaves jogs smaller than this, and a mitre would draw one out into a spike metres long. */
const JOG_MM = 0.1;

const toSteps = (region: Region): Point[][] =>
  region.map((ring) => ring.map(({ x, y }) => ({ x: Math.round(x * STEPS_PER_MM), y: Math.round(y * STEPS_PER_MM) })));

const toMm = (region: Region): Point[][] =>
  region.map((ring) => ring.map(({ x, y }) => ({ x: x / STEPS_PER_MM, y: y / STEPS_PER_MM })));

export function unite(region: Region): Point[][] {
  const steps = toSteps(region);
  return steps.length
    ? toMm(clipBox(ClipType.Intersection, growBox(joinAll(steps.map(boxOf)), STEPS_PER_MM), steps))
    : [];
}

export const uncovered = (box: Box, taken: Region): Point[][] =>
  toMm(clipBox(ClipType.Difference, boxOf(toSteps([boxCorners(box)])[0]), toSteps(taken)));

export const intersect = (a: Region, b: Region): Point[][] =>
  toMm(booleanOp(ClipType.Intersection, toSteps(a), toSteps(b), FillRule.NonZero));

export const subtract = (a: Region, b: Region): Point[][] =>
  toMm(booleanOp(ClipType.Difference, toSteps(a), toSteps(b), FillRule.NonZero));

/** Grows a region, or shrinks it for a negative distance. Corners stay sharp. */
export const inflate = (region: Region, by: number): Point[][] =>
  toMm(
    inflatePaths(
      simplifyPaths(toSteps(region), JOG_MM * STEPS_PER_MM, true),
      by * STEPS_PER_MM,
      JoinType.Miter,
      EndType.Polygon,
      MITRE_LIMIT,
    ),
  );

/** An open path without the points that change it by less than `tolerance`. */
export const simplified = (path: readonly Point[], tolerance: number): Point[] =>
  toMm(toSteps([path]).map((steps) => ramerDouglasPeucker(steps, tolerance * STEPS_PER_MM)))[0];

export const regionArea = (region: Region): number => region.reduce((sum, ring) => sum + shoelace(ring), 0);

export const overlapArea = (a: Region, b: Region): number => (b.length ? regionArea(intersect(a, b)) : 0);

export const withoutHoles = (region: Region): Point[][] => unite(region.filter((ring) => shoelace(ring) > 0));
