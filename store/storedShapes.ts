/** What a persisted slice must look like to be trusted. Any part may be absent: it then keeps its default. */
import { z } from 'zod';

import { WALL_THICKNESS } from '@/config/limits.config';

const text = z.string();
const date = text.refine((value) => !Number.isNaN(Date.parse(value)));
const size = z.number().positive();

export const SETTINGS_SHAPE = z
  .object({
    units: z.enum(['metric', 'imperial', 'decimalFeet']),
    feet: z.enum(['imperial', 'decimalFeet']),
    gridMm: z.number().min(0),
    defaultWallMm: z.number().min(WALL_THICKNESS.min).max(WALL_THICKNESS.max),
  })
  .partial();

export const PLANS_SHAPE = z
  .object({
    records: z.record(
      text,
      z.object({ id: text, name: text, modifiedAt: date, floorIds: z.array(text), thumbnail: text.nullable() }),
    ),
    lostNames: z.array(text),
  })
  .partial();

export const LIBRARY_SHAPE = z
  .object({
    saved: z.array(z.object({ id: text, name: text, catalogKey: text, width: size, depth: size })),
    favourites: z.array(text),
    recents: z.array(text),
  })
  .partial();
