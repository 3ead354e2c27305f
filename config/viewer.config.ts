/** The 3D View's heights, in millimetres above the floor, and its viewport's colours. A plan stores none of these. */

export const HEIGHTS = {
  wall: 2400,
  /** The top of every opening. */
  head: 2100,
  sill: 900,
  seat: 450,
  /** The underside of a piece that hangs on a wall. */
  hung: 1400,
} as const;

export const STAGE = { ground: '#1A1A1A', overlay: 'rgba(0, 0, 0, 0.6)', ink: '#FFFFFF' } as const;
