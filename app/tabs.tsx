/** The navigator. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { TabBar, type TabIcon } from '@/components/shell/TabBar';
import { usePalette } from '@/components/ui/usePalette';
import { useActiveField } from '@/contexts/ActiveFieldContext';
import { useBackupQueue } from '@/hooks/useBackupQueue';
import type { TabRoutes } from '@/types/navigation';

import { EditorScreen } from './editor';
import { PlansScreen } from './plans';
import { SettingsScreen } from './settings';
import { StoreScreen } from './store';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, TabIcon> = {
  Plans: 'albums',
  Editor: 'create',
  Store: 'bag-handle',
  Settings: 'settings',
};

export function Tabs(): ReactElement {
  const palette = usePalette();
  const { leaveActiveField } = useActiveField();
  const [isOnEditor, setOnEditor] = useState(false);
  useBackupQueue(isOnEditor);
  return (
    <NavigationContainer
      theme={palette.isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setOnEditor(state?.routes[state.index].name === 'Editor')}
    >
      <Tab.Navigator
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.page } }}
        // On a device, a button that opens another tab leaves the field focused, where a meter would fill it unseen.
        screenListeners={{ blur: leaveActiveField }}
        tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
      >
        <Tab.Screen name="Plans" component={PlansScreen} />
        <Tab.Screen name="Editor" component={EditorScreen} />
        <Tab.Screen name="Store" component={StoreScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
