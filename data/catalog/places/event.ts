/** Tables, seating and staging for parties. */
import { allRound, inFront, only, piece, sizes } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

const BANQUET = allRound(1524);

export const EVENT: readonly PieceDefinition[] = [
  piece(
    'banquet-round',
    'Round banquet table',
    [1500, 760],
    { family: 'roundTable', chair: 'banquet', top: 'cloth', pitch: 570 },
    {
      also: 'banquet, banquet table, wedding table, party table, round, round folding table, round wedding table',
      clearance: BANQUET,
      presets: sizes({ '6 seats': 1200, '8 seats': 1500, '10 seats': 1830, '12 seats': 2200 }),
    },
  ),
  piece(
    'trestle-table',
    'Trestle table',
    [1800, 750, 760],
    { family: 'table', chair: 'folding', top: 'cloth', sides: 'long' },
    {
      also: 'long banquet table, folding table, rectangular banquet table, event table, pasting table, banquet table',
      clearance: only({ front: 1524, back: 1524 }),
      presets: sizes({ '4 seats': [1200, 750], '6 seats': [1800, 750], '8 seats': [2400, 750] }),
    },
  ),
  piece(
    'head-table',
    'Head table',
    [4800, 750, 760],
    { family: 'table', chair: 'banquet', top: 'flowers', sides: 'back' },
    {
      also: 'top table, wedding party, panel',
      clearance: only({ front: 1524, back: 1118 }),
    },
  ),
  piece(
    'cabaret-table',
    'Cabaret table',
    [1500, 760],
    { family: 'roundTable', chair: 'banquet', top: 'cloth', pitch: 570, sweep: 240 },
    {
      also: 'crescent round, half-moon seating',
      clearance: BANQUET,
    },
  ),
  piece(
    'sweetheart-table',
    'Sweetheart table',
    [1200, 760],
    { family: 'roundTable', chair: 'carver', top: 'flowers', pitch: 600, sweep: 130 },
    {
      also: "couple's table, bride and groom",
      clearance: allRound(1118),
    },
  ),
  piece(
    'cocktail-table',
    'Cocktail table',
    [750, 1100],
    { family: 'roundTable', chair: 'stool', top: 'flowers', pitch: 570 },
    {
      also: 'poseur table, highboy, high top, high top table, standing table, highboy table, cocktail round',
      clearance: allRound(1219),
    },
  ),
  piece(
    'buffet-table',
    'Buffet table',
    [2400, 750, 760],
    { family: 'lowTable', form: 'rectangle', holds: 'dishes' },
    {
      also: 'food station, catering, chafing dishes',
      clearance: inFront(1524),
    },
  ),
  piece(
    'serpentine-table',
    'Serpentine table',
    [2200, 1000, 760],
    { family: 'serpentine' },
    {
      also: 'curved buffet',
      clearance: inFront(1219),
    },
  ),
  piece(
    'cake-table',
    'Cake table',
    [900, 760],
    { family: 'lowTable', form: 'round', holds: 'cake' },
    {
      also: 'dessert table, wedding cake',
      clearance: allRound(914),
    },
  ),
  piece(
    'gift-table',
    'Gift table',
    [1200, 750, 760],
    { family: 'lowTable', form: 'rectangle', holds: 'boxes' },
    { also: 'present table, registration table, guest book table' },
  ),
  piece(
    'banquet-chair',
    'Banquet chair',
    [440, 500, 920],
    { family: 'chair', style: 'banquet' },
    {
      also: 'stacking chair, Chiavari, seat',
    },
  ),
  piece(
    'folding-chair',
    'Folding chair',
    [440, 460, 800],
    { family: 'chair', style: 'folding' },
    {
      also: 'event chair, seat',
    },
  ),
  piece(
    'chair-row',
    'Row of chairs',
    [3000, 480, 800],
    { family: 'chairRow' },
    {
      also: 'theatre seating, theater, ceremony, audience, theatre seats, ceremony chairs, pew',
      clearance: inFront(457),
      presets: sizes({ '4 seats': [2100, 480], '6 seats': [3000, 480], '10 seats': [5000, 480] }),
    },
  ),
  piece(
    'dance-floor',
    'Dance floor',
    [4500, 4500, 30],
    { family: 'danceFloor' },
    {
      also: 'parquet, disco',
      top: 'keptClear',
      presets: sizes({ Small: [3600, 3600], Medium: [4500, 4500], Large: [5400, 5400] }),
    },
  ),
  piece(
    'stage',
    'Stage',
    [4000, 3500, 600],
    { family: 'stage' },
    {
      also: 'riser, platform, bandstand',
      clearance: inFront(1524),
    },
  ),
  piece(
    'dj-booth',
    'DJ booth',
    [1600, 700, 950],
    { family: 'djBooth' },
    {
      also: 'decks, turntables, mixer',
      clearance: inFront(914),
    },
  ),
  piece(
    'mobile-bar',
    'Bar',
    [2400, 750, 1100],
    { family: 'bar' },
    {
      also: 'drinks counter, cocktail bar, home bar, portable bar, bar counter',
      clearance: only({ front: 1524, back: 914 }),
    },
  ),
  piece(
    'lectern',
    'Lectern',
    [600, 480, 1180],
    { family: 'lectern' },
    {
      also: 'podium, pulpit, speaker stand',
      clearance: inFront(914),
    },
  ),
  piece('mic-stand', 'Microphone stand', [600, 1600], { family: 'micStand' }, { also: 'mic stand, mic' }),
  piece('easel', 'Easel', [650, 650, 1650], { family: 'easel' }, { also: 'art easel, table plan stand, sign stand' }),
  piece(
    'projector',
    'Projector and screen',
    [2400, 3000, 2000],
    { family: 'projection' },
    {
      also: 'projection screen, home cinema, beamer, projector screen, projector',
      openBelow: { thickness: 200, legs: 'back' },
    },
  ),
  piece(
    'flower-arch',
    'Flower arch',
    [2200, 550, 2300],
    { family: 'flowerArch' },
    {
      also: 'wedding arch, arbour, backdrop',
    },
  ),
  piece(
    'photo-booth',
    'Photo booth',
    [2400, 2400, 2300],
    { family: 'photoBooth' },
    { also: 'selfie station, photo backdrop' },
  ),
  piece(
    'rope-barrier',
    'Rope barrier',
    [3000, 340, 950],
    { family: 'ropeBarrier' },
    {
      also: 'stanchions, queue posts',
    },
  ),
  piece(
    'marquee',
    'Marquee',
    [9000, 6000, 3200],
    { family: 'roof', kind: 'marquee' },
    {
      also: 'party tent, canopy, tent, wedding tent, frame tent, event tent',
      openBelow: { thickness: 1000, legs: 'corners' },
      presets: sizes({ Small: [6000, 4000], Medium: [9000, 6000], Large: [12000, 6000] }),
    },
  ),
  piece(
    'portable-toilet',
    'Portable toilet',
    [1100, 1200, 2300],
    { family: 'portableToilet' },
    { also: 'portaloo, porta potty, event toilet', clearance: inFront(914) },
  ),
];
