/** The one field for every length in the app. */
import type { ReactElement } from 'react';

import { describeLength, judgeLength, judgeMillimetres, type LengthRules } from '@/core/units/entry';
import { lengthFieldText } from '@/core/units/format';
import type { LengthRole } from '@/core/units/scale';
import { useSettings } from '@/hooks/useSettings';

import { EntryField, type FieldLooks } from './EntryField';
import type { FieldBasics } from './useFieldEntry';

interface LengthFieldProps extends FieldBasics, FieldLooks {
  valueMm: number | null;
  role?: LengthRole;
  /** In millimetres. By default 0 to 100 m, or a wall's limits for a thickness. */
  range?: LengthRules['range'];
  /** The old value is only a guess, so a number five times larger is taken without a question. */
  rough?: boolean;
}

export function LengthField({
  valueMm,
  role = 'length',
  range,
  rough = false,
  ...field
}: LengthFieldProps): ReactElement {
  const { units } = useSettings();
  const rules: LengthRules = { units, role, range, oldMm: rough ? null : valueMm };
  return (
    <EntryField
      {...field}
      shown={valueMm === null ? '' : lengthFieldText(valueMm, units, role)}
      judge={(text) => judgeLength(text, rules)}
      judgeReading={(mm) => judgeMillimetres(mm, rules)}
      describe={(typed) => describeLength(typed, rules)}
    />
  );
}
