/** A field for an angle or a count. */
import type { ReactElement } from 'react';

import { judgeNumber, numberText, type NumberRules } from '@/core/units/entry';

import { EntryField, type FieldLooks } from './EntryField';
import type { FieldBasics } from './useFieldEntry';

interface NumberFieldProps extends FieldBasics, FieldLooks, NumberRules {
  value: number | null;
}

export function NumberField({ value, suffix = '', min, max, integer, ...field }: NumberFieldProps): ReactElement {
  return (
    <EntryField
      {...field}
      kind="number"
      shown={value === null ? '' : numberText(value, suffix)}
      judge={(text) => judgeNumber(text, { min, max, integer, suffix })}
      describe={(typed) => (typed ? typed.replace(suffix, '') + suffix : 'type a number')}
    />
  );
}
