/** Imports an underlay, or opens the floor's own. */
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { LOCKED } from '@/core/plan/gate';
import { useEdit } from '@/hooks/useEdit';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';

import { ImportSheet } from './ImportSheet';
import { useFloorImport } from './useFloorImport';

export function UnderlayButton(): ReactElement {
  const { apply } = useEdit();
  const importing = useFloorImport();
  const hasUnderlay = useAppSelector((state) => !!selectFloor(state)?.underlay);
  const isActive = useAppSelector(({ editor }) => editor.tool === 'underlay');
  const isLocked = useAppSelector(({ editor }) => editor.plan?.locked);

  const handlePress = (): void => {
    if (isLocked) apply({ floor: LOCKED });
    else if (hasUnderlay) apply({ tool: isActive ? 'select' : 'underlay' });
    else importing.start();
  };

  return (
    <>
      <IconButton
        label={hasUnderlay ? 'Underlay' : 'Import'}
        caption
        icon="image-outline"
        active={hasUnderlay ? isActive : undefined}
        onPress={handlePress}
        style={{ minWidth: 60 }}
      />
      <ImportSheet importing={importing} />
    </>
  );
}
