/** The fields that set a piece's shape, for a piece on the plan and one of My furniture alike. */
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import type { EntrySource } from '@/components/length/useFieldEntry';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/components/ui/theme';
import { PIECE_SIZE } from '@/config/limits.config';
import { entryOf } from '@/core/furniture/catalog/entries';
import { isMark } from '@/core/furniture/catalog/marks';
import { MOST_SEATS, withLeg, withSize, withWholeSize } from '@/core/furniture/edits/sizing';
import { isRound } from '@/core/furniture/sides';
import { symbolOf } from '@/core/furniture/symbols';
import type { Refusal } from '@/core/plan/refusal';
import type { Reading, WholeSize } from '@/core/units/entry';
import type { LengthUnit } from '@/core/units/scale';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { takeFocus } from '@/services/device/FocusService';
import type { PieceShape } from '@/types/plan';

import { FieldRow } from './FieldRow';

/** Returns the message of a refusal. */
export type Reshape = (change: (shape: PieceShape) => PieceShape | Refusal) => string | null;

interface ShapeFieldsProps {
  shape: PieceShape;
  onReshape: Reshape;
  keepProportions?: boolean;
  /** The sizes are only a starting point, so a bare number is not held against them. */
  rough?: boolean;
}

interface SizeFieldProps extends ShapeFieldsProps {
  dimension: keyof WholeSize;
  label: string;
  inputRef: RefObject<TextInput | null>;
  following?: LengthUnit;
  onRead: (reading: Reading) => void;
  onDone: () => void;
}

function SizeField(props: SizeFieldProps): ReactElement {
  const { shape, onReshape, keepProportions = false, dimension, onRead, ...field } = props;
  const { width, depth, height } = shape;
  const focusKey = useFocusKey(dimension);
  const handleCommit = (mm: number, _source: EntrySource, reading: Reading): string | null => {
    onRead(reading);
    return onReshape((current) =>
      reading.size ? withWholeSize(current, reading.size) : withSize(current, dimension, mm, keepProportions),
    );
  };
  return (
    <LengthField
      {...field}
      narrow
      measures="piece"
      testID={`field-${dimension}`}
      valueMm={shape[dimension]}
      whole={{ width, depth, height, round: isRound(shape) }}
      range={PIECE_SIZE}
      focusKey={focusKey}
      onCommit={handleCommit}
      style={styles.share}
    />
  );
}

/** Width, depth and height. Enter leads from each to the next, and any of them takes the whole size in one go. */
export function SizeFields(props: ShapeFieldsProps): ReactElement {
  const { shape, keepProportions } = props;
  const inputs = { width: useRef<TextInput>(null), depth: useRef<TextInput>(null), height: useRef<TextInput>(null) };
  const lastReading = useRef<Reading | null>(null);
  const [following, setFollowing] = useState<LengthUnit>();
  const labels = { width: isRound(shape) ? 'Diameter' : 'Width', depth: 'Depth', height: 'Height' };
  const shown = (['width', 'depth', 'height'] as const).filter(
    (dimension) => !(dimension === 'depth' && isRound(shape)) && !(dimension === 'height' && isMark(shape)),
  );

  const handleRead = (reading: Reading): void => {
    lastReading.current = reading;
    setFollowing(reading.assumed);
  };
  const handleDone = (index: number): void => {
    const isSettled = lastReading.current?.size || keepProportions || entryOf(shape.catalogKey)?.rigid;
    const next = isSettled || index + 1 === shown.length ? null : inputs[shown[index + 1]].current;
    lastReading.current = null;
    if (next) takeFocus(next);
  };

  return (
    <View style={styles.row}>
      {shown.map((dimension, index) => (
        <SizeField
          {...props}
          key={dimension}
          dimension={dimension}
          label={labels[dimension]}
          inputRef={inputs[dimension]}
          following={following}
          onRead={handleRead}
          onDone={() => handleDone(index)}
        />
      ))}
    </View>
  );
}

/** Legs and seats, for the pieces that have them. */
export function PartFields({ shape, onReshape, rough }: ShapeFieldsProps): ReactElement {
  const { legs, seats } = symbolOf(shape);
  const legField = (leg: 'back' | 'side', label: string): ReactElement => (
    <LengthField
      label={label}
      measures="piece"
      testID={`field-leg-${leg}`}
      valueMm={legs?.[leg] ?? null}
      range={PIECE_SIZE}
      rough={rough}
      onCommit={(mm) => onReshape((current) => withLeg(current, leg, mm))}
    />
  );
  const setSeats = (count: number | null): string | null => onReshape((current) => ({ ...current, seats: count }));

  return (
    <>
      {legs && (
        <FieldRow>
          {legField('back', 'Back leg depth')}
          {legField('side', 'Side leg depth')}
        </FieldRow>
      )}
      {(seats > 0 || shape.seats !== null) && (
        <NumberField
          label="Seats"
          testID="field-seats"
          value={seats}
          integer
          min={0}
          max={MOST_SEATS}
          onCommit={setSeats}
        />
      )}
      {shape.seats !== null && (
        <Button small tone="outlined" label="Let seats follow the size" onPress={() => setSeats(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  share: { flex: 1 },
});
