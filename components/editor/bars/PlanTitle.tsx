/** The plan's name, which a tap renames, over the total of the floor that shows. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { failureWording } from '@/components/plan-list/failureWording';
import { Icon } from '@/components/ui/Icon';
import { askNewName } from '@/components/ui/itemMenu';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { BASIS_WORDS, totalArea } from '@/core/plan/rooms/totals';
import { isToScale, NOT_TO_SCALE } from '@/core/plan/tracing';
import { areaLabel } from '@/core/units/format';
import { useFloor } from '@/hooks/useFloor';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { renamePlan } from '@/store/thunks/planThunks';

const MOST_TEXT_SCALE = 1.15;

interface PlanTitleProps {
  /** The Lock button is out of sight, so the title shows the lock. */
  isCompact: boolean;
}

function Headline(): ReactElement {
  const basis = useAppSelector(({ editor }) => editor.plan?.headline ?? 'net');
  const floor = useFloor();
  const total = areaLabel(totalArea([floor], basis), useSettings().units);
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
      {isToScale(floor) ? `${total} ${BASIS_WORDS[basis].short}` : NOT_TO_SCALE}
    </Text>
  );
}

export function PlanTitle({ isCompact }: PlanTitleProps): ReactElement {
  const { accentText } = usePalette();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const toast = useToast();
  const id = useAppSelector(({ editor }) => editor.plan?.id ?? '');
  const name = useAppSelector(({ editor }) => editor.plan?.name ?? '');
  const showsLock = useAppSelector(({ editor }) => isCompact && !!editor.plan?.locked);

  const handleRename = async (): Promise<void> => {
    const newName = await askNewName(dialogs, { noun: 'plan', name });
    if (!newName) return;
    await dispatch(renamePlan(id, newName)).catch((error: unknown) =>
      toast.show(failureWording(error, "Couldn't rename the plan").message),
    );
  };

  return (
    <View style={styles.room}>
      <Tappable
        testID="plan-title"
        accessibilityHint="Renames the plan"
        onPress={() => void handleRename()}
        style={styles.title}
      >
        <View style={styles.line}>
          {showsLock && <Icon name="lock-closed" color={accentText} size={13} />}
          <Text
            role="heading"
            variant={isCompact ? 'label' : 'subtitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
        </View>
        <Headline />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'flex-start' },
  title: { minWidth: TOUCH, maxWidth: '100%', minHeight: TOUCH, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flexShrink: 1 },
});
