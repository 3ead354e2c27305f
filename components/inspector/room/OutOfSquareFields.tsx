/** Four sides and a diagonal, one after another, and a second diagonal as a check. */
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { inspectorStyles, type RoomPartProps } from '@/components/inspector/inspectorParts';
import { LengthField } from '@/components/length/LengthField';
import type { EntrySource } from '@/components/length/useFieldEntry';
import { Text } from '@/components/ui/Text';
import { WALL_LENGTH } from '@/config/limits.config';
import { distance, roundMm } from '@/core/geometry/vector';
import {
  endsOfFigure,
  QUAD_FIGURES,
  quadFigure,
  surveyQuad,
  type QuadSurvey,
} from '@/core/plan/edits/rooms/outOfSquare';
import { lengthFieldText, lengthLabel } from '@/core/units/format';
import { useEdit } from '@/hooks/useEdit';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { QuadFigure } from '@/types/editor';
import type { Room } from '@/types/plan';

import { TapingRow } from './TapingFields';

const LABELS: Record<QuadFigure, string> = {
  top: 'Top',
  right: 'Right',
  bottom: 'Bottom',
  left: 'Left',
  diagonal: 'Diagonal ↘',
};
/** A tape read to the centimetre leaves the second diagonal this far out. */
const AGREES_MM = 20;

function CheckField({ room }: { room: Room }): ReactElement {
  const { units } = useSettings();
  const [taped, setTaped] = useState<number | null>(null);
  const [a, b] = endsOfFigure(room, 'check');
  const expected = roundMm(distance(a, b));
  const off = Math.abs((taped ?? expected) - expected);
  const verdict =
    off <= AGREES_MM
      ? `The figures agree within ${lengthLabel(off, units)}.`
      : `The figures disagree by ${lengthLabel(off, units)}: the others make it ${lengthFieldText(expected, units)}. Measure again.`;
  return (
    <>
      <LengthField
        label="Second diagonal ↙"
        testID="field-second-diagonal"
        placeholder="To check"
        valueMm={taped}
        range={WALL_LENGTH}
        onCommit={setTaped}
      />
      {taped !== null && (
        <Text role="alert" variant="caption" tone={off <= AGREES_MM ? 'normal' : 'warning'} testID="diagonal-check">
          {verdict}
        </Text>
      )}
    </>
  );
}

export function OutOfSquareFields({ floor, selection, room }: RoomPartProps): ReactElement {
  const { apply } = useEdit();
  const { units } = useSettings();
  const focus = useAppSelector(({ editor }) => editor.focus);
  // Four sides alone fix no shape, so they wait here for the diagonal.
  const [waiting, setWaiting] = useState<Partial<QuadSurvey>>({});
  // The slip may lie in another figure, so a refused one is tried again with the next.
  const refused = useRef<Partial<QuadSurvey> | null>(null);
  const present = (figure: QuadFigure): number => waiting[figure] ?? quadFigure(floor, room, figure).mm;
  const isSurveyed = quadFigure(floor, room, 'diagonal').isMeasured;

  const ask = (asking: QuadFigure): void =>
    void apply({ selection: { ...selection, taping: { kind: 'quad', asking } }, focus: asking });
  const askAfter = (figure: QuadFigure): void => {
    const next = QUAD_FIGURES.at(QUAD_FIGURES.indexOf(figure) + 1);
    if (next && !refused.current) ask(next);
  };
  const handleCommit = (figure: QuadFigure, mm: number, source: EntrySource): string | null => {
    const typed = { ...waiting, ...refused.current, [figure]: mm };
    const survey = Object.fromEntries(QUAD_FIGURES.map((each) => [each, typed[each] ?? present(each)])) as QuadSurvey;
    const isComplete = typed.diagonal !== undefined || isSurveyed;
    const refusal = isComplete
      ? apply({ floor: surveyQuad(floor, room, survey, units), own: [room.id] }, { quiet: true })
      : null;
    refused.current = refusal ? typed : null;
    if (!refusal) setWaiting(isComplete ? {} : typed);
    if (source === 'meter') askAfter(figure);
    return refusal;
  };
  const field = (figure: QuadFigure): ReactElement => (
    <LengthField
      rough
      label={LABELS[figure]}
      testID={`field-${figure}`}
      valueMm={present(figure)}
      isMeasured={waiting[figure] === undefined && quadFigure(floor, room, figure).isMeasured}
      range={WALL_LENGTH}
      focusKey={focus.field === figure && focus.count}
      onCommit={(mm, source) => handleCommit(figure, mm, source)}
      onDone={() => askAfter(figure)}
    />
  );

  return (
    <View style={inspectorStyles.fields}>
      <FieldRow>
        {field('top')}
        {field('right')}
      </FieldRow>
      <FieldRow>
        {field('bottom')}
        {field('left')}
      </FieldRow>
      <TapingRow selection={selection}>{field('diagonal')}</TapingRow>
      {isSurveyed ? (
        <CheckField room={room} />
      ) : (
        <Text variant="caption" tone="muted">
          The room takes its shape once the diagonal, from top left to bottom right, is typed.
        </Text>
      )}
    </View>
  );
}
