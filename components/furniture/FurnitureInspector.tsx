/** The Inspector for one piece or many. */
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { MakeSolid } from '@/components/inspector/features/FeatureInspector';
import { inspectorStyles } from '@/components/inspector/inspectorParts';
import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { HueSlider } from '@/components/ui/HueSlider';
import { Text } from '@/components/ui/Text';
import { counted, seatCount } from '@/core/furniture/catalog/inventory';
import { isMark } from '@/core/furniture/catalog/marks';
import { turnedInPlace } from '@/core/furniture/edits/arranging';
import { pickById, restack } from '@/core/plan/changes';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { usePieceEdits } from '@/hooks/usePieceEdits';
import { useAppDispatch } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';
import type { Selection } from '@/types/editor';
import type { Floor } from '@/types/plan';

import { AlignButtons } from './AlignButtons';
import { FieldRow } from './FieldRow';
import { FitSummary } from './fit/FitSummary';
import { HeightFields } from './fit/HeightFields';
import { GroupButtons } from './GroupButtons';
import { OnePieceFields } from './OnePieceFields';
import { PieceActions } from './PieceActions';

interface FurnitureInspectorProps {
  floor: Floor;
  selection: Selection;
}

export function FurnitureInspector({ floor, selection: { ids } }: FurnitureInspectorProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { edit } = useEdit();
  const change = usePieceEdits(ids);
  const angleFocusKey = useFocusKey('angle');
  const pieces = pickById(floor.furniture, ids);
  if (!pieces.length) return null;
  const seats = seatCount(pieces);

  const handleLayer = (layer: number): string | null =>
    edit((now) => ({ ...now, furniture: restack(now.furniture, ids, layer) }));

  return (
    <View style={inspectorStyles.fields}>
      {pieces.length === 1 ? (
        <Fragment key={pieces[0].id}>
          <MakeSolid floor={floor} piece={pieces[0]} />
          <OnePieceFields floor={floor} piece={pieces[0]} onChange={change} />
          {!isMark(pieces[0]) && <HeightFields floor={floor} piece={pieces[0]} onChange={change} />}
          <GroupButtons floor={floor} pieces={pieces} />
        </Fragment>
      ) : (
        <>
          {seats > 0 && <Text variant="label">{counted(seats, 'seat')}</Text>}
          <FitSummary floor={floor} pieces={pieces} />
          <PieceActions pieces={pieces} onChange={change} />
          <AlignButtons count={pieces.length} onChange={change} />
          <GroupButtons floor={floor} pieces={pieces} />
          <NumberField
            label="Turn together by"
            testID="field-angle"
            suffix="°"
            value={0}
            focusKey={angleFocusKey}
            onCommit={(degrees) => change((all, now) => turnedInPlace(now, all, degrees), { quiet: true })}
          />
        </>
      )}
      <HueSlider value={pieces[0].hue} onChange={(hue) => change((all) => all.map((piece) => ({ ...piece, hue })))} />
      <NumberField
        integer
        label="Layer"
        testID="field-layer"
        min={1}
        max={floor.furniture.length}
        value={floor.furniture.indexOf(pieces[0]) + 1}
        onCommit={(layer) => handleLayer(layer - 1)}
      />
      <FieldRow>
        <Button small tone="outlined" label="To back" onPress={() => handleLayer(0)} />
        <Button small tone="outlined" label="To front" onPress={() => handleLayer(floor.furniture.length)} />
      </FieldRow>
      <Button
        small
        tone="tinted"
        icon="list-outline"
        label="Piece list"
        onPress={() => dispatch(editorActions.panelShown('pieces'))}
      />
    </View>
  );
}
