/** One gesture for the whole grid: it picks up the card that was touched, on a sideways pull or after a short hold. */
import { useEffect, useLayoutEffect, useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import type { Carry } from '@/contexts/CanvasContext';
import type { Listing } from '@/core/furniture/catalog/listing';
import { haptics } from '@/services/device/HapticsService';

import { holdScrollWhile } from './scrollHold';

const PULL_PX = 10;
const HOLD_MS = 250;

class CardDrag {
  readonly gesture: ComposedGesture;
  private touched: Listing | null = null;
  private carried: Carry | null = null;
  private pickUp: ((listing: Listing) => Carry) | null = null;

  constructor(private readonly onCarry: (key: string | null) => void) {
    const sideways = Gesture.Pan()
      .activeOffsetX([-PULL_PX, PULL_PX])
      .failOffsetY([-2 * PULL_PX, 2 * PULL_PX]);
    this.gesture = Gesture.Race(this.carrying(sideways), this.carrying(Gesture.Pan().activateAfterLongPress(HOLD_MS)));
  }

  readonly touch = (listing: Listing): void => {
    this.touched = listing;
  };

  readonly isCarrying = (): boolean => this.carried !== null;

  pickUpWith(pickUp: (listing: Listing) => Carry): void {
    this.pickUp = pickUp;
  }

  private carrying(pan: PanGesture): PanGesture {
    return pan
      .runOnJS(true)
      .maxPointers(1)
      .onStart(() => {
        if (!this.touched || !this.pickUp) return;
        this.carried = this.pickUp(this.touched);
        this.onCarry(this.touched.key);
        haptics.tick();
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => this.carried?.move({ x, y }))
      .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) => {
        const { carried } = this;
        this.carried = this.touched = null;
        this.onCarry(null);
        if (isReleased) carried?.drop({ x, y });
        else carried?.cancel();
      });
  }
}

interface CardDragging extends Pick<CardDrag, 'gesture' | 'touch'> {
  carriedKey: string | null;
}

export function useCardDrag(pickUp: (listing: Listing) => Carry): CardDragging {
  const [carriedKey, setCarriedKey] = useState<string | null>(null);
  const [drag] = useState(() => new CardDrag(setCarriedKey));
  useLayoutEffect(() => drag.pickUpWith(pickUp));
  useEffect(() => holdScrollWhile(drag.isCarrying), [drag]);
  return { gesture: drag.gesture, touch: drag.touch, carriedKey };
}
