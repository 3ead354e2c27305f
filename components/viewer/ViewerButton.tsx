/** Opens the 3D View, or the Store until the viewer is bought. */
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/hooks/useStore';
import { selectOwns } from '@/store/purchasesSlice';
import type { Floor } from '@/types/plan';

import { ViewerSheet } from './ViewerSheet';

export function ViewerButton({ floor }: { floor: Floor }): ReactElement {
  const navigation = useNavigation();
  const isOwned = useAppSelector((state) => selectOwns(state, 'viewer3d'));
  const [isOpen, setOpen] = useState(false);
  const handlePress = (): void => (isOwned ? setOpen(true) : navigation.navigate('Store', { wanted: 'viewer3d' }));
  return (
    <>
      <IconButton label="3D View" caption="3D" icon="cube-outline" onPress={handlePress} />
      {isOpen && <ViewerSheet floor={floor} onClose={() => setOpen(false)} />}
    </>
  );
}
