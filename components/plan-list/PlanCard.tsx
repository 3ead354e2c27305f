/** One plan in the grid: picture, name, floor count, date and a menu. */
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { LIGHT, RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { counted } from '@/core/furniture/catalog/inventory';
import type { PlanRecord } from '@/types/storage';

import { dateLabel } from './dateLabel';
import type { PlanActions } from './usePlanActions';
import { useThumbnail } from './useThumbnail';

interface PlanCardProps {
  record: PlanRecord;
  today: string;
  /** It is the plan in the Editor. */
  isOpen: boolean;
  isBusy: boolean;
  actions: PlanActions;
}

export const PlanCard = memo(function PlanCard({
  record,
  today,
  isOpen,
  isBusy,
  actions,
}: PlanCardProps): ReactElement {
  const palette = usePalette();
  const uri = useThumbnail(record);
  const { id, name, floorIds, modifiedAt, locked } = record;
  const floors = counted(floorIds.length, 'floor');

  return (
    <Card testID="plan-card" padding={SPACE.sm} selected={isOpen} style={styles.card}>
      <Tappable onPress={() => actions.open(record)} onLongPress={() => actions.showMenu(record)}>
        <View
          style={[styles.picture, { backgroundColor: uri ? LIGHT.card : palette.inset, borderColor: palette.border }]}
        >
          {uri && (
            <Image source={{ uri }} recyclingKey={id} contentFit="contain" accessibilityLabel="" style={styles.image} />
          )}
          {!uri && !isBusy && <IconTile icon="map-outline" color={palette.accent} />}
          {locked && (
            <View style={[styles.lock, { backgroundColor: palette.accentTint }]}>
              <Icon name="lock-closed" color={palette.accentText} size={14} />
            </View>
          )}
          {isBusy && (
            <ActivityIndicator
              aria-label="Working"
              size="large"
              color={palette.accent}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="subtitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="normal" style={styles.detail}>
            {locked ? `${floors} · Locked` : floors}
          </Text>
          <Text variant="caption" tone="muted" style={styles.detail}>
            {dateLabel(modifiedAt, today)}
          </Text>
        </View>
      </Tappable>
      <IconButton
        label={`Options for ${name}`}
        icon="ellipsis-horizontal"
        onPress={() => actions.showMenu(record)}
        style={styles.menu}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: SPACE.sm },
  picture: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  image: { width: '100%', height: '100%' },
  lock: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, padding: 6, borderRadius: RADIUS.sm },
  words: { padding: SPACE.sm, paddingBottom: SPACE.xs },
  detail: { marginRight: TOUCH - SPACE.md },
  menu: { position: 'absolute', right: SPACE.xs, bottom: SPACE.sm },
});
