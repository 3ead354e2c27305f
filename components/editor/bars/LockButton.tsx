/** Locks and unlocks the layout. */
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toggleLock } from '@/store/thunks/editThunks';

export function LockButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(({ editor }) => editor.plan?.locked);
  return (
    <IconButton
      caption
      label="Lock"
      icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
      active={isLocked}
      onPress={() => dispatch(toggleLock())}
      style={style}
    />
  );
}
