/** Desks, meeting tables and office equipment. */
import type { PieceDefinition } from '@/types/catalog';

import { allRound, inFront, only, piece, sizes } from './define';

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
      also: 'writing table, study, home office',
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
      also: 'sit-stand desk, gaming desk, computer table',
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
      also: 'workstation, computer desk',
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
      also: 'L-shaped desk, desk with return',
    },
  ),
  piece(
    'cubicle',
    'Cubicle',
    [1830, 1830, 1350],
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
      also: 'desk pod, hot desks, open plan',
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
      also: 'front desk, welcome counter',
      clearance: only({ back: 1219 }),
    },
  ),
  piece(
    'office-chair',
    'Office chair',
    [680, 680, 1100],
    { family: 'officeChair' },
    {
      also: 'desk chair, swivel chair, task chair',
    },
  ),
  piece(
    'visitor-chair',
    'Visitor chair',
    [540, 560, 820],
    { family: 'chair', style: 'cantilever' },
    {
      also: 'guest chair, meeting chair, waiting room',
    },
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
  piece(
    'filing-cabinet',
    'Filing cabinet',
    [470, 620, 1320],
    { family: 'cabinet', front: 'drawers', bay: 470, holds: 'folders' },
    {
      also: 'file drawers, pedestal',
      clearance: inFront(914),
    },
  ),
  piece(
    'lockers',
    'Lockers',
    [1200, 450, 1800],
    { family: 'cabinet', front: 'doors', bay: 300, holds: 'padlocks' },
    {
      also: 'changing room, staff storage',
      clearance: inFront(914),
    },
  ),
  piece(
    'printer',
    'Printer',
    [850, 620, 1150],
    { family: 'printer' },
    {
      also: 'photocopier, copier, scanner',
      clearance: inFront(914),
    },
  ),
  piece(
    'whiteboard',
    'Whiteboard',
    [1600, 560, 1900],
    { family: 'whiteboard' },
    {
      also: 'flip chart, mobile board, blackboard',
      clearance: inFront(914),
    },
  ),
  piece(
    'server-rack',
    'Server rack',
    [600, 1000, 2000],
    { family: 'serverRack' },
    {
      also: 'network cabinet, data rack',
      clearance: only({ front: 914, back: 610 }),
    },
  ),
  piece(
    'water-cooler',
    'Water cooler',
    [320, 370, 1350],
    { family: 'waterCooler' },
    {
      also: 'water dispenser',
      clearance: inFront(762),
    },
  ),
  piece(
    'phone-booth',
    'Phone booth',
    [1050, 1100, 2200],
    { family: 'phoneBooth' },
    {
      also: 'acoustic pod, call booth',
      clearance: inFront(914),
    },
  ),
];
