/** What a phone's header has no room for: the floors, and the rarer actions. It drops over the canvas. */
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CanvasController } from '@/components/canvas/canvasController';
import { ExportButton } from '@/components/export/ExportButton';
import { FloorTabs } from '@/components/floors/FloorTabs';
import { MeterButton } from '@/components/meter/MeterButton';
import { FLOATING_SHADOW, RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { UnderlayButton } from '@/components/underlay/UnderlayButton';
import { ViewerButton } from '@/components/viewer/ViewerButton';
import { useAppStore } from '@/hooks/useStore';

import { LockButton } from './LockButton';

const EXPORT_IN_HEADER_FROM = 370;

export const useExportInMore = (): boolean => useWindowDimensions().width < EXPORT_IN_HEADER_FROM;

interface MoreMenuProps {
  controller: CanvasController;
  onClose: () => void;
}

export function MoreMenu({ controller, onClose }: MoreMenuProps): ReactElement {
  const { card, border } = usePalette();
  const store = useAppStore();
  const hasExport = useExportInMore();

  useEffect(() => controller.touchCount.subscribe(onClose), [controller, onClose]);
  useEffect(() => {
    const opened = store.getState().editor;
    return store.subscribe(() => {
      const { tool, panel } = store.getState().editor;
      if (tool !== opened.tool || panel !== opened.panel) onClose();
    });
  }, [store, onClose]);

  return (
    <View testID="more-menu" style={[styles.menu, { backgroundColor: card, borderColor: border }]}>
      <FloorTabs />
      <View style={[styles.actions, { borderColor: border }]}>
        <LockButton style={styles.action} />
        <MeterButton style={styles.action} />
        <UnderlayButton />
        <ViewerButton />
        {hasExport && <ExportButton style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    width: 320,
    maxWidth: '97%',
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    ...FLOATING_SHADOW,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  action: { minWidth: 52 },
});
