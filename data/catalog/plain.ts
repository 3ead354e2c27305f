/** Bare shapes to start a piece of one's own from. */
import { piece } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';

export const PLAIN: readonly PieceDefinition[] = [
  piece(
    'plain-rectangle',
    'Rectangle',
    [1000, 600, 750],
    { family: 'plain', form: 'rectangle' },
    {
      also: 'plain, custom, box, square',
    },
  ),
  piece('plain-round', 'Round', [800, 750], { family: 'plain', form: 'round' }, { also: 'plain, custom, circle' }),
  piece('plain-l', 'L shape', [1600, 1200, 750], { family: 'plain', form: 'l' }, { also: 'plain, custom, corner' }),
];
