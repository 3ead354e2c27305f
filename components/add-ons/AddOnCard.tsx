/** One add-on in the Store: what it is, its price, and Buy or its state. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { ADD_ONS } from '@/config/addOns.config';
import { useAppSelector } from '@/hooks/useStore';
import { selectOwns } from '@/store/slices/purchasesSlice';
import type { ProductId } from '@/types/purchases';

const LOOKS = {
  viewer3d: { icon: 'cube-outline', colour: 'accent' },
  wiring: { icon: 'flash-outline', colour: 'warning' },
  crimeScene: { icon: 'finger-print-outline', colour: 'danger' },
} as const;

interface AddOnCardProps {
  productId: ProductId;
  /** Unknown until the store has answered. */
  price: string | undefined;
  isHighlighted: boolean;
  isBusy: boolean;
  onBuy: () => void;
}

export function AddOnCard({ productId, price, isHighlighted, isBusy, onBuy }: AddOnCardProps): ReactElement {
  const palette = usePalette();
  const isOwned = useAppSelector((state) => selectOwns(state, productId));
  const isPending = useAppSelector(({ purchases }) => purchases.pending.includes(productId));
  const { name, summary } = ADD_ONS[productId];
  const { icon, colour } = LOOKS[productId];

  return (
    <Card role="group" aria-label={name} selected={isHighlighted} style={styles.card}>
      <SettingRow icon={icon} iconColor={palette[colour]} label={name} detail={summary} />
      <View style={styles.foot}>
        {isOwned && (
          <>
            <Icon name="checkmark-circle" color={palette.good} />
            <Text variant="subtitle" tone="good" style={styles.fill}>
              Purchased
            </Text>
          </>
        )}
        {isPending && (
          <>
            <Text variant="subtitle" tone="warning">
              Pending
            </Text>
            <Text variant="caption" tone="muted" style={styles.fill}>
              Tap Restore to see whether the store has confirmed it.
            </Text>
          </>
        )}
        {!isOwned && !isPending && (
          <>
            <Text variant="heading" style={styles.fill}>
              {price}
            </Text>
            <Button small label={`Buy ${name}`} disabled={isBusy || !price} onPress={onBuy} style={styles.buy} />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  foot: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  buy: { minWidth: 160, flexShrink: 1 },
});
