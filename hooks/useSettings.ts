/** The user's settings. */
import type { Settings } from '@/types/settings';

import { useAppSelector } from './useStore';

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}
