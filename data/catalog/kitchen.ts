/** Kitchen units, worktops and sinks. */
import type { PieceDefinition, SizePreset } from '@/types/catalog';

import { AISLE, allRound, inFront, piece } from './define';

/** The metric widths that kitchen units come in. */
const modules = (depth: number): SizePreset[] =>
  [300, 400, 500, 600, 800, 1000].map((width) => ({ name: `${width} unit`, width, depth }));

export const KITCHEN: readonly PieceDefinition[] = [
  piece(
    'kitchen-run',
    'Straight kitchen',
    [3000, 600, 900],
    { family: 'kitchen', form: 'straight' },
    {
      also: 'counter, worktop, galley, kitchenette',
      clearance: AISLE,
    },
  ),
  piece(
    'l-kitchen',
    'L-shaped kitchen',
    [3000, 2400, 900],
    { family: 'kitchen', form: 'l' },
    {
      also: 'corner counter, worktop, countertop',
    },
  ),
  piece(
    'u-kitchen',
    'U-shaped kitchen',
    [3000, 2400, 900],
    { family: 'kitchen', form: 'u' },
    {
      also: 'horseshoe counter, worktop, countertop',
    },
  ),
  piece(
    'base-unit',
    'Base unit',
    [600, 600, 900],
    { family: 'cabinet', front: 'doors', bay: 500 },
    {
      top: 'worktop',
      also: 'kitchen cabinet, cupboard, counter, worktop',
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
      also: 'kitchen drawers, base cabinet, counter',
      clearance: AISLE,
      presets: modules(600),
    },
  ),
  piece(
    'corner-base-unit',
    'Corner base unit',
    [900, 900, 900],
    { family: 'cornerCabinet', kind: 'base' },
    {
      top: 'worktop',
      also: 'lazy Susan, carousel, corner cabinet',
    },
  ),
  piece(
    'wall-unit',
    'Wall unit',
    [800, 320, 720],
    { family: 'wallUnit' },
    {
      also: 'upper cabinet, wall cupboard',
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
      also: 'pantry, larder, broom cupboard',
      clearance: AISLE,
      presets: modules(600),
    },
  ),
  piece(
    'kitchen-island',
    'Kitchen island',
    [2000, 1000, 900],
    { family: 'island', sink: true },
    {
      also: 'island with sink, counter',
      clearance: allRound(1067),
    },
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
      also: 'prep table, kitchen cart, chopping block',
    },
  ),
  piece(
    'kitchen-sink',
    'Kitchen sink',
    [600, 600, 900],
    { family: 'sink', bowls: 1 },
    {
      also: 'single bowl, sink unit',
      clearance: AISLE,
    },
  ),
  piece(
    'double-sink',
    'Double sink',
    [900, 600, 900],
    { family: 'sink', bowls: 2 },
    {
      also: 'two bowl kitchen sink',
      clearance: AISLE,
    },
  ),
  piece(
    'drainer-sink',
    'Sink with drainer',
    [1000, 600, 900],
    { family: 'sink', bowls: 1, drainer: true },
    {
      also: 'draining board, kitchen sink',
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
      also: 'trash can, garbage, rubbish, waste',
    },
  ),
];
