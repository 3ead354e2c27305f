/** The colours of the 3D View's viewport. */

export const STAGE = { ground: '#1A1A1A', overlay: 'rgba(0, 0, 0, 0.6)', ink: '#FFFFFF' } as const;
