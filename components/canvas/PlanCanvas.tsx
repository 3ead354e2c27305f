/** The drawing area: takes raw touches, and moves its pictures with the camera. */
import { useEffect, useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { REPEATS } from '@/components/interactive/touchGuard';
import { UnderlayFlag } from '@/components/underlay/UnderlayFlag';
import { UnderlayLayer } from '@/components/underlay/UnderlayLayer';
import { useAppSelector } from '@/hooks/useStore';
import { selectFloor } from '@/store/editorSelectors';

import { attachBrowserInput, OWN_LAYER, tipOf } from './browserInput';
import type { CanvasController } from './canvasController';
import { CanvasLayers } from './CanvasLayers';
import { WORLD_MM_PER_PX } from './DrawingSurface';
import { ScaleBar } from './ScaleBar';
import { usePlanPalette } from './usePlanPalette';

interface PlanCanvasProps {
  controller: CanvasController;
  /** Controls that float over the plan. */
  children?: ReactNode;
}

export function PlanCanvas({ controller, children }: PlanCanvasProps): ReactElement {
  const { viewport, fingers } = controller;
  const palette = usePlanPalette();
  const canvas = useRef<View>(null);
  const floorName = useAppSelector((state) => selectFloor(state)?.name);

  const camera = useSharedValue(viewport.camera.get());
  useLayoutEffect(() => viewport.camera.subscribe(() => camera.set(viewport.camera.get())), [camera, viewport]);
  const world = useAnimatedStyle(() => {
    const { x, y, mmPerPx } = camera.get();
    return {
      transform: [{ translateX: -x / mmPerPx }, { translateY: -y / mmPerPx }, { scale: WORLD_MM_PER_PX / mmPerPx }],
    };
  });

  useEffect(() => {
    const view = canvas.current;
    if (!view) return undefined;
    controller.mount(view);
    return attachBrowserInput(view, viewport);
  }, [controller, viewport]);

  // The handler's own pan figures drop the movement before it activates, so only its raw touches are used.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onTouchesDown(({ changedTouches, pointerType }) => controller.press(changedTouches, tipOf(pointerType)))
        .onTouchesMove(({ changedTouches }) => fingers.move(changedTouches))
        .onTouchesUp(({ changedTouches }) => fingers.lift(changedTouches))
        .onTouchesCancelled(() => fingers.cancel()),
    [controller, fingers],
  );

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          {...REPEATS}
          ref={canvas}
          collapsable={false}
          testID="plan-canvas"
          role="img"
          aria-label={`Plan of ${floorName}`}
          onLayout={({ nativeEvent: { layout } }) => controller.resize({ width: layout.width, height: layout.height })}
          style={[styles.canvas, { backgroundColor: palette.paper }]}
        >
          <Animated.View style={[styles.world, OWN_LAYER, world]}>
            <UnderlayLayer controller={controller} />
            <CanvasLayers controller={controller} palette={palette} />
          </Animated.View>
        </View>
      </GestureDetector>
      <ScaleBar viewport={viewport} palette={palette} />
      <UnderlayFlag />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minWidth: 0, minHeight: 0, overflow: 'hidden' },
  canvas: { flex: 1, overflow: 'hidden' },
  world: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 1,
    height: 1,
    transformOrigin: '0px 0px',
    pointerEvents: 'none',
  },
});
