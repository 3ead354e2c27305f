/** Calibrates a PDF page by the scale that is printed on it, or that another of its pages turned out to have. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useCanvas } from '@/contexts/CanvasContext';
import { typePrintedScale } from '@/core/tools/underlay/underlayTool';
import { paperLength, parsePrintedScale, scaleName } from '@/core/units/printedScale';
import { systemOf } from '@/core/units/scale';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Underlay } from '@/types/plan';

const EXAMPLES = { metric: '1:100', imperial: `1/4" = 1'` } as const;

export function PrintedScale({ underlay, paperMm }: { underlay: Underlay; paperMm: number }): ReactElement {
  const canvas = useCanvas();
  const { apply } = useEdit();
  const { units } = useSettings();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const found = useAppSelector(({ paper }) => paper.scales.find((each) => each.documentKey === underlay.documentKey));

  const take = (ratio: number | null): void =>
    setError(
      ratio
        ? apply(typePrintedScale(ratio, canvas.toolContext()), { quiet: true })
        : `Type a scale such as ${EXAMPLES.metric} or ${EXAMPLES.imperial}.`,
    );
  const handleSubmit = (): void => take(parsePrintedScale(text));

  return (
    <>
      {found && !underlay.pxPerMm && (
        <Button small label={`Use ${scaleName(found.ratio)} again`} onPress={() => take(found.ratio)} />
      )}
      <View style={styles.row}>
        <Input
          label="Or type its printed scale"
          testID="field-scale"
          placeholder={`Such as ${EXAMPLES[systemOf(units)]}`}
          value={text}
          maxLength={40}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          style={styles.grow}
        />
        <Button small tone="tinted" label="Set scale" onPress={handleSubmit} />
      </View>
      <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? `This page is ${paperLength(paperMm, units)} long. The printed scale holds unless it was resized.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  grow: { flex: 1 },
});
