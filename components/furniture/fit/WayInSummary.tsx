/** Answers "will it get in?". A tap shows the whole route. */
import type { ReactElement } from 'react';

import { Tappable } from '@/components/interactive/Tappable';
import { useCanvas } from '@/contexts/CanvasContext';
import { pieceBox } from '@/core/furniture/footprint';
import { wayInOf } from '@/core/furniture/wayIn/wayIn';
import { NOT_KNOWN, wayInText, wayInTone } from '@/core/furniture/wayIn/wording';
import { boxOf, joinBoxes } from '@/core/geometry/box';
import { useSettings } from '@/hooks/useSettings';
import type { Floor, FurnitureItem } from '@/types/plan';

import { Finding } from './Finding';

interface WayInSummaryProps {
  floor: Floor;
  piece: FurnitureItem;
}

export function WayInSummary({ floor, piece }: WayInSummaryProps): ReactElement | null {
  const canvas = useCanvas();
  const { units } = useSettings();
  const way = wayInOf(floor, piece);
  if (!way) return null;
  const text = wayInText(floor, piece, way, units);
  if (!('points' in way)) return <Finding testID="way-in" tone="muted" text={text} />;
  return (
    <Tappable
      accessibilityHint="Shows the whole route"
      onPress={() => canvas.reveal(joinBoxes(boxOf(way.points), pieceBox(piece)))}
    >
      <Finding testID="way-in" tone={wayInTone(piece, way)} text={text} note={NOT_KNOWN} />
    </Tappable>
  );
}
