/** The Inspector for a bay, recess, projection, cut corner or pillar, and the buttons that add one. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { inspectorStyles, type InspectorProps } from '@/components/inspector/inspectorParts';
import { MeasuredList } from '@/components/inspector/MeasuredList';
import { LengthField } from '@/components/length/LengthField';
import type { EntrySource } from '@/components/length/useFieldEntry';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { PIECE_SIZE, WALL_THICKNESS } from '@/config/limits.config';
import { bayShapeOf, setBayShape, setFeatureSize } from '@/core/plan/edits/features/editing';
import type { Feature, FeatureSize } from '@/core/plan/edits/features/feature';
import { shownSize, typedSizes } from '@/core/plan/edits/features/featureFigures';
import { pillarOf, pillarWalls } from '@/core/plan/edits/features/pillars';
import {
  addedFeature,
  canBeSolid,
  doorAcross,
  FEATURE_NAMES,
  featureOutcome,
  madeSolid,
  pillarOutcome,
  sizesAsked,
} from '@/core/tools/features/featureTools';
import { useEdit } from '@/hooks/useEdit';
import { useRequestFocus } from '@/hooks/useFocusRequest';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import type { Floor, FurnitureItem, Wall } from '@/types/plan';

const BAY_SHAPES = [
  { value: 'angled', label: 'Angled' },
  { value: 'square', label: 'Square' },
  { value: 'curved', label: 'Curved' },
] as const;

function labelOf({ kind, along }: Feature, size: FeatureSize): string {
  if (kind === 'cut') return size === 'front' ? 'Or its face' : size === 'width' ? 'Setback across' : 'Setback down';
  const isLevel = Math.abs(along.x) >= Math.abs(along.y);
  return {
    offset: isLevel ? 'From left' : 'From top',
    remainder: isLevel ? 'From right' : 'From bottom',
    width: 'Width',
    depth: 'Depth',
    front: 'Front',
  }[size];
}

export function FeatureButtons({ floor, selection }: InspectorProps): ReactElement {
  const { apply } = useEdit();
  const isWide = useWideLayout();
  return (
    <View style={styles.buttons}>
      {(['bay', 'recess', 'projection', 'cut'] as const).map((kind) => (
        <Button
          key={kind}
          small
          tone="tinted"
          label={FEATURE_NAMES[kind]}
          onPress={() => apply(addedFeature(floor, selection, kind))}
          style={[styles.button, isWide && styles.half]}
        />
      ))}
    </View>
  );
}

export function FeatureInspector({ floor, feature }: { floor: Floor; feature: Feature }): ReactElement {
  const { apply } = useEdit();
  const { units } = useSettings();
  const requestFocus = useRequestFocus();
  const focus = useAppSelector(({ editor }) => editor.focus);
  const asked = sizesAsked(feature);
  const sizes: FeatureSize[] =
    feature.kind === 'cut' ? [...asked, 'front'] : ['offset', 'remainder', ...asked.slice(1)];
  // On a phone a bay's three sizes share the second row, above the fold.
  const inThirds = useWideLayout() || asked.length < 4 ? [] : asked.slice(1);

  // While a feature is first measured, each figure leads on to the next that is still rough.
  const askAfter = (size: FeatureSize): void => {
    const step = asked.indexOf(size === 'remainder' ? 'offset' : size);
    const next = asked.slice(step + 1).find((each) => !shownSize(floor, feature, each).isMeasured);
    if (next && step >= 0) requestFocus(next);
  };
  const handleCommit = (size: FeatureSize, mm: number, source: EntrySource): string | null => {
    const refusal = apply(featureOutcome(setFeatureSize(floor, feature, size, mm, units)), { quiet: true });
    if (!refusal && source === 'meter') askAfter(size);
    return refusal;
  };

  return (
    <View style={inspectorStyles.fields}>
      <View style={styles.fields}>
        {sizes.map((size) => {
          const { mm, isMeasured } = shownSize(floor, feature, size);
          return (
            <LengthField
              key={size}
              rough
              label={labelOf(feature, size)}
              testID={`field-${size}`}
              valueMm={mm}
              isMeasured={isMeasured}
              focusKey={focus.field === size && focus.count}
              onCommit={(typed, source) => handleCommit(size, typed, source)}
              onDone={() => askAfter(size)}
              style={inThirds.includes(size) ? styles.third : styles.half}
            />
          );
        })}
      </View>
      {feature.kind === 'bay' && (
        <Segmented
          label="Shape of the bay"
          options={BAY_SHAPES}
          value={bayShapeOf(feature)}
          onChange={(shape) => apply(featureOutcome(setBayShape(floor, feature, shape)))}
        />
      )}
      {feature.kind === 'recess' && (
        <Button
          small
          tone="tinted"
          label="Add a door across it"
          onPress={() => apply(doorAcross(floor, feature, 'sliding'))}
        />
      )}
      <Text variant="caption" tone="muted">
        {feature.kind === 'cut'
          ? 'Setbacks are from the corner that the walls would make.'
          : 'Sizes are clear, as seen from the room. Drag it to slide it along its wall.'}
      </Text>
      <MeasuredList floor={floor} figures={[...typedSizes(floor, feature).values()]} />
    </View>
  );
}

export function PillarInspector({ floor, wall }: { floor: Floor; wall: Wall }): ReactElement {
  const { apply } = useEdit();
  const pillar = pillarOf(wall);
  const field = (size: 'width' | 'depth', label: string): ReactElement => (
    <LengthField
      label={label}
      testID={`field-${size}`}
      valueMm={pillar[size]}
      range={{ min: 2 * WALL_THICKNESS.min, max: PIECE_SIZE.max }}
      onCommit={(mm) =>
        apply(pillarOutcome(floor, { ...pillar, [size]: mm }, pillarWalls(floor, wall)), { quiet: true })
      }
    />
  );
  return (
    <View style={inspectorStyles.fields}>
      <FieldRow>
        {field('width', pillar.isRound ? 'Diameter' : 'Width')}
        {!pillar.isRound && field('depth', 'Depth')}
      </FieldRow>
      <Text variant="caption" tone="muted">
        It is solid, and takes its area from the room.
      </Text>
    </View>
  );
}

/** The catalog's column and shaft are only symbols. */
export function MakeSolid({ floor, piece }: { floor: Floor; piece: FurnitureItem }): ReactElement | null {
  const { apply } = useEdit();
  if (!canBeSolid(piece)) return null;
  return (
    <View style={styles.offer}>
      <Text variant="caption" tone="muted" style={styles.reason}>
        As a symbol it takes no area from the room.
      </Text>
      <Button small tone="tinted" label="Make solid" onPress={() => apply(madeSolid(floor, piece))} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  offer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  reason: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
  third: { flexGrow: 1, flexBasis: '25%' },
});
