/** The catalog's categories, in the order that they are offered. */
import type { CatalogSection, PieceDefinition } from '@/types/catalog';
import { allRound, inFront, piece, sizes } from './define';

export const SECTIONS: readonly CatalogSection[] = [
  { key: 'living', name: 'Living', packId: 'base', pieces: [
    piece('sofa', 'Sofa', [2134, 889, 850], { family: 'sofa', arms: 'square' }, 'couch, settee', { clearance: inFront(457), presets: sizes({ 'Two-seat': [1524, 889], 'Three-seat': [2134, 889], 'Four-seat': [2824, 889] }) }),
    piece('chaise-sofa', 'L-sofa with chaise', [2600, 1600, 850], { family: 'sectional', form: 'chaise' }, 'couch, sectional', { clearance: inFront(457) }),
  ] },
  { key: 'dining', name: 'Dining', packId: 'base', pieces: [
    piece('dining-table', 'Dining table', [1830, 910, 750], { family: 'table', chair: 'side', top: 'bare', sides: 'all' }, 'kitchen table', { clearance: allRound(813) }),
    piece('dining-chair', 'Dining chair', [450, 500, 850], { family: 'chair', style: 'side' }, 'seat'),
  ] },
  { key: 'office', name: 'Office and meeting', packId: 'base', pieces: [
    piece('desk', 'Desk', [1400, 600, 740], { family: 'desk', kit: 'laptop' }, 'writing table', { clearance: inFront(914) }),
  ] },
  { key: 'event', name: 'Party and event', packId: 'base', pieces: [
    piece('banquet-round', 'Round banquet table', [1524, 760], { family: 'roundTable', chair: 'banquet', top: 'cloth', pitch: 570 }, 'wedding table', { clearance: allRound(1524), presets: sizes({ '6 seats': 1219, '8 seats': 1524, '10 seats': 1829 }) }),
  ] },
  { key: 'plain', name: 'Plain shapes', packId: 'base', pieces: [
    piece('plain-rectangle', 'Rectangle', [1000, 600, 750], { family: 'plain', form: 'rectangle' }, 'custom'),
    piece('plain-round', 'Round', [800, 750], { family: 'plain', form: 'round' }, 'custom, circle'),
    piece('plain-l', 'L shape', [1600, 1200, 750], { family: 'plain', form: 'l' }, 'custom'),
  ] },
];

export const DEFINITIONS: ReadonlyMap<string, PieceDefinition> = new Map(
  SECTIONS.flatMap(({ pieces }) => pieces.map((definition) => [definition.key, definition] as const)),
);
