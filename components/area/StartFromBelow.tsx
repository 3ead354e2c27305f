/** Offers a floor without walls the outer walls of the one below. */
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { outerWalls } from '@/core/plan/rooms/outerWalls';
import { totalArea } from '@/core/plan/rooms/totals';
import { useEdit } from '@/hooks/useEdit';
import { useFloor } from '@/hooks/useFloor';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloorBelow } from '@/store/editorSelectors';

export function StartFromBelow(): ReactElement | null {
  const floor = useFloor();
  const below = useAppSelector(selectFloorBelow);
  const { edit } = useEdit();
  if (floor.walls.length || !below?.walls.length || !totalArea([below], 'net')) return null;
  return (
    <Button
      small
      tone="tinted"
      label="Start from the outer walls below"
      testID="start-from-below"
      onPress={() => edit((now) => ({ ...now, walls: outerWalls(below, now.id) }))}
    />
  );
}
