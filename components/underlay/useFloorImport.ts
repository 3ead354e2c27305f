/** An import into the open floor. */
import { useCanvas } from '@/contexts/CanvasContext';
import { boxOf } from '@/core/geometry/box';
import { underlayCorners } from '@/core/plan/underlayShape';
import { useAppDispatch } from '@/hooks/useStore';
import { layPicture } from '@/store/thunks/underlayThunks';

import { useImport, type Importing } from './useImport';

export function useFloorImport(): Importing {
  const dispatch = useAppDispatch();
  const canvas = useCanvas();
  return useImport(async (picture) => {
    await dispatch(layPicture(picture));
    const { underlay } = canvas.toolContext().floor;
    if (underlay) canvas.frame(boxOf(underlayCorners(underlay)));
  });
}
