/** The shape of plan.json. A field that is added later needs a default here, so that older files still open. */
import { z } from 'zod';

import { HEIGHT_RANGE, MAX_COORDINATE, MAX_OBJECTS, PIECE_SIZE } from '@/config/limits.config';
import { DEFAULT_HUE } from '@/config/plan.config';
import { entryOf } from '@/core/furniture/catalog/entries';
import { AREA_BASES } from '@/core/plan/rooms/totals';
import { ROOM_USES } from '@/core/plan/rooms/uses';

const MOST_INK_POINTS = 1000;
const UNKNOWN_PIECE_HEIGHT = 750;

const id = z.string();
/** A card or tab without a name could be neither seen nor spoken. */
const nameOr = (fallback: string) => z.string().transform((name) => (name.trim() ? name : fallback));
const number = z.number();
const hue = number.min(0).max(360).default(DEFAULT_HUE);
const date = z
  .string()
  .refine((text) => !Number.isNaN(Date.parse(text)))
  .transform((text) => new Date(text).toISOString());
const point = z.object({ x: number, y: number });
const ring = z.array(point.extend({ bulge: number.default(0) }));
const wholeMm = ({ min, max }: { min: number; max: number }) => number.min(min).max(max).transform(Math.round);
const pieceSize = wholeMm(PIECE_SIZE);
const rows = z.array(z.unknown()).default([]);

export const headerSchema = z.object({
  schemaVersion: z.int().min(1),
  id,
  name: nameOr('Plan'),
  createdAt: date,
  modifiedAt: date,
  locked: z.boolean().default(false),
  headline: z.enum(AREA_BASES).default('net'),
  title: z.string().default(''),
  subtitle: z.string().default(''),
  floorIds: rows,
  floors: rows,
  underlays: rows,
  walls: rows,
  rooms: rows,
  openings: rows,
  furniture: rows,
  measurements: rows,
  notes: rows,
});

const reach = number.min(-MAX_COORDINATE).max(MAX_COORDINATE);
const place = z.object({ x: reach, y: reach });
const figure = wholeMm({ min: 0, max: MAX_COORDINATE });

const measuredSchema = z.object({
  kind: z.enum(['length', 'diagonal', 'rise', 'arc']),
  a: place,
  b: place,
  heading: number,
  mm: figure,
  onZone: z.boolean().optional(),
});

export const floorSchema = z.object({
  id,
  name: nameOr('Floor'),
  order: number,
  measured: z.array(measuredSchema).max(MAX_OBJECTS).default([]),
  ceilingHeight: wholeMm(HEIGHT_RANGE.ceiling).optional(),
  underlayId: id.nullable().default(null),
  tracing: z
    .object({ ids: z.array(id), middle: point, spanMm: number.positive() })
    .nullable()
    .default(null),
});

export const underlaySchema = z.object({
  id,
  floorId: id,
  filePath: z.string(),
  sourceType: z.enum(['pdf', 'image']),
  pageIndex: z.int().min(0).default(0),
  pxPerMm: number.positive().nullable().default(null),
  opacity: number.min(0).max(1),
  offset: point,
  rotation: number.default(0),
  /** 0 until the image itself has been measured. */
  widthPx: number.min(0).default(0),
  heightPx: number.min(0).default(0),
  drawnBefore: z.array(id).default([]),
  ink: z.array(point).max(MOST_INK_POINTS).default([]),
  paperMm: number.positive().nullable().default(null),
  documentKey: z.string().nullable().default(null),
});

export const wallSchema = z.object({
  id,
  floorId: id,
  start: point,
  end: point,
  bulge: number.default(0),
  thickness: number,
  taper: number.optional(),
  isMeasured: z.boolean().optional(),
  isSolid: z.boolean().optional(),
  feature: z.enum(['bay', 'recess', 'return', 'projection', 'cut', 'pillar']).optional(),
  hue,
});

export const roomSchema = z.object({
  id,
  floorId: id,
  name: z.string(),
  polygon: ring.min(2),
  holes: z.array(ring.min(2)).default([]),
  hue,
  labelVisible: z.boolean().default(true),
  kind: z.enum(['enclosed', 'zone', 'open', 'merged']).optional(),
  use: z.enum(ROOM_USES).default('living'),
  excluded: z.boolean().default(false),
});

export const openingSchema = z.object({
  id,
  wallId: id,
  kind: z.enum(['door', 'window', 'stairs', 'other']),
  offsetAlongWall: number,
  width: number.positive(),
  swing: z.enum(['left', 'right', 'none']).default('none'),
  side: z.enum(['left', 'right']).default('right'),
  leaf: z.enum(['single', 'double', 'sliding']).default('single'),
  height: wholeMm(HEIGHT_RANGE.opening).optional(),
  measured: z.object({ from: place, mm: figure }).optional(),
  sill: wholeMm(HEIGHT_RANGE.aboveFloor).optional(),
});

const pieceShapeSchema = z.object({
  catalogKey: z.string(),
  width: number,
  depth: number,
  height: number.min(0).optional(),
  mirrored: z.boolean().default(false),
  seats: z.int().min(0).nullable().default(null),
  legs: z
    .object({ back: number.min(0), side: number.min(0) })
    .nullable()
    .default(null),
});

export const furnitureSchema = pieceShapeSchema
  .extend({
    id,
    floorId: id,
    x: number,
    y: number,
    rotation: number.default(0),
    hue,
    label: z.string().default(''),
    elevation: wholeMm(HEIGHT_RANGE.aboveFloor).optional(),
    groupId: id.optional(),
    packed: z.object({ width: pieceSize, depth: pieceSize, height: pieceSize }).optional(),
    savedId: id.optional(),
  })
  .transform((piece) => ({
    ...piece,
    height: piece.height ?? entryOf(piece.catalogKey)?.defaultHeight ?? UNKNOWN_PIECE_HEIGHT,
  }));

export const measurementSchema = z.object({
  id,
  floorId: id,
  a: point,
  b: point,
  source: z.enum(['manual', 'meter']).default('manual'),
});

export const noteSchema = z.object({
  id,
  floorId: id,
  kind: z.enum(['text', 'freehand']),
  points: z.array(point).min(1),
  text: z.string().default(''),
  hue,
});
