/** The two pictures of the canvas: the still plan, and over it whatever moves. */
import { useMemo, useSyncExternalStore, type ReactElement } from 'react';

import type { DisplayList } from '@/core/drawing/displayList';
import { drawFloor } from '@/core/drawing/drawFloor';
import { drawGrid } from '@/core/drawing/drawGrid';
import type { PlanPalette } from '@/core/drawing/palette';
import { boxHolds } from '@/core/geometry/box';
import { viewedBox } from '@/core/geometry/camera';
import { drawMarks, markBoxes } from '@/core/tools/marks';
import { marksWith } from '@/core/tools/registry';
import { useFloor } from '@/hooks/useFloor';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloorBelow } from '@/store/editorSelectors';
import type { Floor } from '@/types/plan';

import type { CanvasController } from './canvasController';
import { croppedSurface } from './croppedSurface';
import { DrawingSurface } from './DrawingSurface';
import { useMarksOverWords } from './useMarksOverWords';
import type { Surface } from './viewport';
import { windowToDraw } from './windowToDraw';

interface LayerProps {
  controller: CanvasController;
  floor: Floor;
  surface: Surface;
  palette: PlanPalette;
}

const NO_GRID: DisplayList = { shapes: [], labels: [] };

function StillLayer({ controller, floor, surface, palette }: LayerProps): ReactElement {
  const { units, gridMm } = useSettings();
  const lifted = useSyncExternalStore(controller.session.lifted.subscribe, controller.session.lifted.get);
  const below = useAppSelector(selectFloorBelow);
  const outside = useAppSelector(({ editor }) => editor.options.measureOutside);
  const { mmPerPx } = surface;
  const marks = useMarksOverWords(controller, mmPerPx);
  const inView = useMemo(() => viewedBox(surface, surface), [surface]);
  const window = windowToDraw(below ? [floor, below] : [floor], inView);

  const step = floor.underlay ? 0 : gridMm;
  const grid = useMemo(
    () => (step ? drawGrid({ palette, units, mmPerPx, window: inView }, step) : NO_GRID),
    [inView, mmPerPx, palette, step, units],
  );
  const plan = useMemo(() => {
    const includes = lifted.size ? (id: string) => !lifted.has(id) : undefined;
    return drawFloor(floor, { palette, units, mmPerPx, window, showsClashes: true, below, outside, marks, includes });
  }, [below, floor, lifted, marks, mmPerPx, outside, palette, units, window]);
  const lists = [grid, plan];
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
    const inView = viewedBox(surface, surface);
    lists.unshift(
      drawFloor(preview.floor, {
        palette,
        units: settings.units,
        mmPerPx,
        showsClashes: true,
        window: boxHolds(inView, preview.reach) ? preview.reach : inView,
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
