/** The Editor tab. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Workspace } from '@/components/editor/Workspace';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';
import type { TabRoutes } from '@/types/navigation';

export function EditorScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Editor'>): ReactElement {
  const isOpen = useAppSelector((state) => selectFloor(state) !== null);
  const timesOpened = useAppSelector(({ editor }) => editor.timesOpened);
  return (
    <Screen>
      {isOpen ? (
        <Workspace key={timesOpened} />
      ) : (
        <EmptyState icon="create-outline" title="No plan is open" message="Choose a plan, or start a new one.">
          <Button label="Go to Plans" onPress={() => navigation.navigate('Plans')} />
        </EmptyState>
      )}
    </Screen>
  );
}
