/** Gaps for pieces that need no free space when alone, or more than that when set out in rows. */

type RowGaps = readonly [between: number, betweenRows: number];

/** Enough to pass along a row of seats, or between the backs of two chairs. */
export const LEGROOM = 457;

const SEATS: RowGaps = [60, LEGROOM];
const LOUNGING: RowGaps = [457, 610];
const BEDS: RowGaps = [610, 914];
const DESKS: RowGaps = [0, 914];
const PARKING: RowGaps = [610, 1000];
const COLUMNS: RowGaps = [3000, 3000];

export const ROW_GAPS: ReadonlyMap<string, RowGaps> = new Map(
  Object.entries<RowGaps>({
    'banquet-chair': SEATS,
    'folding-chair': SEATS,
    'visitor-chair': SEATS,
    'dining-chair': SEATS,
    'carver-chair': SEATS,
    'office-chair': SEATS,
    'kids-chair': SEATS,
    'bar-stool': [200, LEGROOM],
    'bar-chair': [200, LEGROOM],
    'gaming-chair': SEATS,
    'garden-chair': LOUNGING,
    'camp-bed': BEDS,
    'chair-row': [914, LEGROOM],
    'bean-bag': LOUNGING,
    'chaise-longue': LOUNGING,
    'sun-lounger': LOUNGING,
    'yoga-mat': LOUNGING,
    'single-bed': BEDS,
    'bunk-bed': BEDS,
    'toddler-bed': BEDS,
    crib: BEDS,
    bassinet: BEDS,
    mattress: BEDS,
    'corner-desk': DESKS,
    cubicle: DESKS,
    'small-car': PARKING,
    car: PARKING,
    suv: PARKING,
    pickup: PARKING,
    van: PARKING,
    motorcycle: PARKING,
    bicycle: [150, 1500],
    'square-column': COLUMNS,
    'round-column': COLUMNS,
    'steel-column': COLUMNS,
  }),
);
