/** Lamps, lights, fans and heaters. */
import { piece } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const LIGHTING: readonly PieceDefinition[] = [
  piece(
    'floor-lamp',
    'Floor lamp',
    [450, 1600],
    { family: 'lamp', kind: 'floor' },
    { also: 'standard lamp, light, lamp, standing lamp, torchiere', soldBy: 'height' },
  ),
  piece(
    'tripod-lamp',
    'Tripod lamp',
    [600, 1500],
    { family: 'tripodLamp' },
    { also: 'tripod floor lamp', soldBy: 'height' },
  ),
  piece(
    'arc-lamp',
    'Arc lamp',
    [1500, 400, 2100],
    { family: 'arcLamp' },
    {
      also: 'arched floor light, arc floor lamp',
      openBelow: { thickness: 300, legs: 'left' },
    },
  ),
  piece(
    'table-lamp',
    'Table lamp',
    [300, 480],
    { family: 'lamp', kind: 'table' },
    {
      also: 'bedside light, bedside lamp',
      soldBy: 'height',
      mount: 'top',
    },
  ),
  piece(
    'desk-lamp',
    'Desk lamp',
    [450, 180, 480],
    { family: 'deskLamp' },
    {
      also: 'task light, reading light',
      mount: 'top',
    },
  ),
  piece(
    'pendant-light',
    'Pendant light',
    [450, 350],
    { family: 'lamp', kind: 'pendant' },
    {
      also: 'hanging lamp, pendant, lampshade, island light',
      mount: 'ceiling',
    },
  ),
  piece(
    'flush-light',
    'Ceiling light',
    [350, 100],
    { family: 'flushLight' },
    { also: 'flush mount light, ceiling lamp, dome light, light fixture', mount: 'ceiling' },
  ),
  piece(
    'chandelier',
    'Chandelier',
    [750, 650],
    { family: 'lamp', kind: 'chandelier' },
    {
      also: 'candelabra',
      mount: 'ceiling',
    },
  ),
  piece(
    'downlight',
    'Downlight',
    [120, 80],
    { family: 'lamp', kind: 'downlight' },
    {
      also: 'recessed light, spotlight, can light',
      mount: 'ceiling',
    },
  ),
  piece(
    'track-lights',
    'Track lights',
    [1500, 200, 160],
    { family: 'trackLights' },
    {
      also: 'spotlights, light rail',
      mount: 'ceiling',
    },
  ),
  piece(
    'wall-light',
    'Wall light',
    [260, 150, 250],
    { family: 'sconce' },
    {
      also: 'sconce, uplighter, wall sconce',
      hangsAt: 1700,
    },
  ),
  piece('ceiling-fan', 'Ceiling fan', [1320, 350], { family: 'ceilingFan' }, { also: 'fan light', mount: 'ceiling' }),
  piece(
    'pedestal-fan',
    'Standing fan',
    [450, 1250],
    { family: 'pedestalFan' },
    { also: 'fan, pedestal fan, floor fan, tower fan' },
  ),
  piece(
    'air-purifier',
    'Air purifier',
    [350, 250, 600],
    { family: 'airPurifier' },
    { also: 'dehumidifier, humidifier, portable air conditioner' },
  ),
  piece(
    'portable-heater',
    'Portable heater',
    [450, 250, 650],
    { family: 'portableHeater' },
    { also: 'heater, space heater, oil-filled radiator, electric heater' },
  ),
];
