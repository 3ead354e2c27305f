/** Office storage and machines, and the fittings of shops and salons. */
import { allRound, inFront, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const WORKPLACE: readonly PieceDefinition[] = [
  piece(
    'filing-cabinet',
    'Filing cabinet',
    [470, 620, 1320],
    { family: 'cabinet', front: 'drawers', bay: 470, holds: 'folders' },
    {
      also: 'file drawers, file cabinet, desk pedestal, mobile pedestal, under-desk drawers, office drawers',
      presets: sizes({ '2 drawers': [470, 620, 710], '3 drawers': [470, 620, 1020], '4 drawers': [470, 620, 1320] }),
      clearance: inFront(914),
    },
  ),
  piece(
    'tambour-cupboard',
    'Tambour cupboard',
    [1000, 470, 1100],
    { family: 'cabinet', front: 'sliding', bay: 500, holds: 'folders' },
    { also: 'office cupboard, office storage, lateral file, office credenza', clearance: inFront(914) },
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
    'office-screen',
    'Office screen',
    [1600, 400, 1600],
    { family: 'officeScreen' },
    { also: 'office partition, desk divider, acoustic screen, cubicle wall, privacy panel' },
  ),
  piece(
    'printer',
    'Printer',
    [850, 620, 1150],
    { family: 'printer' },
    {
      also: 'photocopier, copier, scanner, office printer, copy machine',
      clearance: inFront(914),
    },
  ),
  piece(
    'desktop-printer',
    'Desktop printer',
    [450, 420, 250],
    { family: 'desktopPrinter' },
    { also: 'inkjet printer, laser printer, home printer', mount: 'top' },
  ),
  piece(
    'monitor',
    'Monitor',
    [620, 200, 450],
    { family: 'standingScreen', stand: 'base' },
    { also: 'computer monitor, computer screen, display', mount: 'top', soldBy: 'diagonal' },
  ),
  piece(
    'computer-tower',
    'Computer tower',
    [220, 450, 450],
    { family: 'computerTower' },
    { also: 'PC, desktop computer, gaming PC' },
  ),
  piece('shredder', 'Shredder', [380, 280, 600], { family: 'shredder' }, { also: 'paper shredder' }),
  piece(
    'whiteboard',
    'Whiteboard',
    [1600, 560, 1900],
    { family: 'whiteboard' },
    {
      also: 'flip chart, mobile board, blackboard, dry erase board, notice board, chalkboard',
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
    'vending-machine',
    'Vending machine',
    [900, 800, 1830],
    { family: 'vendingMachine' },
    { also: 'snack machine, drinks machine', clearance: inFront(914) },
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
  piece(
    'checkout',
    'Shop counter',
    [1500, 650, 950],
    { family: 'checkout' },
    { also: 'checkout, cash desk, till, cash register, retail counter', clearance: inFront(914) },
  ),
  piece(
    'shop-shelving',
    'Shop shelving',
    [2000, 900, 1500],
    { family: 'shopShelving' },
    { also: 'gondola, retail display, store fixture', clearance: only({ front: 914, back: 914 }) },
  ),
  piece(
    'massage-table',
    'Massage table',
    [700, 2100, 750],
    { family: 'massageTable' },
    { also: 'treatment couch, examination table, beauty bed', clearance: allRound(610) },
  ),
  piece(
    'salon-chair',
    'Salon chair',
    [660, 950, 1000],
    { family: 'salonChair' },
    { also: 'barber chair, styling chair', clearance: allRound(610) },
  ),
];
