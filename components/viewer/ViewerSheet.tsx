/** The 3D View of one floor, in a dark viewport. */
import { Component, lazy, Suspense, useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { STAGE } from '@/config/viewer.config';
import { floorSolids } from '@/core/drawing/floorSolids';
import type { Floor } from '@/types/plan';

const OrbitView = lazy(() => import('./OrbitView'));

const WIDEST = 1600;

/** expo-gl and three throw where there is no WebGL 2. That must not take the Editor down. */
class GraphicsGuard extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = (): GraphicsGuard['state'] => ({ hasFailed: true });

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="warning-outline"
        title="The 3D View couldn't start"
        message="Restart the app and try again. In a browser, check that graphics acceleration is on."
      />
    );
  }
}

export function ViewerSheet({ floor, onClose }: { floor: Floor; onClose: () => void }): ReactElement {
  const { border } = usePalette();
  const prisms = useMemo(() => floorSolids(floor), [floor]);
  return (
    <Sheet title="3D View" scroll={false} width={WIDEST} onClose={onClose}>
      {prisms.length ? (
        <GraphicsGuard>
          <View style={[styles.viewport, { borderColor: border }]}>
            <Suspense fallback={<ActivityIndicator aria-label="Building the model" size="large" color={STAGE.ink} />}>
              <OrbitView prisms={prisms} label={`3D model of ${floor.name}`} />
            </Suspense>
          </View>
        </GraphicsGuard>
      ) : (
        <EmptyState
          icon="cube-outline"
          title="Nothing to show yet"
          message="Draw a room on this floor to see it in 3D."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    justifyContent: 'center',
    margin: SPACE.md,
    marginTop: 0,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: STAGE.ground,
  },
});
