/** The Store tab. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddOnCard } from '@/components/add-ons/AddOnCard';
import { usePrices } from '@/components/add-ons/usePrices';
import { StandInNote } from '@/components/settings/StandInNote';
import { Notice } from '@/components/storage/Notice';
import { BroughtIntoView } from '@/components/ui/BroughtIntoView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { PRODUCT_IDS } from '@/config/addOns.config';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch } from '@/hooks/useStore';
import { billing } from '@/services/billing/BillingService';
import { SandboxBilling } from '@/services/billing/SandboxBilling';
import { watchConnection } from '@/services/device/ConnectionService';
import type { AppThunk } from '@/store';
import { buyAddOn, restoreAddOns } from '@/store/thunks/purchaseThunks';
import type { TabRoutes } from '@/types/navigation';

export function StoreScreen({ route }: BottomTabScreenProps<TabRoutes, 'Store'>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { priceOf, isUnreachable, reload } = usePrices();
  const [isBusy, setBusy] = useState(false);

  const [isOnline, setOnline] = useState(true);
  useEffect(() => watchConnection(setOnline), []);

  const ask = async (request: AppThunk<Promise<string>>): Promise<void> => {
    if (!isOnline) return toast.show("You're offline, so the store can't be reached. Connect and try again.");
    setBusy(true);
    toast.show(await dispatch(request));
    setBusy(false);
  };

  const restore = (
    <Button
      small
      tone="tinted"
      icon="refresh"
      label="Restore"
      disabled={isBusy}
      onPress={() => void ask(restoreAddOns())}
    />
  );

  return (
    <Screen title="Store" actions={restore} scroll>
      <View style={styles.cards}>
        {isUnreachable && (
          <Notice
            title="Can't reach the store"
            message="Check your connection. What you have bought keeps working."
            action={{ label: 'Try again', onPress: reload }}
          />
        )}
        {billing instanceof SandboxBilling && (
          <Card style={styles.note}>
            <StandInNote
              title="Sandbox"
              message="The prices are examples, and nothing is charged."
              call="Next answer"
              script={billing.script}
            />
          </Card>
        )}
        {PRODUCT_IDS.map((productId) => (
          <BroughtIntoView key={productId} request={productId === route.params?.wanted && route.params}>
            <AddOnCard
              productId={productId}
              price={priceOf(productId)}
              isHighlighted={productId === route.params?.wanted}
              isBusy={isBusy}
              onBuy={() => void ask(buyAddOn(productId))}
            />
          </BroughtIntoView>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md }, note: { paddingVertical: SPACE.xs } });
