/** The GL surface, its gestures and its overlay controls. Only this file's imports bring in three and expo-gl. */
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { STAGE } from '@/config/viewer.config';
import type { Prism } from '@/core/drawing/floorSolids';
import type { Size } from '@/core/geometry/camera';

import { FloorStage } from './floorStage';
import type { Orbit } from './orbit';

const TURN_PX = 64;
const ZOOM_STEP = 1.4;
/** In a lower viewport the controls would cover the model, so they stand at its side. */
const LOW_PX = 360;
const CONTROLS: { label: string; icon: IconName; change: (orbit: Orbit) => void }[] = [
  { label: 'Turn left', icon: 'return-up-back', change: (orbit) => orbit.turn(-TURN_PX, 0) },
  { label: 'Turn right', icon: 'return-up-forward', change: (orbit) => orbit.turn(TURN_PX, 0) },
  { label: 'Zoom out', icon: 'remove', change: (orbit) => orbit.magnify(1 / ZOOM_STEP) },
  { label: 'Zoom in', icon: 'add', change: (orbit) => orbit.magnify(ZOOM_STEP) },
  { label: 'Reset view', icon: 'expand-outline', change: (orbit) => orbit.reset() },
];

function GlSurface({ stage, width, height }: Size & { stage: FloorStage }): ReactElement {
  // Wrapped, since a restored context is the same object as the lost one and must be drawn on afresh.
  const [surface, setSurface] = useState<{ gl: ExpoWebGLRenderingContext }>();
  useEffect(() => surface && stage.showOn(surface.gl, { width, height }), [surface, stage, width, height]);
  return <GLView style={[styles.surface, { width, height }]} onContextCreate={(gl) => setSurface({ gl })} />;
}

interface OrbitViewProps {
  prisms: readonly Prism[];
  label: string;
}

export default function OrbitView({ prisms, label }: OrbitViewProps): ReactElement {
  const stage = useMemo(() => new FloorStage(prisms), [prisms]);
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .averageTouches(true)
      .runOnJS(true)
      .onChange(({ changeX, changeY, numberOfPointers }) =>
        stage.steer((orbit) => (numberOfPointers > 1 ? orbit.slide(changeX, changeY) : orbit.turn(changeX, changeY))),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => stage.steer((orbit) => orbit.magnify(scaleChange)));
    return Gesture.Simultaneous(drag, pinch);
  }, [stage]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="viewer-canvas"
          role="img"
          aria-label={label}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) })
          }
          style={StyleSheet.absoluteFill}
        >
          {/* On a device a context keeps the size that it was made with, so a new size gets a new one. */}
          {width * height > 0 && <GlSurface key={`${width} ${height}`} stage={stage} width={width} height={height} />}
        </View>
      </GestureDetector>
      <View style={[styles.overlay, styles.hint]}>
        <Text variant="caption" tone="onFill">
          Drag to turn, pinch to zoom and move
        </Text>
      </View>
      <View style={[styles.overlay, height > 0 && height < LOW_PX ? styles.beside : styles.below]}>
        {CONTROLS.map(({ label: name, icon, change }) => (
          <IconButton
            key={name}
            label={name}
            icon={<Icon name={icon} color={STAGE.ink} />}
            onPress={() => stage.steer(change)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute' },
  overlay: { position: 'absolute', alignSelf: 'center', borderRadius: RADIUS.sm, backgroundColor: STAGE.overlay },
  hint: { top: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, pointerEvents: 'none' },
  beside: { right: SPACE.md },
  below: { bottom: SPACE.md, flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
