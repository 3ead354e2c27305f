/** The page's title, and the line under it. Both are kept with the plan. */
import type { ReactElement } from 'react';

import { Input } from '@/components/ui/Input';
import { CAPTION_LENGTH } from '@/config/export.config';
import { now } from '@/core/plan/blank';
import { useAppDispatch } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';
import type { Plan } from '@/types/plan';

const FIELDS = [
  ['title', 'Title'],
  ['subtitle', 'Line under the title'],
] as const;

export function TitleFields({ plan, onTyping }: { plan: Plan; onTyping: (isTyping: boolean) => void }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      {FIELDS.map(([field, label]) => (
        <Input
          key={field}
          label={label}
          placeholder={field === 'title' ? plan.name : 'An address or a disclaimer'}
          defaultValue={plan[field]}
          maxLength={CAPTION_LENGTH[field]}
          returnKeyType="done"
          onFocus={() => onTyping(true)}
          onBlur={() => onTyping(false)}
          onChangeText={(text) => dispatch(editorActions.planAmended({ [field]: text, modifiedAt: now() }))}
        />
      ))}
    </>
  );
}
