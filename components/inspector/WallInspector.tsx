/** The Inspector for one wall or several. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { LengthField } from '@/components/length/LengthField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { HueSlider } from '@/components/ui/HueSlider';
import { Text } from '@/components/ui/Text';
import { WALL_LENGTH } from '@/config/limits.config';
import { curveMiddle } from '@/core/geometry/curve';
import { pickById, updateById } from '@/core/plan/changes';
import { joinRun, nextToJoin } from '@/core/plan/edits/walls/splitJoin';
import { setOuterThickness } from '@/core/plan/edits/walls/thickness';
import { setSpan } from '@/core/plan/edits/walls/typedLength';
import { figuresOn, HOLDS_MM, isMeasured, lengthOn } from '@/core/plan/measured/figures';
import { wholeWallOf } from '@/core/plan/rooms/shell';
import { faceLength, type Face } from '@/core/plan/walls/faces';
import { insideOf, stretchesAlong } from '@/core/plan/walls/network';
import { faceForFeature, selectedFeature, selectedPillar } from '@/core/tools/features/featureTools';
import {
  isolated,
  onSameFace,
  splitSelected,
  typedLength,
  typedThickness,
  wallChoice,
} from '@/core/tools/walls/selection';
import { lengthFieldText } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useSettings } from '@/hooks/useSettings';
import { useTypeToFocus } from '@/hooks/useTypeToFocus';

import { FeatureButtons, FeatureInspector, PillarInspector } from './features/FeatureInspector';
import { inspectorStyles, type InspectorProps } from './inspectorParts';
import { MeasuredList, MeasuredRow } from './MeasuredList';
import { PartitionFields } from './PartitionFields';
import { WallShapeFields } from './WallShapeFields';

export function WallInspector({ floor, selection }: InspectorProps): ReactElement {
  const [feature, pillar] = [selectedFeature(floor, selection), selectedPillar(floor, selection)];
  if (feature) return <FeatureInspector floor={floor} feature={feature} />;
  return pillar ? (
    <PillarInspector floor={floor} wall={pillar} />
  ) : (
    <PlainWallInspector floor={floor} selection={selection} />
  );
}

/** The length of a wall across the bays, recesses and projections in it. */
function WholeWallField({ floor, selection, face }: InspectorProps & { face: Face }): ReactElement | null {
  const { apply } = useEdit();
  const { room } = face;
  const whole = room && !face.bulge ? wholeWallOf(floor, room, face) : null;
  if (!room || !whole || faceLength(whole) <= faceLength(face) + HOLDS_MM) return null;
  return (
    <LengthField
      label="Whole wall"
      testID="field-whole-wall"
      valueMm={lengthOn(floor, whole, room)}
      isMeasured={isMeasured(floor, whole, room)}
      range={WALL_LENGTH}
      onCommit={(mm) => apply(onSameFace(selection, setSpan(floor, { ...whole, room }, mm)), { quiet: true })}
    />
  );
}

function PlainWallInspector({ floor, selection }: InspectorProps): ReactElement | null {
  const { edit, apply } = useEdit();
  const { units } = useSettings();
  const lengthFocusKey = useFocusKey('length');
  useTypeToFocus('length');
  const { walls, face, movingEnd } = wallChoice(floor, selection);
  const [wall] = walls;
  if (!wall) return null;

  const { ids } = selection;
  const { floor: cut } = isolated(floor, selection);
  const stored = pickById(floor.walls, ids);
  const thickness = walls.every((each) => each.thickness === wall.thickness) ? wall.thickness : null;
  const isOuter = insideOf(stretchesAlong(cut, wall)) !== null;
  const isThicknessTyped = thickness !== null && walls.every((each) => each.isMeasured);
  const figures = face
    ? (['length', 'arc', 'rise'] as const).flatMap((kind) => figuresOn(floor, face, face.room, kind))
    : [];
  const among = walls.length > 1 ? ids : undefined;
  const joinable = stored.find((each) => nextToJoin(floor, each, among));

  const handleLength = (mm: number): string | null => apply(typedLength(floor, selection, mm, units), { quiet: true });
  const handleHue = (hue: number): void =>
    void edit((now) => ({ ...now, walls: updateById(now.walls, ids, (each) => ({ ...each, hue })) }));

  return (
    <View style={inspectorStyles.fields}>
      <FieldRow>
        {face && (
          <LengthField
            label="Length"
            testID="field-length"
            valueMm={lengthOn(floor, face, face.room)}
            isMeasured={isMeasured(floor, face, face.room)}
            range={WALL_LENGTH}
            focusKey={lengthFocusKey}
            onCommit={handleLength}
          />
        )}
        <LengthField
          label="Thickness"
          testID="field-thickness"
          role="thickness"
          valueMm={thickness}
          isMeasured={isThicknessTyped}
          placeholder="Mixed"
          onCommit={(mm) => apply(typedThickness(floor, selection, mm), { quiet: true })}
        />
      </FieldRow>
      {faceForFeature(floor, selection) && <FeatureButtons floor={floor} selection={selection} />}
      {face && <WholeWallField floor={floor} selection={selection} face={face} />}
      {walls.length === 1 && <PartitionFields floor={floor} selection={selection} wall={stored[0]} />}
      {isOuter && thickness !== null && (
        <ChipRow wrap>
          <Chip
            label="Use for all outer walls"
            icon="scan-outline"
            onPress={() =>
              apply({
                ...onSameFace(selection, setOuterThickness(floor, thickness)),
                notice: 'All outer walls have this thickness.',
              })
            }
          />
        </ChipRow>
      )}
      {face && walls.length === 1 && (
        <WallShapeFields floor={floor} selection={selection} face={face} movingEnd={movingEnd} />
      )}
      <FieldRow>
        {walls.length === 1 && (
          <Button
            small
            tone="outlined"
            label="Split"
            icon="cut-outline"
            onPress={() => apply(splitSelected(floor, stored[0], selection.near ?? curveMiddle(wall)))}
          />
        )}
        {joinable && (
          <Button
            small
            tone="outlined"
            label="Join"
            icon="link-outline"
            onPress={() => apply({ floor: joinRun(floor, joinable, among) })}
          />
        )}
      </FieldRow>
      {face && (
        <Text variant="caption" tone="muted">
          Length is clear, along the blue face. The arrow shows which end moves; tap it to swap.
        </Text>
      )}
      <MeasuredList floor={floor} figures={figures} />
      {isThicknessTyped && (
        <MeasuredRow
          text={`${lengthFieldText(thickness, units, 'thickness')} thick`}
          onRelease={() =>
            edit((now) => ({ ...now, walls: updateById(now.walls, ids, ({ isMeasured: _, ...each }) => each) }))
          }
        />
      )}
      <HueSlider value={wall.hue} onChange={handleHue} />
    </View>
  );
}
