/** Toilets, basins, baths and showers. */
import { inFront, piece, sizes } from '@/data/catalog/define';
import type { Clearance, PieceDefinition } from '@/types/catalog';

const TOILET: Clearance = { front: 533, back: 0, left: 180, right: 180 };

export const BATHROOM: readonly PieceDefinition[] = [
  piece(
    'toilet',
    'Toilet',
    [400, 700, 780],
    { family: 'toilet', kind: 'cistern' },
    {
      also: 'WC, loo, lavatory, commode, water closet, close-coupled toilet, two-piece toilet, one-piece toilet',
      clearance: TOILET,
    },
  ),
  piece(
    'wall-hung-toilet',
    'Wall-hung toilet',
    [380, 560, 420],
    { family: 'toilet', kind: 'hung' },
    {
      also: 'WC, loo, back to wall, wall-mounted toilet, back to wall toilet, floating toilet',
      clearance: TOILET,
    },
  ),
  piece(
    'toilet-and-basin',
    'Toilet and basin unit',
    [1100, 800, 850],
    { family: 'toiletAndBasin' },
    { also: 'combination vanity, toilet and sink combo, cloakroom suite', clearance: inFront(533) },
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
      also: 'bathroom sink, washbasin, basin, pedestal sink, bathroom basin',
      clearance: inFront(762),
    },
  ),
  piece(
    'wall-basin',
    'Wall basin',
    [500, 360, 850],
    { family: 'basin', kind: 'hung' },
    {
      also: 'cloakroom sink, hand basin, washbasin, wall-hung basin, wall-mounted sink, cloakroom basin',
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
      also: 'bathroom sink, basin cabinet, vanity, bathroom vanity, sink vanity, washstand, vanity cabinet, under-sink cabinet, basin unit, sink cabinet',
      usSize: 'US 30 inch',
      clearance: inFront(762),
      presets: sizes({
        Compact: [600, 460],
        Standard: [800, 480],
        'US 24 inch': [610, 533],
        'US 30 inch': [762, 533],
        'US 36 inch': [914, 533],
        Double: [1200, 530],
      }),
    },
  ),
  piece(
    'double-vanity',
    'Double vanity',
    [1400, 500, 850],
    { family: 'vanity', bowl: 'vessel' },
    {
      also: 'twin basins, vessel sinks, countertop basin, double sink vanity, double basin unit, his and hers sinks',
      clearance: inFront(762),
    },
  ),
  piece(
    'bath',
    'Bath',
    [1700, 700, 560],
    { family: 'bath', kind: 'inset' },
    {
      also: 'bathtub, tub, straight bath, alcove tub, drop-in tub, single-ended bath, double-ended bath, bathroom suite',
      usSize: 'US',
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
      also: 'bathtub, roll top, clawfoot, soaking tub, roll top bath, slipper bath, clawfoot tub',
      clearance: inFront(762),
    },
  ),
  piece(
    'shower-bath',
    'Bath with shower',
    [1700, 750, 2000],
    { family: 'bath', kind: 'shower' },
    {
      also: 'tub shower combo, bath screen, shower bath, shower over bath',
      clearance: inFront(762),
    },
  ),
  piece(
    'l-shaped-bath',
    'L-shaped shower bath',
    [1700, 850, 2000],
    { family: 'lShapedBath' },
    { also: 'L-shaped bath, P-shaped bath', clearance: inFront(610) },
  ),
  piece(
    'corner-bath',
    'Corner bath',
    [1400, 1400, 600],
    { family: 'bath', kind: 'corner' },
    {
      also: 'corner tub, whirlpool, spa bath, whirlpool bath, jetted tub',
    },
  ),
  piece(
    'shower',
    'Shower',
    [900, 900, 2000],
    { family: 'shower', kind: 'tray' },
    {
      also: 'shower tray, cubicle, stall, enclosure, shower enclosure, shower cubicle, shower stall, shower pan, shower base, shower cabin',
      clearance: inFront(762),
      presets: sizes({
        Small: [800, 800],
        Standard: [900, 900],
        Long: [1200, 800],
        Large: [1200, 1000],
        'US 60 inch': [1524, 813],
      }),
    },
  ),
  piece(
    'quadrant-shower',
    'Quadrant shower',
    [900, 900, 2000],
    { family: 'shower', kind: 'quadrant' },
    {
      also: 'corner shower, curved enclosure, quadrant enclosure, offset quadrant',
    },
  ),
  piece(
    'pentagon-shower',
    'Pentagon shower',
    [900, 900, 2000],
    { family: 'pentagonShower' },
    { also: 'neo-angle shower, five-sided enclosure' },
  ),
  piece(
    'walk-in-shower',
    'Walk-in shower',
    [1500, 900, 2000],
    { family: 'shower', kind: 'walkIn' },
    {
      also: 'wet room, rain shower, shower screen, walk-in enclosure',
      clearance: inFront(762),
    },
  ),
  piece(
    'towel-rail',
    'Towel rail',
    [600, 120, 1100],
    { family: 'towelRail' },
    {
      also: 'towel warmer, towel bar, towel radiator, heated towel rail, towel rack, ladder radiator',
      hangsAt: 600,
    },
  ),
  piece(
    'linen-cabinet',
    'Linen cabinet',
    [500, 380, 1800],
    { family: 'cabinet', front: 'doors', bay: 450, holds: 'linen' },
    {
      also: 'bathroom cabinet, airing cupboard, towel storage, linen closet, linen tower, tall bathroom cabinet, bathroom storage, linen press, laundry cabinet, over-toilet storage',
      clearance: inFront(610),
    },
  ),
  piece(
    'mirror-cabinet',
    'Mirror cabinet',
    [600, 150, 700],
    { family: 'wallMirror', cabinet: true },
    { also: 'medicine cabinet, bathroom wall cabinet, shaving cabinet', hangsAt: 1200 },
  ),
  piece(
    'bath-mat',
    'Bath mat',
    [800, 500, 10],
    { family: 'mat', pile: 'tufted' },
    { also: 'bathroom rug, bath rug, shower mat', top: 'covering' },
  ),
  piece(
    'roll-holder',
    'Toilet roll holder',
    [160, 130, 120],
    { family: 'rollHolder' },
    { also: 'toilet paper holder', hangsAt: 650 },
  ),
  piece('scales', 'Bathroom scales', [300, 300, 30], { family: 'scales' }, { also: 'weighing scale' }),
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
