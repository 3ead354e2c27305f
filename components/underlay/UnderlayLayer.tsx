/** The canvas's lowest layer: the underlay, which follows a drag before the plan does. */
import { useSyncExternalStore, type ReactElement } from 'react';

import type { CanvasController } from '@/components/canvas/canvasController';
import type { Floor } from '@/types/plan';

import { UnderlayPicture } from './UnderlayPicture';

interface UnderlayLayerProps {
  controller: CanvasController;
  floor: Floor;
}

export function UnderlayLayer({ controller, floor }: UnderlayLayerProps): ReactElement | null {
  const { preview } = controller.session;
  const underlay = useSyncExternalStore(preview.subscribe, () => (preview.get()?.floor ?? floor).underlay);
  return underlay && <UnderlayPicture key={underlay.filePath} planId={floor.planId} underlay={underlay} />;
}
