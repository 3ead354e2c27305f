/** The canvas's lowest layer: the underlay, which follows a drag before the plan does. */
import { useSyncExternalStore, type ReactElement } from 'react';

import type { CanvasController } from '@/components/canvas/canvasController';
import { useFloor } from '@/hooks/useFloor';

import { UnderlayPicture } from './UnderlayPicture';

export function UnderlayLayer({ controller }: { controller: CanvasController }): ReactElement | null {
  const floor = useFloor();
  const { preview } = controller.session;
  const underlay = useSyncExternalStore(preview.subscribe, () => (preview.get()?.floor ?? floor).underlay);
  return underlay && <UnderlayPicture key={underlay.filePath} planId={floor.planId} underlay={underlay} />;
}
