/** The sizes that a piece is offered in. They are written in round metric figures, and become whole inches in imperial. */
import { MM_PER } from '@/core/units/scale';
import type { CatalogEntry, SavedPiece, SizePreset } from '@/types/catalog';
import type { FurnitureItem, PieceShape } from '@/types/plan';
import type { Units } from '@/types/settings';

import { defaultShape, entryOf } from './entries';
import { isMark } from './marks';

const METRIC_STEP = 50;
/** Makers build 600 mm as 2 ft, and 2100 as 7 ft. */
const HALF_FOOT = { inches: 6, within: 0.02 };
/** Anything taller is rounded down, so that what is made to reach a ceiling still goes under it. */
const TALL_MM = 2000;
const METRIC_STANDARD = /^(EU|UK|Metric)|unit$/;
const US_STANDARD = /^(US|California)/;

const inMm = (inches: number): number => Math.round(inches * MM_PER.in);

function wholeInches(mm: number): number {
  const inches = mm / MM_PER.in;
  const halfFeet = Math.round(inches / HALF_FOOT.inches) * HALF_FOOT.inches;
  if (mm % METRIC_STEP === 0 && Math.abs(halfFeet / inches - 1) <= HALF_FOOT.within) return inMm(halfFeet);
  return inches < 1 ? mm : inMm(Math.round(inches));
}

const wholeHeight = (mm: number): number => (mm > TALL_MM ? inMm(Math.floor(mm / MM_PER.in)) : wholeInches(mm));

export const roundLength = (mm: number, units: Units): number =>
  units === 'metric' ? Math.round(mm / METRIC_STEP) * METRIC_STEP : wholeInches(Math.round(mm));

function inWholeInches<Size extends Pick<SizePreset, 'width' | 'depth' | 'height'>>(size: Size): Size {
  const { width, depth, height } = size;
  return { ...size, width: wholeInches(width), depth: wholeInches(depth), height: height && wholeHeight(height) };
}

export function withPreset<Shape extends PieceShape>(shape: Shape, { width, depth, height, seats }: SizePreset): Shape {
  return { ...shape, width, depth, height: height ?? shape.height, seats: seats ?? null };
}

/** Its standard sizes, with those of the other system's countries last. */
export function presetsOf(entry: CatalogEntry, units: Units): SizePreset[] {
  const { soldBy, defaultHeight } = entry;
  // Where one size has a height of its own, choosing another must bring the usual height back.
  const presets = entry.presets.some(({ height }) => height)
    ? entry.presets.map((preset) => ({ ...preset, height: preset.height ?? defaultHeight }))
    : entry.presets;
  const foreign = units === 'metric' ? US_STANDARD : METRIC_STANDARD;
  const own = presets.filter(({ name }) => !foreign.test(name));
  const isExact = units === 'metric' || soldBy === 'diagonal';
  return [...(isExact ? own : own.map(inWholeInches)), ...presets.filter(({ name }) => foreign.test(name))];
}

/** The shape that a new piece starts with. */
export function usualShape(entry: CatalogEntry, units: Units): PieceShape {
  const shape = defaultShape(entry);
  if (units === 'metric' || isMark(shape)) return shape;
  const preset = entry.presets.find(({ name }) => name === entry.usSize);
  return inWholeInches(preset ? withPreset(shape, preset) : shape);
}

/** What Reset size goes back to: the piece of My furniture that it was saved as or came from, or else the catalog's. */
export function firstShape(piece: FurnitureItem, saved: readonly SavedPiece[], units: Units): PieceShape | undefined {
  const alike = saved.filter(({ catalogKey }) => catalogKey === piece.catalogKey);
  // Version 1 kept only the name.
  const own =
    alike.find(({ fromId }) => fromId === piece.id) ??
    alike.find(({ id }) => id === piece.savedId) ??
    alike.find(({ name }) => name === piece.label);
  const entry = entryOf(piece.catalogKey);
  const shape = own ?? (entry && usualShape(entry, units));
  return shape && { ...shape, mirrored: piece.mirrored };
}
