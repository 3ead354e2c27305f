/** The Inspector's fields for a single piece. */
import type { ReactElement } from 'react';

import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { SwitchRow } from '@/components/ui/SettingRow';
import { entryOf } from '@/core/furniture/catalog/entries';
import { MAX_PIECE_NAME, pieceName } from '@/core/furniture/catalog/inventory';
import { isMark } from '@/core/furniture/catalog/marks';
import { firstShape, presetsOf, withPreset } from '@/core/furniture/catalog/usualSizes';
import { turnedInPlace } from '@/core/furniture/edits/arranging';
import { reshaped, shapeOf } from '@/core/furniture/edits/sizing';
import { sameValue } from '@/core/plan/changes';
import { isRefusal } from '@/core/plan/refusal';
import { useFocusKey } from '@/hooks/useFocusRequest';
import type { ChangePieces } from '@/hooks/usePieceEdits';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import { editorActions } from '@/store/slices/editorSlice';
import type { Floor, FurnitureItem, PieceShape } from '@/types/plan';

import { FitSummary } from './fit/FitSummary';
import { GapFields } from './fit/GapFields';
import { PieceActions } from './PieceActions';
import { PartFields, SizeFields, type Reshape } from './ShapeFields';

/** More standard sizes than this scroll sideways. */
const MOST_WRAPPED = 6;

interface OnePieceFieldsProps {
  floor: Floor;
  piece: FurnitureItem;
  onChange: ChangePieces;
}

export function OnePieceFields({ floor, piece, onChange }: OnePieceFieldsProps): ReactElement {
  const dispatch = useAppDispatch();
  const proportioned = useAppSelector(({ editor }) => editor.options.proportionedIds);
  const keepProportions = proportioned.includes(piece.id);
  const isWide = useWideLayout();
  const angleFocusKey = useFocusKey('angle');
  const entry = entryOf(piece.catalogKey);
  const { units } = useSettings();
  const saved = useAppSelector(({ library }) => library.saved);
  const first = firstShape(piece, saved, units);
  const presets = entry ? presetsOf(entry, units) : [];

  const handleReshape: Reshape = (change) =>
    onChange(
      ([current], now) => {
        const shape = change(current);
        return isRefusal(shape) ? shape : reshaped(now, current, shape);
      },
      { quiet: true },
    );
  const handleShape = (shape: PieceShape): void => void onChange(([current], now) => reshaped(now, current, shape));
  const handleAngle = (degrees: number): string | null =>
    onChange((pieces, now) => turnedInPlace(now, pieces, degrees - pieces[0].rotation), { quiet: true });
  const handleLabel = (label: string): void =>
    void onChange(([current]) => ({ ...current, label }), { mergeKey: `label-${piece.id}` });
  const handleProportions = (isKept: boolean): void => {
    const others = proportioned.filter((id) => id !== piece.id);
    dispatch(editorActions.optionsChanged({ proportionedIds: isKept ? [...others, piece.id] : others }));
  };
  const fields = { shape: piece, onReshape: handleReshape, keepProportions, rough: entry?.category === 'plain' };

  return (
    <>
      <SizeFields {...fields} />
      {!isMark(piece) && <FitSummary floor={floor} pieces={[piece]} />}
      {presets.length > 0 && (
        <ChipRow wrap={isWide && presets.length <= MOST_WRAPPED}>
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              label={preset.name}
              selected={
                preset.width === piece.width &&
                preset.depth === piece.depth &&
                (preset.height ?? piece.height) === piece.height
              }
              onPress={() => handleShape(withPreset(piece, preset))}
            />
          ))}
        </ChipRow>
      )}
      <PieceActions pieces={[piece]} onChange={onChange} />
      <GapFields floor={floor} piece={piece} onChange={onChange} />
      <NumberField
        label="Angle"
        testID="field-angle"
        suffix="°"
        value={piece.rotation}
        focusKey={angleFocusKey}
        onCommit={handleAngle}
      />
      <PartFields {...fields} />
      {!entry?.rigid && <SwitchRow label="Keep proportions" value={keepProportions} onChange={handleProportions} />}
      {first && !sameValue(shapeOf(first), shapeOf(piece)) && (
        <Button small tone="outlined" icon="arrow-undo-outline" label="Reset size" onPress={() => handleShape(first)} />
      )}
      <Input
        label="Label"
        value={piece.label}
        placeholder={pieceName(piece)}
        maxLength={MAX_PIECE_NAME}
        onChangeText={handleLabel}
      />
    </>
  );
}
