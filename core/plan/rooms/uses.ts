/** The kinds of area, and the common room names that imply a kind and a colour. */
import { ROOM_HUE } from '@/config/plan.config';
import type { Room, RoomUse } from '@/types/plan';

/** In the order in which they are listed. */
export const ROOM_USES = ['living', 'outdoor', 'garage', 'unfinished', 'openToBelow'] as const satisfies RoomUse[];

export const USE_NAMES: Record<RoomUse, string> = {
  living: 'Living',
  outdoor: 'Outdoor',
  garage: 'Garage',
  unfinished: 'Unfinished',
  openToBelow: 'Open to below',
};

const USE_HUES: Record<RoomUse, number> = {
  living: ROOM_HUE,
  outdoor: 128,
  garage: 16,
  unfinished: 56,
  openToBelow: 220,
};
const HUE = { day: 36, sleep: 262, water: 186, work: 232 };

type Preset = Pick<Room, 'use' | 'hue'>;

const living = (hue: number): Preset => ({ use: 'living', hue });
const plain = (use: RoomUse): Preset => ({ use, hue: USE_HUES[use] });

const OFFERED: Record<string, Preset> = {
  'Living room': living(HUE.day),
  Kitchen: living(HUE.day),
  Bedroom: living(HUE.sleep),
  Bathroom: living(HUE.water),
  Hall: plain('living'),
  Study: living(HUE.work),
  Balcony: plain('outdoor'),
  Porch: plain('outdoor'),
  Garage: plain('garage'),
  'Open to below': plain('openToBelow'),
  WC: living(HUE.water),
  'Dining room': living(HUE.day),
  Office: living(HUE.work),
  Storage: plain('living'),
};

/** The names that are one tap away. */
export const COMMON_NAMES = Object.keys(OFFERED);

const PRESETS = new Map([
  ...Object.entries(OFFERED).map(([name, preset]) => [name.toLowerCase(), preset] as const),
  ...['terrace', 'patio', 'deck', 'veranda', 'loggia', 'garden'].map((name) => [name, plain('outdoor')] as const),
  ['carport', plain('garage')],
]);

const presetOf = (name: string): Preset | undefined =>
  PRESETS.get(
    name
      .replace(/\d+\s*$/, '')
      .trim()
      .toLowerCase(),
  );

/** The change that picking a common name makes: the name, its kind of area and its colour. */
export const pickedName = (name: string): Partial<Room> => ({ name, ...presetOf(name) });

/**
 * The change that typing a name makes. "Terrace 2" takes the room out of the living area, but no typed name puts one
 * back or recolours it, since the text passes through other names on its way.
 */
export const typedName = (room: Room, name: string): Partial<Room> =>
  room.use === 'living' && presetOf(name)?.use !== 'living' ? pickedName(name) : { name };

/** The change that choosing a kind of area makes: the kind and its colour. */
export const pickedUse = ({ name }: Room, use: RoomUse): Partial<Room> =>
  presetOf(name)?.use === use ? { ...presetOf(name) } : plain(use);
