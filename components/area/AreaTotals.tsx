/** The headline, the three measures of living area that it is chosen from, and what is not living area. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Icon } from '@/components/ui/Icon';
import { Segmented } from '@/components/ui/Segmented';
import { selectedState } from '@/components/ui/selectedState';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { counted } from '@/core/furniture/catalog/inventory';
import { now } from '@/core/plan/blank';
import { voidsOf } from '@/core/plan/rooms/perimeter';
import { outlineArea } from '@/core/plan/rooms/shape';
import { AREA_BASES, BASIS_WORDS, subtotals, totalArea } from '@/core/plan/rooms/totals';
import { USE_NAMES } from '@/core/plan/rooms/uses';
import { isToScale, NOT_TO_SCALE } from '@/core/plan/tracing';
import { areaLabel } from '@/core/units/format';
import { systemOf } from '@/core/units/scale';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';
import { settingsActions } from '@/store/slices/settingsSlice';
import type { Floor } from '@/types/plan';

import { useHeadline } from './useHeadline';

const UNIT_CHOICES = [
  { value: 'metric', label: 'm²' },
  { value: 'imperial', label: 'ft²' },
] as const;

interface FigureProps {
  name: string;
  meaning?: string;
  figure: string;
  testID: string;
}

const Figure = ({ name, meaning, figure, testID }: FigureProps): ReactElement => (
  <View style={styles.grow}>
    <View style={styles.line}>
      <Text variant="label" style={styles.grow}>
        {name}
      </Text>
      <Text variant="label" testID={testID}>
        {figure}
      </Text>
    </View>
    {!!meaning && (
      <Text variant="caption" tone="muted">
        {meaning}
      </Text>
    )}
  </View>
);

export function AreaTotals({ floors }: { floors: Floor[] }): ReactElement {
  const { units, feet } = useSettings();
  const headline = useHeadline();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const figureOf = (area: number): string => (floors.every(isToScale) ? areaLabel(area, units) : NOT_TO_SCALE);
  const others = subtotals(floors, headline);
  const voids = floors.flatMap(voidsOf);

  return (
    <View style={[styles.totals, { backgroundColor: palette.inset }]}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <Text variant="overline" tone="normal">
            Living area, {BASIS_WORDS[headline].short}
          </Text>
          <Text variant="heading" testID="area-total">
            {figureOf(totalArea(floors, headline))}
          </Text>
        </View>
        <Segmented
          label="Area unit"
          options={UNIT_CHOICES}
          value={systemOf(units)}
          onChange={(chosen) => dispatch(settingsActions.changed({ units: chosen === 'metric' ? chosen : feet }))}
          style={styles.units}
        />
      </View>
      {others.map(({ use, area }) => (
        <View key={use} style={styles.line}>
          <Figure name={USE_NAMES[use]} figure={figureOf(area)} testID={`area-${use}`} />
        </View>
      ))}
      {voids.length > 0 && (
        <View style={styles.line}>
          <Figure
            name={counted(voids.length, 'void')}
            meaning="Grey on the plan. Tap one to make it a room"
            figure={figureOf(voids.reduce((sum, space) => sum + outlineArea(space), 0))}
            testID="area-voids"
          />
        </View>
      )}
      <View role="group" aria-label="Headline total" style={[styles.choices, { borderColor: palette.border }]}>
        {AREA_BASES.map((basis) => (
          <Tappable
            key={basis}
            {...selectedState(basis === headline)}
            testID={`headline-${basis}`}
            onPress={() =>
              basis !== headline && dispatch(editorActions.planAmended({ headline: basis, modifiedAt: now() }))
            }
            style={[styles.line, styles.choice]}
          >
            <Icon
              name={basis === headline ? 'radio-button-on' : 'radio-button-off'}
              color={basis === headline ? palette.accent : palette.muted}
              size={20}
            />
            <Figure
              name={BASIS_WORDS[basis].name}
              meaning={BASIS_WORDS[basis].meaning}
              figure={figureOf(totalArea(floors, basis))}
              testID={`area-${basis}`}
            />
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingBottom: SPACE.xs,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1 },
  units: { width: 104 },
  choices: { borderTopWidth: 1, paddingTop: SPACE.xs },
  choice: { minHeight: TOUCH, paddingVertical: SPACE.xs },
});
