/** The Editor's layout for an open plan. */
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CanvasController } from '@/components/canvas/canvasController';
import { PlanCanvas } from '@/components/canvas/PlanCanvas';
import { usePlanPalette } from '@/components/canvas/usePlanPalette';
import { SaveBanner } from '@/components/storage/SaveBanner';
import { useActiveField } from '@/contexts/ActiveFieldContext';
import { CanvasContext } from '@/contexts/CanvasContext';
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import type { Outcome } from '@/core/tools/types';
import { applyAndTell } from '@/hooks/useEdit';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useAppStore } from '@/hooks/useStore';
import { useCompactLayout, useWideLayout } from '@/hooks/useWideLayout';
import { haptics } from '@/services/device/HapticsService';

import { EditorHeader } from './bars/EditorHeader';
import { FloorBadge } from './bars/FloorBadge';
import { FloorBar } from './bars/FloorBar';
import { MoreMenu } from './bars/MoreMenu';
import { Toolbar } from './bars/Toolbar';
import { CanvasButtons } from './CanvasButtons';
import { EditorPanel } from './EditorPanel';

function useCanvasController(): CanvasController {
  const store = useAppStore();
  const toast = useToast();
  const dialogs = useDialogs();
  const { leaveActiveField } = useActiveField();
  const [controller] = useState(() => {
    const apply = (outcome: Outcome): void => {
      const refusal = applyAndTell({ store, toast, flash: (marks) => made.flash(marks) }, outcome);
      if (refusal) haptics.warning();
      else if (outcome.floor && outcome.focus) haptics.success();
    };
    const made: CanvasController = new CanvasController(store, (outcome) => {
      const { focus, question, prompt } = outcome;
      if (!focus) leaveActiveField();
      if (question) void dialogs.confirm(question).then((isYes) => isYes && apply(outcome));
      else apply(outcome);
      if (prompt) void dialogs.prompt(prompt.wording).then((text) => text && apply(prompt.answered(text)));
    });
    return made;
  });
  useEffect(() => store.subscribe(controller.follow), [controller, store]);
  return controller;
}

function Shortcuts(): null {
  useShortcuts();
  return null;
}

export function Workspace(): ReactElement {
  const controller = useCanvasController();
  const { paper } = usePlanPalette();
  const isWide = useWideLayout();
  const { width, height } = useWindowDimensions();
  const isCompact = useCompactLayout();
  const [showsMore, setShowsMore] = useState(false);
  const hasRail = isWide && width > height;
  return (
    <CanvasContext value={controller}>
      <Shortcuts />
      <EditorHeader showsMore={showsMore} onShowMore={setShowsMore} />
      <SaveBanner />
      <View style={[styles.body, isWide && styles.beside, { backgroundColor: paper }]}>
        <View style={styles.body}>
          {!isCompact && <FloorBar />}
          <View style={[styles.body, styles.beside]}>
            {hasRail && <Toolbar isRail />}
            <PlanCanvas controller={controller}>
              <CanvasButtons onFit={controller.fit} />
              {isCompact && !showsMore && <FloorBadge onPress={() => setShowsMore(true)} />}
            </PlanCanvas>
          </View>
        </View>
        <EditorPanel />
        {isCompact && showsMore && <MoreMenu controller={controller} onClose={() => setShowsMore(false)} />}
      </View>
      {!hasRail && <Toolbar isRail={false} />}
    </CanvasContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: 'row' },
});
