/** The on-screen keys for the active numeric field. */
import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PRESS } from '@/components/interactive/press';
import { REPEATS, touchGuard } from '@/components/interactive/touchGuard';
import { DemoReadingButton } from '@/components/meter/DemoReadingButton';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { DockContext, useActiveField } from '@/contexts/ActiveFieldContext';
import { KEEPS_FOCUS } from '@/services/device/FocusService';
import { haptics } from '@/services/device/HapticsService';

export const KEYPAD_BESIDE_WIDTH = 304;
const KEYS_HEIGHT = 4 * TOUCH + 3 * SPACE.xs;
const FOOT = 6;
/** With buttons beside its reading. */
export const KEYPAD_HEIGHT = 1 + TOUCH + KEYS_HEIGHT + FOOT;

const HIDE = 'Hide keypad';
const DIGIT_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  [HIDE, '0', '.'],
];
const UNIT_ROWS = [
  ['m', "'", 'Backspace'],
  ['cm', '"', '/'],
  ['mm', '½', 'Space'],
];
const SIDE_ROWS = {
  length: [...UNIT_ROWS, ['Enter']],
  size: [...UNIT_ROWS, ['×', 'Enter']],
  number: [['Backspace'], ['-'], ['Enter']],
};
const ICONS: Partial<Record<string, IconName>> = { Backspace: 'backspace-outline', [HIDE]: 'chevron-down' };
const FACES: Partial<Record<string, string>> = { "'": 'ft ′', '"': 'in ″', '-': '+/−', Space: 'space' };

function Key({ name }: { name: string }): ReactElement {
  const palette = usePalette();
  const tracker = useActiveField();
  const isDigit = /^[\d.]$/.test(name);
  const isEnter = name === 'Enter';
  const icon = ICONS[name];
  const backgroundColor = isEnter ? palette.accentFill : isDigit ? palette.inset : palette.accentTint;

  const handlePress = (): void => {
    haptics.tick();
    if (name === HIDE) tracker.leaveActiveField();
    else tracker.press(name);
  };

  return (
    <Pressable
      role="button"
      aria-label={name}
      tabIndex={-1}
      onPress={handlePress}
      style={({ pressed }) => [styles.key, isEnter && styles.enter, { backgroundColor }, pressed && styles.pressed]}
    >
      {icon ? (
        <Icon name={icon} color={palette.accentText} />
      ) : (
        <Text
          variant={isDigit ? 'heading' : name === 'Space' ? 'tiny' : 'subtitle'}
          tone={isEnter ? 'onFill' : isDigit ? 'strong' : 'accent'}
          allowFontScaling={false}
          selectable={false}
        >
          {FACES[name] ?? name}
        </Text>
      )}
    </Pressable>
  );
}

function KeyBlock({ rows, flex }: { rows: string[][]; flex: number }): ReactElement {
  return (
    <View style={[styles.block, { flex }]}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((name) => (
            <Key key={name} name={name} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface KeypadProps {
  isDefault?: boolean;
  /** It stands to the right of its fields, in a row. */
  isBeside?: boolean;
  /** Buttons beside the reading. */
  actions?: ReactNode;
}

/** Draws nothing unless a field in the same Screen or Sheet is active. */
export function Keypad({ isDefault = false, isBeside = false, actions }: KeypadProps): ReactElement | null {
  const id = useId();
  const dock = useContext(DockContext);
  const tracker = useActiveField();
  const palette = usePalette();
  const view = useSyncExternalStore(tracker.subscribe, () =>
    tracker.keypadView()?.id === id ? tracker.keypadView() : null,
  );
  useEffect(() => tracker.addKeypad({ id, dock, isDefault }), [tracker, id, dock, isDefault]);
  const isOpen = view !== null;
  useLayoutEffect(() => touchGuard.layoutChanged(), [isOpen]);
  if (!view) return null;
  const demoButton = view.kind !== 'number' ? <DemoReadingButton /> : null;
  if (!tracker.hasKeys) return demoButton;

  return (
    <View
      {...KEEPS_FOCUS}
      testID="keypad"
      onTouchStart={tracker.claimTouch}
      style={[styles.keypad, isBeside && styles.beside, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      <View style={[styles.head, !!actions && styles.fullHead]}>
        <Text
          testID="keypad-reading"
          variant="label"
          tone="normal"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.reading, !!actions && styles.fullReading]}
        >
          {view.reading}
        </Text>
        {demoButton}
        {!!actions && <View style={styles.actions}>{actions}</View>}
      </View>
      <View {...REPEATS} style={styles.keys}>
        <KeyBlock rows={DIGIT_ROWS} flex={3} />
        <KeyBlock rows={SIDE_ROWS[view.kind]} flex={view.kind === 'number' ? 1.5 : 3} />
      </View>
    </View>
  );
}

/** Gives the fields inside it a keypad after them, unless they come with a Keypad of their own. */
export function KeypadDock({
  children,
  isBeside,
}: Pick<KeypadProps, 'isBeside'> & { children: ReactNode }): ReactElement {
  return (
    <DockContext value={useId()}>
      {children}
      <Keypad isDefault isBeside={isBeside} />
    </DockContext>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center', paddingHorizontal: 6, paddingBottom: FOOT, borderTopWidth: 1 },
  beside: { width: KEYPAD_BESIDE_WIDTH, justifyContent: 'center', borderTopWidth: 0, borderLeftWidth: 1 },
  head: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fullHead: { width: '100%', maxWidth: 480, paddingLeft: SPACE.md - 2 },
  fullReading: { flexGrow: 1 },
  actions: { flexDirection: 'row' },
  reading: { flexShrink: 1, paddingVertical: SPACE.xs },
  keys: { width: '100%', maxWidth: 480, height: KEYS_HEIGHT, flexDirection: 'row', gap: SPACE.xs },
  block: { gap: SPACE.xs },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  enter: { flex: 2 },
  pressed: { opacity: 0.6, transform: [{ scale: PRESS.scale }] },
});
