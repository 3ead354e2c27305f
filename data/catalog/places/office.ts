/** Desks, office chairs and meeting tables. */
import { allRound, inFront, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

const DESKS = sizes({
  Compact: [1400, 600],
  Standard: [1600, 750],
  Large: [1800, 800],
  'US 48 inch': [1219, 610],
  'US 60 inch': [1524, 762],
  'US 72 inch': [1829, 914],
});

export const OFFICE: readonly PieceDefinition[] = [
  piece(
    'desk',
    'Desk',
    [1400, 600, 740],
    { family: 'desk', kit: 'laptop' },
    {
      also: 'writing table, study, home office, office desk, writing desk, computer desk, study desk, executive desk, home office desk, office table, work desk, pedestal desk',
      usSize: 'US 60 inch',
      clearance: inFront(914),
      presets: DESKS,
    },
  ),
  piece(
    'standing-desk',
    'Standing desk',
    [1600, 750, 1100],
    { family: 'desk', kit: 'twoMonitors' },
    {
      also: 'sit-stand desk, gaming desk, computer table, height adjustable desk, electric desk, adjustable desk',
      clearance: inFront(914),
      presets: DESKS,
    },
  ),
  piece(
    'workstation',
    'Desk with chair',
    [1600, 750, 740],
    { family: 'desk', kit: 'monitor', chair: true },
    {
      also: 'workstation, desk and chair',
      clearance: inFront(914),
      presets: DESKS,
    },
  ),
  piece(
    'corner-desk',
    'Corner desk',
    [1800, 1600, 740],
    { family: 'cornerDesk', kind: 'home' },
    {
      also: 'L-shaped desk, desk with return, L desk, radial desk, corner workstation',
    },
  ),
  piece(
    'bureau',
    'Writing bureau',
    [850, 450, 1100],
    { family: 'cabinet', front: 'drawers', bay: 900, holds: 'books' },
    { also: 'secretary desk, roll-top desk, bureau desk, escritoire', clearance: inFront(914) },
  ),
  piece(
    'drafting-table',
    'Drafting table',
    [1200, 800, 900],
    { family: 'draftingTable' },
    { also: 'drawing board, drawing table, art desk, craft desk, sewing table', clearance: inFront(914) },
  ),
  piece(
    'cubicle',
    'Cubicle',
    [1800, 1800, 1350],
    { family: 'cornerDesk', kind: 'cubicle' },
    {
      also: 'partitioned workstation',
    },
  ),
  piece(
    'bench-desks',
    'Bench desks',
    [2800, 1500, 740],
    { family: 'benchDesks' },
    {
      also: 'desk pod, hot desks, open plan, bench desk, desk cluster, desk bank',
      clearance: only({ front: 914, back: 914 }),
      presets: sizes({ '2 seats': [1400, 1500], '4 seats': [2800, 1500], '6 seats': [4200, 1500] }),
    },
  ),
  piece(
    'reception-desk',
    'Reception desk',
    [2400, 1700, 1100],
    { family: 'cornerDesk', kind: 'reception' },
    {
      also: 'front desk, welcome counter, reception counter',
      clearance: only({ back: 1219 }),
    },
  ),
  piece(
    'office-chair',
    'Office chair',
    [680, 680, 1100],
    { family: 'officeChair' },
    {
      also: 'desk chair, swivel chair, task chair, computer chair, ergonomic chair, executive chair, mesh chair, operator chair',
    },
  ),
  piece('gaming-chair', 'Gaming chair', [700, 700, 1300], { family: 'gamingChair' }, { also: 'racing chair' }),
  piece(
    'visitor-chair',
    'Visitor chair',
    [540, 560, 820],
    { family: 'chair', style: 'cantilever' },
    {
      also: 'guest chair, meeting chair, waiting room, conference chair, cantilever chair, reception chair',
    },
  ),
  piece(
    'beam-seats',
    'Beam seating',
    [1800, 600, 800],
    { family: 'beamSeats' },
    { also: 'waiting room bench, waiting room seating, linked chairs, reception seating', clearance: inFront(914) },
  ),
  piece(
    'conference-table',
    'Conference table',
    [3600, 1300, 740],
    { family: 'table', chair: 'task', top: 'cables', sides: 'all', form: 'boat' },
    {
      also: 'boardroom table, meeting table',
      clearance: allRound(1118),
      presets: sizes({ '8 seats': [2400, 1200], '10 seats': [3600, 1300], '14 seats': [4800, 1350] }),
    },
  ),
  piece(
    'meeting-table',
    'Round meeting table',
    [1200, 740],
    { family: 'roundTable', chair: 'cantilever', top: 'cables', pitch: 750 },
    {
      also: 'huddle table',
      clearance: allRound(914),
    },
  ),
  piece(
    'u-meeting-table',
    'U-shaped meeting table',
    [4200, 3500, 740],
    { family: 'uTable' },
    {
      also: 'horseshoe, seminar tables',
      clearance: allRound(1118),
    },
  ),
  piece(
    'classroom-desk',
    'Classroom desk',
    [1300, 550, 740],
    { family: 'table', chair: 'side', top: 'paper', sides: 'front' },
    {
      also: 'school desk, training table',
      clearance: inFront(813),
    },
  ),
];
