/** The floor that is showing. Each part reads it for itself, so that an edit leaves the layout around them alone. */
import { openFloor, selectFloor } from '@/store/editorSelectors';
import type { Floor } from '@/types/plan';

import { useAppSelector } from './useStore';

export const useFloor = (): Floor => openFloor(useAppSelector(selectFloor));
