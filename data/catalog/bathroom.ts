/** Toilets, basins, baths and showers. */
import type { Clearance, PieceDefinition } from '@/types/catalog';

import { inFront, piece, sizes } from './define';

const TOILET: Clearance = { front: 533, back: 0, left: 180, right: 180 };

export const BATHROOM: readonly PieceDefinition[] = [
  piece(
    'toilet',
    'Toilet',
    [400, 700, 780],
    { family: 'toilet', kind: 'cistern' },
    {
      also: 'WC, loo, lavatory, commode, water closet',
      clearance: TOILET,
    },
  ),
  piece(
    'wall-hung-toilet',
    'Wall-hung toilet',
    [380, 560, 420],
    { family: 'toilet', kind: 'hung' },
    {
      also: 'WC, loo, back to wall',
      clearance: TOILET,
    },
  ),
  piece('bidet', 'Bidet', [370, 550, 400], { family: 'toilet', kind: 'bidet' }, { also: 'washlet', clearance: TOILET }),
  piece(
    'urinal',
    'Urinal',
    [380, 350, 600],
    { family: 'toilet', kind: 'urinal' },
    {
      also: 'gents',
      clearance: TOILET,
    },
  ),
  piece(
    'pedestal-basin',
    'Pedestal basin',
    [560, 470, 850],
    { family: 'basin', kind: 'pedestal' },
    {
      also: 'bathroom sink, washbasin',
      clearance: inFront(762),
    },
  ),
  piece(
    'wall-basin',
    'Wall basin',
    [500, 360, 850],
    { family: 'basin', kind: 'hung' },
    {
      also: 'cloakroom sink, hand basin, washbasin',
      clearance: inFront(762),
    },
  ),
  piece(
    'corner-basin',
    'Corner basin',
    [420, 420, 850],
    { family: 'basin', kind: 'corner' },
    {
      also: 'corner sink, washbasin',
    },
  ),
  piece(
    'vanity-unit',
    'Vanity unit',
    [800, 480, 850],
    { family: 'vanity', bowl: 'inset' },
    {
      also: 'bathroom sink, basin cabinet',
      clearance: inFront(762),
      presets: sizes({ Compact: [600, 460], 'US 36 inch': [914, 533], Double: [1219, 533] }),
    },
  ),
  piece(
    'double-vanity',
    'Double vanity',
    [1400, 500, 850],
    { family: 'vanity', bowl: 'vessel' },
    {
      also: 'twin basins, vessel sinks, countertop basin',
      clearance: inFront(762),
    },
  ),
  piece(
    'bath',
    'Bath',
    [1700, 700, 560],
    { family: 'bath', kind: 'inset' },
    {
      also: 'bathtub, tub',
      clearance: inFront(762),
      presets: sizes({ Short: [1500, 700], Standard: [1700, 700], Large: [1800, 800], US: [1524, 762] }),
    },
  ),
  piece(
    'freestanding-bath',
    'Freestanding bath',
    [1700, 800, 600],
    { family: 'bath', kind: 'freestanding' },
    {
      also: 'bathtub, roll top, clawfoot, soaking tub',
      clearance: inFront(762),
    },
  ),
  piece(
    'shower-bath',
    'Bath with shower',
    [1700, 750, 2000],
    { family: 'bath', kind: 'shower' },
    {
      also: 'tub shower combo, bath screen',
      clearance: inFront(762),
    },
  ),
  piece(
    'corner-bath',
    'Corner bath',
    [1400, 1400, 600],
    { family: 'bath', kind: 'corner' },
    {
      also: 'corner tub, whirlpool, spa bath',
    },
  ),
  piece(
    'shower',
    'Shower',
    [900, 900, 2000],
    { family: 'shower', kind: 'tray' },
    {
      also: 'shower tray, cubicle, stall, enclosure',
      clearance: inFront(762),
      presets: sizes({ Small: [800, 800], Standard: [900, 900], Large: [1200, 1000] }),
    },
  ),
  piece(
    'quadrant-shower',
    'Quadrant shower',
    [900, 900, 2000],
    { family: 'shower', kind: 'quadrant' },
    {
      also: 'corner shower, curved enclosure',
    },
  ),
  piece(
    'walk-in-shower',
    'Walk-in shower',
    [1500, 900, 2000],
    { family: 'shower', kind: 'walkIn' },
    {
      also: 'wet room, rain shower',
      clearance: inFront(762),
    },
  ),
  piece(
    'towel-rail',
    'Towel rail',
    [600, 120, 1100],
    { family: 'towelRail' },
    {
      also: 'towel warmer, towel bar, towel radiator',
      hangsAt: 600,
    },
  ),
  piece(
    'linen-cabinet',
    'Linen cabinet',
    [500, 380, 1800],
    { family: 'cabinet', front: 'doors', bay: 450, holds: 'linen' },
    {
      also: 'bathroom cabinet, airing cupboard, towel storage',
      clearance: inFront(610),
    },
  ),
  piece(
    'sauna',
    'Sauna',
    [2000, 1800, 2050],
    { family: 'sauna' },
    {
      also: 'steam room, spa',
      clearance: inFront(914),
    },
  ),
];
