/** The address of a plan's picture. It has the picture drawn where there is none. */
import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { fileUri } from '@/services/files/FileService';
import { drawThumbnail } from '@/store/thunks/planThunks';
import type { PlanRecord } from '@/types/storage';

/** A card that only scrolls past is not worth reading a plan for. */
const SETTLE_MS = 80;

export function useThumbnail({ id, thumbnail, revision }: PlanRecord): string | null {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ id: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const draw = (): Promise<unknown> =>
      // Without a picture the card shows an icon, and opening the plan says what is wrong.
      dispatch(drawThumbnail(id)).catch(() => undefined);
    void Promise.resolve(thumbnail && fileUri(thumbnail).catch(() => null)).then((uri) => {
      if (!isCurrent) return;
      setFound({ id, uri });
      if (!uri) timer = setTimeout(draw, SETTLE_MS);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, id, thumbnail, revision]);

  // The list hands a card that scrolled away to another plan.
  return found?.id === id ? found.uri : null;
}
