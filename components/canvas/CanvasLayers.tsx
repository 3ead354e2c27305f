/** The two pictures of the canvas: the still plan, and over it whatever moves. */
import { useMemo, useSyncExternalStore, type ReactElement } from 'react';

import { drawFloor } from '@/core/drawing/drawFloor';
import { drawGrid } from '@/core/drawing/drawGrid';
import type { PlanPalette } from '@/core/drawing/palette';
import type { PlanView } from '@/core/drawing/view';
import { boxHolds } from '@/core/geometry/box';
import { viewedBox } from '@/core/geometry/camera';
import { drawMarks, markBoxes } from '@/core/tools/marks';
import { marksWith } from '@/core/tools/registry';
import { useFloor } from '@/hooks/useFloor';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloorBelow } from '@/store/editorSelectors';
import type { Floor } from '@/types/plan';
import type { Units } from '@/types/settings';

import type { CanvasController } from './canvasController';
import { croppedSurface } from './croppedSurface';
import { DrawingSurface } from './DrawingSurface';
import { useMarksOverWords } from './useMarksOverWords';
import type { Surface } from './viewport';

interface LayerProps {
  controller: CanvasController;
  floor: Floor;
  surface: Surface;
  palette: PlanPalette;
}

const viewOf = (surface: Surface, palette: PlanPalette, units: Units): PlanView => ({
  palette,
  units,
  mmPerPx: surface.mmPerPx,
  window: viewedBox(surface, surface),
  showsClashes: true,
});

function StillLayer({ controller, floor, surface, palette }: LayerProps): ReactElement {
  const { units, gridMm } = useSettings();
  const lifted = useSyncExternalStore(controller.session.lifted.subscribe, controller.session.lifted.get);
  const view = useMemo(() => viewOf(surface, palette, units), [palette, surface, units]);
  const step = floor.underlay ? 0 : gridMm;
  const grid = useMemo(() => (step ? drawGrid(view, step) : { shapes: [], labels: [] }), [step, view]);
  const below = useAppSelector(selectFloorBelow);
  const marks = useMarksOverWords(controller, surface.mmPerPx);
  const lists = useMemo(
    () => [
      grid,
      drawFloor(floor, { ...view, below, marks, includes: lifted.size ? (id) => !lifted.has(id) : undefined }),
    ],
    [below, floor, grid, lifted, marks, view],
  );
  return <DrawingSurface surface={surface} lists={lists} isStill testID="plan-picture" />;
}

function LiveLayer({ controller, floor, surface, palette }: LayerProps): ReactElement {
  'use no memo';
  const settings = useSettings();
  // The whole editor state, and no memo, since any of it can change the marks through the controller.
  const { tool } = useAppSelector(({ editor }) => editor);
  const preview = useSyncExternalStore(controller.session.preview.subscribe, controller.session.preview.get);
  const flashed = useSyncExternalStore(controller.flashed.subscribe, controller.flashed.get);
  const { mmPerPx } = surface;

  const marks = preview?.marks ?? [
    ...marksWith(tool, { ...controller.toolContext(), mmPerPx }),
    ...(flashed?.floor === floor ? flashed.marks : []),
  ];
  const lists = [drawMarks(marks, palette, mmPerPx)];
  if (preview?.ids.size) {
    const view = viewOf(surface, palette, settings.units);
    lists.unshift(
      drawFloor(preview.floor, {
        ...view,
        window: boxHolds(view.window, preview.reach) ? preview.reach : view.window,
        includes: (id) => preview.ids.has(id),
        isOverlay: true,
        marks: markBoxes(marks, mmPerPx),
      }),
    );
  }
  return <DrawingSurface surface={croppedSurface(surface, lists)} lists={lists} testID="plan-overlay" />;
}

export function CanvasLayers({ controller, palette }: Pick<LayerProps, 'controller' | 'palette'>): ReactElement | null {
  const floor = useFloor();
  const picture = useSyncExternalStore(controller.viewport.picture.subscribe, controller.viewport.picture.get);
  if (!picture) return null;
  return (
    <>
      <StillLayer controller={controller} floor={floor} surface={picture.whole} palette={palette} />
      <LiveLayer controller={controller} floor={floor} surface={picture.seen} palette={palette} />
    </>
  );
}
