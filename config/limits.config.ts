/** What a plan may hold. Lengths are millimetres. */

export const WALL_LENGTH = { min: 10, max: 100_000 } as const;
export const WALL_THICKNESS = { min: 20, max: 1000 } as const;
export const PIECE_SIZE = { min: 10, max: 20_000 } as const;
export const HEIGHT_RANGE = {
  ceiling: { min: 1000, max: 20_000 },
  opening: { min: 100, max: 20_000 },
  aboveFloor: { min: 0, max: 20_000 },
} as const;
export const OPENING_END_MARGIN = 50;
export const MAX_COORDINATE = 2_000_000;
export const MAX_OBJECTS = 100_000;
export const UNDO_STEPS = 200;

/** How much ordinary tape error a partition may take up. */
export const TAPE_ERROR_MM = 50;
