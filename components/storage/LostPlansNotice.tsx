/** Says so when plans that the list knew are no longer in storage. It stays, over restarts too, until it is answered. */
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { plansActions } from '@/store/slices/plansSlice';

import { Notice } from './Notice';

const MOST_NAMED = 5;

export function LostPlansNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const names = useAppSelector((state) => state.plans.lostNames);
  if (names.length === 0) return null;
  const named = names.slice(0, MOST_NAMED).map((name) => `“${name}”`);
  const rest = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '';
  return (
    <Notice
      title={`${names.length === 1 ? 'A plan is' : `${names.length} plans are`} gone from storage`}
      message={`Something outside the app, such as clearing site data or freeing space, removed ${named.join(', ')}${rest}. Open an exported native file, or restore a backup in Settings.`}
      action={{ label: 'OK', onPress: () => dispatch(plansActions.lossSeen()) }}
    />
  );
}
