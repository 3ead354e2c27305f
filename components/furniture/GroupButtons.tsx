/** Makes the selected pieces one group, or takes their groups apart. */
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { groupOf, withFollowers } from '@/core/furniture/companions';
import { grouped, ungrouped } from '@/core/furniture/edits/arranging';
import { withPieces } from '@/core/furniture/edits/putPieces';
import { selectionOf } from '@/core/tools/furniture/picking';
import { useEdit } from '@/hooks/useEdit';
import type { Floor, FurnitureItem } from '@/types/plan';

import { FieldRow } from './FieldRow';

interface GroupButtonsProps {
  floor: Floor;
  pieces: readonly FurnitureItem[];
}

export function GroupButtons({ floor, pieces }: GroupButtonsProps): ReactElement | null {
  const { apply } = useEdit();
  const block = withFollowers(floor, pieces);
  const canGroup = block.length > 1 && block.some(({ groupId }) => !groupId || groupId !== block[0].groupId);
  const canUngroup = pieces.some((piece) => groupOf(floor, piece).length > 1);
  if (!canGroup && !canUngroup) return null;

  const handleGroup = (): void =>
    void apply({ floor: withPieces(floor, grouped(floor, pieces)), selection: selectionOf(block) });
  const handleUngroup = (): void => void apply({ floor: withPieces(floor, ungrouped(floor, pieces)) });

  return (
    <FieldRow>
      {canGroup && <Button small tone="outlined" icon="link-outline" label="Group" onPress={handleGroup} />}
      {canUngroup && <Button small tone="outlined" icon="unlink-outline" label="Ungroup" onPress={handleUngroup} />}
    </FieldRow>
  );
}
