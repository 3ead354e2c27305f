/** The one field for every length in the app. */
import type { ReactElement } from 'react';

import { describeLength, judgeLength, judgeMillimetres, type LengthRules, type Verdict } from '@/core/units/entry';
import { lengthFieldText } from '@/core/units/format';
import type { LengthRole } from '@/core/units/scale';
import { judgeWholeSize, wholeSizeLabel, type SizeToReplace } from '@/core/units/wholeSize';
import { useSettings } from '@/hooks/useSettings';

import { EntryField, type FieldLooks } from './EntryField';
import type { FieldBasics } from './useFieldEntry';

interface LengthFieldProps extends FieldBasics, FieldLooks, Pick<LengthRules, 'rough' | 'measures' | 'following'> {
  valueMm: number | null;
  role?: LengthRole;
  /** In millimetres. By default 0 to 100 m, or a wall's limits for a thickness. */
  range?: LengthRules['range'];
  /** With a piece's present sizes, the field also takes "235 x 98 x 83 cm", and commits it as the reading's `size`. */
  whole?: SizeToReplace;
}

export function LengthField(props: LengthFieldProps): ReactElement {
  const { valueMm, role = 'length', range, rough, measures, following, whole, ...field } = props;
  const { units } = useSettings();
  const rules: LengthRules = { units, role, range, rough, measures, following, oldMm: valueMm };
  const judgeWhole = (text: string | null): Verdict | null =>
    whole && text ? judgeWholeSize(text, whole, units) : null;

  const describe = (typed: string | null): string => {
    const verdict = judgeWhole(typed);
    return whole && verdict?.kind === 'accepted' && verdict.size
      ? wholeSizeLabel(verdict.size, whole, units)
      : describeLength(typed, rules);
  };

  return (
    <EntryField
      {...field}
      kind={whole ? 'size' : 'length'}
      shown={valueMm === null ? '' : lengthFieldText(valueMm, units, role)}
      judge={(text) => judgeWhole(text) ?? judgeLength(text, rules)}
      judgeReading={(mm) => judgeMillimetres(mm, rules)}
      describe={describe}
    />
  );
}
