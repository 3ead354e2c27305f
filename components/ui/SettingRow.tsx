/** Divided rows with an icon tile, a label, and a control, chevron or switch. */
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** Draws a line above the row. */
  divided?: boolean;
}

interface SettingRowProps extends RowProps {
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
  /** The row's control. It drops below the label where the row is too narrow for both. */
  children?: ReactNode;
}

export function SettingRow({
  label,
  detail,
  icon,
  iconColor,
  divided,
  onPress,
  children,
}: SettingRowProps): ReactElement {
  const palette = usePalette();
  const style = [styles.row, divided && [styles.divided, { borderColor: palette.border }]];
  const lead = (
    <View style={styles.lead}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.words}>
        <Text variant={icon ? 'subtitle' : 'label'} numberOfLines={3}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View style={style}>
        {lead}
        {children}
      </View>
    );
  }
  return (
    <Tappable aria-label={label} onPress={onPress} style={style}>
      {lead}
      {children}
      <Icon name="chevron-forward" color={palette.muted} size={20} />
    </Tappable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  // The web's switch has its own name for the thumb's colour when on, and is small enough to need a larger target.
  const webThumb = Platform.OS === 'web' ? { activeThumbColor: palette.onFill, style: styles.webSwitch } : null;
  return (
    <SettingRow {...row}>
      <Switch
        accessibilityLabel={row.label}
        value={value}
        onValueChange={onChange}
        thumbColor={palette.onFill}
        trackColor={{ false: palette.muted, true: palette.accentFill }}
        {...webThumb}
      />
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  divided: { borderTopWidth: 1 },
  lead: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  webSwitch: { height: 26, width: 52 },
});
