/** Opens the 3D View, or the Store until the viewer is bought. */
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';
import { selectOwns } from '@/store/slices/purchasesSlice';

import { ViewerSheet } from './ViewerSheet';

export function ViewerButton(): ReactElement {
  const navigation = useNavigation();
  const isOwned = useAppSelector((state) => selectOwns(state, 'viewer3d'));
  const [isOpen, setOpen] = useState(false);
  const shown = useAppSelector((state) => (isOpen ? selectFloor(state) : null));
  const handlePress = (): void => (isOwned ? setOpen(true) : navigation.navigate('Store', { wanted: 'viewer3d' }));
  return (
    <>
      <IconButton label="3D View" caption="3D" icon="cube-outline" onPress={handlePress} />
      {shown && <ViewerSheet floor={shown} onClose={() => setOpen(false)} />}
    </>
  );
}
