/** The way in, in words. */
import type { ShowLength } from '@/core/furniture/fit/faults';
import type { Fit } from '@/core/furniture/fit/verdict';
import { ceilingOf, heightsOf } from '@/core/plan/heights';
import { lengthLabel } from '@/core/units/format';
import { DEFINITIONS } from '@/data/catalog';
import type { Floor, FurnitureItem } from '@/types/plan';
import type { Units } from '@/types/settings';

import { tippingHeight } from './carrying';
import { carriedSize, type DoorPass, type Snag, type Trial } from './trial';
import type { WayIn } from './wayIn';

export const NOT_KNOWN = 'Not known: stairs, and legs that come off';

/** Less than this to spare is lost to a blanket or a knuckle. */
const SCRAPE_MM = 10;

/** These are rarely carried as they stand, so being too large whole is only a warning. */
const COME_APART = [
  'bed',
  'loftBed',
  'sofaBed',
  'sectional',
  'cornerCabinet',
  'cornerDesk',
  'benchDesks',
  'uTable',
  'shower',
];

const comesApart = ({ catalogKey, packed }: FurnitureItem): boolean =>
  !packed && COME_APART.includes(DEFINITIONS.get(catalogKey)?.recipe.family ?? '');

export function wayInTone(piece: FurnitureItem, way: WayIn): Fit['tone'] {
  if (!('tightest' in way)) return 'warning';
  if (way.tightest.spare < 0) return comesApart(piece) ? 'warning' : 'danger';
  return way.snag || way.tightest.spare < SCRAPE_MM ? 'warning' : 'good';
}

function doorName(floor: Floor, { crossing: { opening, into }, isByHeight }: DoorPass, show: ShowLength): string {
  const size = isByHeight ? `${show(heightsOf(floor, opening).head)} high` : show(opening.width);
  return `the ${size} ${opening.kind === 'door' ? 'door' : 'opening'} into ${into.room.name}`;
}

function snagText(floor: Floor, piece: FurnitureItem, { kind, room, mm }: Snag, show: ShowLength): string {
  const ceiling = `the ${show(ceilingOf(floor))} ceiling`;
  const { width, depth, height } = carriedSize(piece);
  if (kind === 'neck') return `${room.name} narrows to ${show(mm)}`;
  if (kind === 'raising')
    return `can’t be stood up under ${ceiling}: that takes ${show(tippingHeight(height, width, depth))}`;
  const [thin, thick, long] = [width, depth, height].sort((a, b) => a - b);
  const needed = tippingHeight(long, thin, thick);
  const onEnd =
    needed > ceilingOf(floor) ? `or stood on end under ${ceiling}: that takes ${show(needed)}` : 'even on end';
  const where = kind === 'bend' ? `round the ${show(mm)} corner` : `in the ${show(mm)} at the door`;
  return `can’t be turned ${where} in ${room.name}, ${onEnd}`;
}

function trialText(floor: Floor, piece: FurnitureItem, { tightest, snag, upendedIn }: Trial, show: ShowLength): string {
  const door = doorName(floor, tightest, show);
  const subject = piece.packed ? 'packed, it' : 'it';
  if (tightest.spare < 0) {
    const why = `${subject} is ${show(-tightest.spare)} too large for ${door}`;
    return comesApart(piece)
      ? `Won’t get in whole: ${why}. Give its packed size below`
      : `Won’t get in: ${why}, whichever way up`;
  }
  const passes = `${subject} passes ${door} ${tightest.carry.pose} with ${tightest.spare ? show(tightest.spare) : 'nothing'} to spare`;
  if (snag) return `May not get in: ${passes}, but ${snagText(floor, piece, snag, show)}`;
  return `Gets in: ${passes}${upendedIn ? `, and is stood on end to turn in ${upendedIn.name}` : ''}`;
}

export function wayInText(floor: Floor, piece: FurnitureItem, way: WayIn, units: Units): string {
  if (way.kind === 'noOutsideDoor') return 'This floor has no outside door. Add one to see whether it gets in';
  if (way.kind === 'noDoorways') return `No doorways lead from outside to ${way.room.name}`;
  const text = trialText(floor, piece, way, (mm) => lengthLabel(mm, units));
  return way.kind === 'fromStairs' ? `No outside door, so this is from the stairs. ${text}` : text;
}
