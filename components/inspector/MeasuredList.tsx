/** What was measured, whether it still holds, and the way to let it go. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { fromHeading } from '@/core/geometry/vector';
import { isOverruled, presentFigure, withoutFigures } from '@/core/plan/measured/figures';
import { lengthFieldText } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import type { Floor, Measured } from '@/types/plan';

const KINDS: Record<Exclude<Measured['kind'], 'length'>, string> = {
  diagonal: 'diagonal',
  rise: 'rise',
  arc: 'along the curve',
};

interface MeasuredRowProps {
  text: string;
  /** What the plan has instead. */
  now?: string;
  onRelease: () => void;
}

export function MeasuredRow({ text, now, onRelease }: MeasuredRowProps): ReactElement {
  const { accentText, warning } = usePalette();
  return (
    <View style={styles.row} testID="measured-row">
      <Icon name={now ? 'alert-circle' : 'lock-closed'} color={now ? warning : accentText} size={14} />
      <Text variant="caption" tone={now ? 'warning' : 'normal'} style={styles.text}>
        {now ? `Measured ${text}, now ${now}` : `Measured ${text}`}
      </Text>
      <Button small tone="outlined" label="Release" onPress={onRelease} />
    </View>
  );
}

function wayOf({ kind, heading }: Measured): string {
  if (kind !== 'length') return KINDS[kind];
  const { x, y } = fromHeading(heading);
  return Math.abs(x) >= Math.abs(y) ? 'across' : 'down';
}

/** Those that no longer hold come first. */
export function MeasuredList({ floor, figures }: { floor: Floor; figures: readonly Measured[] }): ReactElement | null {
  const { edit } = useEdit();
  const { units } = useSettings();
  if (!figures.length) return null;
  const inOrder = [...figures].sort((a, b) => Number(isOverruled(floor, b)) - Number(isOverruled(floor, a)));
  return (
    <View style={styles.list}>
      {inOrder.map((figure) => (
        <MeasuredRow
          key={floor.measured.indexOf(figure)}
          text={`${lengthFieldText(figure.mm, units)} ${wayOf(figure)}`}
          now={isOverruled(floor, figure) ? lengthFieldText(presentFigure(floor, figure), units) : undefined}
          onRelease={() => edit((now) => withoutFigures(now, [figure]))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
