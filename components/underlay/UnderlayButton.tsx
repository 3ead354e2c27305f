/** Imports an underlay, or opens the floor's own. */
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { LOCKED } from '@/core/plan/gate';
import { useEdit } from '@/hooks/useEdit';
import { useAppSelector } from '@/hooks/useStore';
import type { Floor } from '@/types/plan';

import { ImportSheet } from './ImportSheet';
import { useFloorImport } from './useFloorImport';

export function UnderlayButton({ floor }: { floor: Floor }): ReactElement {
  const { apply } = useEdit();
  const importing = useFloorImport();
  const isActive = useAppSelector(({ editor }) => editor.tool === 'underlay');
  const isLocked = useAppSelector(({ editor }) => editor.plan?.locked);

  const handlePress = (): void => {
    if (isLocked) apply({ floor: LOCKED });
    else if (floor.underlay) apply({ tool: isActive ? 'select' : 'underlay' });
    else importing.start();
  };

  return (
    <>
      <IconButton
        label={floor.underlay ? 'Underlay' : 'Import'}
        caption
        icon="image-outline"
        active={floor.underlay ? isActive : undefined}
        onPress={handlePress}
        style={{ minWidth: 60 }}
      />
      <ImportSheet importing={importing} />
    </>
  );
}
