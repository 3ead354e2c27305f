/** Kitchen units, worktops and sinks. */
import { AISLE, allRound, inFront, piece } from '@/data/catalog/define';
import type { PieceDefinition, SizePreset } from '@/types/catalog';

/** The widths that kitchen units come in. */
const modules = (depth: number): SizePreset[] => [
  ...[300, 400, 500, 600, 800, 1000].map((width) => ({ name: `${width} unit`, width, depth })),
  ...[12, 18, 24, 30, 36].map((inches) => ({
    name: `US ${inches} inch`,
    width: Math.round(inches * 25.4),
    depth: depth < 400 ? 305 : 610,
  })),
];

export const KITCHEN: readonly PieceDefinition[] = [
  piece(
    'kitchen-run',
    'Straight kitchen',
    [3000, 600, 900],
    { family: 'kitchen', form: 'straight' },
    {
      also: 'galley, kitchenette, kitchen, galley kitchen, kitchen units, fitted kitchen',
      clearance: AISLE,
    },
  ),
  piece(
    'l-kitchen',
    'L-shaped kitchen',
    [3000, 2400, 900],
    { family: 'kitchen', form: 'l' },
    {
      also: 'corner counter, corner kitchen, L-shaped counter',
    },
  ),
  piece(
    'u-kitchen',
    'U-shaped kitchen',
    [3000, 2400, 900],
    { family: 'kitchen', form: 'u' },
    {
      also: 'horseshoe counter, U-shaped counter',
    },
  ),
  piece(
    'worktop',
    'Worktop',
    [1800, 600, 900],
    { family: 'worktop' },
    { also: 'countertop, counter, kitchen counter, work surface, benchtop', top: 'worktop', clearance: AISLE },
  ),
  piece(
    'base-unit',
    'Base unit',
    [600, 600, 900],
    { family: 'cabinet', front: 'doors', bay: 500 },
    {
      top: 'worktop',
      also: 'kitchen cabinet, base cabinet, kitchen unit, kitchen base unit, lower cabinet, floor unit',
      clearance: AISLE,
      presets: modules(600),
    },
  ),
  piece(
    'drawer-unit',
    'Drawer unit',
    [600, 600, 900],
    { family: 'cabinet', front: 'drawers', bay: 800 },
    {
      top: 'worktop',
      also: 'kitchen drawers, drawer base, pan drawers, drawer base unit, drawer pack',
      clearance: AISLE,
      presets: modules(600),
    },
  ),
  piece(
    'pull-out-unit',
    'Pull-out unit',
    [300, 600, 900],
    { family: 'cabinet', front: 'drawers', bay: 600, holds: 'bottles' },
    { also: 'spice pull-out, bottle pull-out, pull-out larder', top: 'worktop', clearance: AISLE },
  ),
  piece(
    'corner-base-unit',
    'Corner base unit',
    [900, 900, 900],
    { family: 'cornerCabinet', kind: 'base' },
    {
      top: 'worktop',
      also: 'lazy Susan, carousel, corner cabinet, blind corner cabinet, corner kitchen unit',
    },
  ),
  piece(
    'wall-unit',
    'Wall unit',
    [800, 320, 720],
    { family: 'wallUnit' },
    {
      also: 'upper cabinet, wall cupboard, kitchen wall unit, overhead cabinet, bridging unit',
      usSize: 'US 30 inch',
      hangsAt: 1400,
      presets: modules(320),
    },
  ),
  piece(
    'corner-wall-unit',
    'Corner wall unit',
    [620, 620, 720],
    { family: 'wallUnit', corner: true },
    {
      also: 'upper corner cabinet',
      hangsAt: 1400,
    },
  ),
  piece(
    'larder',
    'Tall unit',
    [600, 600, 2150],
    { family: 'cabinet', front: 'doors', bay: 600, holds: 'tall' },
    {
      also: 'pantry, larder, broom cupboard, pantry cabinet, larder unit, tall kitchen cabinet, tower unit, broom closet, fridge housing',
      clearance: AISLE,
      presets: modules(600),
    },
  ),
  piece(
    'bakers-rack',
    "Baker's rack",
    [900, 400, 1700],
    { family: 'cabinet', front: 'open', bay: 900, holds: 'plates' },
    { also: 'kitchen shelf, plate rack, microwave stand' },
  ),
  piece(
    'kitchen-island',
    'Kitchen island',
    [2000, 1000, 900],
    { family: 'island', fitting: 'sink' },
    {
      also: 'island with sink, counter, island, island unit, island with seating',
      clearance: allRound(1067),
    },
  ),
  piece(
    'hob-island',
    'Island with hob',
    [2200, 1000, 900],
    { family: 'island', fitting: 'hob' },
    { also: 'kitchen island with cooktop, cooking island', clearance: allRound(1067) },
  ),
  piece(
    'breakfast-bar',
    'Breakfast bar',
    [1800, 600, 1050],
    { family: 'island' },
    {
      also: 'peninsula, counter with stools',
      clearance: inFront(813),
    },
  ),
  piece(
    'butcher-block',
    "Butcher's block",
    [750, 550, 880],
    { family: 'lowTable', form: 'rectangle', holds: 'board' },
    {
      also: 'prep table, kitchen cart, chopping block, kitchen trolley, butcher block, island cart, microwave cart',
    },
  ),
  piece(
    'kitchen-sink',
    'Kitchen sink',
    [600, 600, 900],
    { family: 'sink', bowls: 1 },
    {
      also: 'single bowl, sink unit, sink, sink base, undermount sink, inset sink, tap, faucet',
      clearance: AISLE,
    },
  ),
  piece(
    'double-sink',
    'Double sink',
    [900, 600, 900],
    { family: 'sink', bowls: 2 },
    {
      also: 'two bowl kitchen sink, double bowl sink',
      clearance: AISLE,
    },
  ),
  piece(
    'drainer-sink',
    'Sink with drainer',
    [1000, 600, 900],
    { family: 'sink', bowls: 1, drainer: true },
    {
      also: 'draining board, kitchen sink, bowl and a half sink, sink and drainer',
      clearance: AISLE,
    },
  ),
  piece(
    'farmhouse-sink',
    'Farmhouse sink',
    [900, 640, 900],
    { family: 'sink', bowls: 1, style: 'apron' },
    {
      also: 'Belfast sink, butler sink, apron sink',
      clearance: AISLE,
    },
  ),
  piece(
    'pedal-bin',
    'Pedal bin',
    [340, 360, 650],
    { family: 'pedalBin' },
    {
      also: 'trash can, garbage, rubbish, waste, bin, kitchen bin, garbage can, waste bin, rubbish bin, wastebasket',
    },
  ),
  piece(
    'recycling-bins',
    'Recycling bins',
    [600, 350, 650],
    { family: 'recyclingBins' },
    { also: 'recycle bin, sorting bins, dual trash can' },
  ),
  piece(
    'dish-rack',
    'Dish rack',
    [450, 330, 150],
    { family: 'dishRack' },
    { also: 'dish drainer, dish drying rack', mount: 'top' },
  ),
];
