/** The bottom tabs: outline icons, with the active one filled on a tinted patch. On a phone they step aside for a plan or a keypad. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { useAppSelector } from '@/hooks/useStore';
import { useCompactLayout, useShortLayout } from '@/hooks/useWideLayout';

export type TabIcon = 'albums' | 'create' | 'bag-handle' | 'settings';

interface TabBarProps extends BottomTabBarProps {
  icons: Record<string, TabIcon>;
}

export function TabBar({ state, navigation, insets, icons }: TabBarProps): ReactElement {
  const palette = usePalette();
  const isShort = useShortLayout();
  const isCompact = useCompactLayout();
  const isTyping = useKeypadOpen();
  const isEditing = useAppSelector(({ editor }) => editor.plan !== null) && state.routes[state.index].name === 'Editor';
  const ground = { backgroundColor: palette.card, borderColor: palette.border, paddingBottom: insets.bottom };
  if (isCompact && (isTyping || isEditing)) return <View style={ground} />;

  return (
    <View role="tablist" style={[styles.bar, ground]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const color = isActive ? palette.accentText : palette.muted;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isShort && styles.shortTab]}
          >
            <View style={[styles.patch, isActive && { backgroundColor: palette.accentTint }]}>
              <Icon name={isActive ? icons[name] : `${icons[name]}-outline`} color={color} size={24} />
            </View>
            <Text variant="tiny" maxFontSizeMultiplier={1.3} style={{ color }}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, maxWidth: 160, height: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shortTab: { height: TOUCH, flexDirection: 'row', gap: SPACE.xs },
  patch: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.sm },
});
