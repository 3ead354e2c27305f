/** The plans as cards, in as many columns as fit. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useGutter } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import type { PlanRecord } from '@/types/storage';

import { useToday } from './dateLabel';
import { PlanCard } from './PlanCard';
import type { PlanActions } from './usePlanActions';

const LEAST_CARD_WIDTH = { wide: 240, narrow: 170 };
/** A new or changed plan goes to the top, where it should be seen. */
const KEEP_POSITION = { disabled: true };

interface PlanGridProps {
  records: PlanRecord[];
  busyId: string | null;
  actions: PlanActions;
}

export function PlanGrid({ records, busyId, actions }: PlanGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const padding = useGutter() - SPACE.sm;
  const cardWidth = LEAST_CARD_WIDTH[useWideLayout() ? 'wide' : 'narrow'] * Math.max(1, fontScale);
  const openId = useAppSelector((state) => state.editor.plan?.id);
  const today = useToday();
  const list = useRef<FlashListRef<PlanRecord>>(null);
  const latestChange = records[0]?.modifiedAt;
  const shownChange = useRef(latestChange);
  useEffect(() => {
    // Deleting the latest plan brings an older one to the top, which is no reason to go there.
    if (latestChange > shownChange.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownChange.current = latestChange;
  }, [latestChange]);
  return (
    <FlashList
      ref={list}
      data={records}
      numColumns={Math.max(1, Math.floor((width - 2 * padding) / cardWidth))}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={KEEP_POSITION}
      contentContainerStyle={{ paddingHorizontal: padding, paddingBottom: SPACE.lg }}
      renderItem={({ item }) => (
        <PlanCard
          record={item}
          today={today}
          isOpen={item.id === openId}
          isBusy={item.id === busyId}
          actions={actions}
        />
      )}
    />
  );
}
