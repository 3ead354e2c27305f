/** The side panel of a tablet and the bottom sheet of a phone. It takes its room from the canvas, and never covers it. */
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { touchGuard } from '@/components/interactive/touchGuard';
import { FieldScroll } from '@/components/length/FieldScroll';
import { Keypad } from '@/components/length/Keypad';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useActiveField, useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { pieceName } from '@/core/furniture/catalog/inventory';
import { pickById } from '@/core/plan/changes';
import { useEditorCommands } from '@/hooks/useEditorCommands';
import { useFloor } from '@/hooks/useFloor';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useShortLayout, useWideLayout } from '@/hooks/useWideLayout';
import { KEEPS_FOCUS } from '@/services/device/FocusService';
import { selectSelection } from '@/store/editorSelectors';
import { editorActions } from '@/store/editorSlice';

import { INSPECTORS, PANELS, TOOL_PANELS } from './panelContent';

const SIDE_WIDTH = 328;
/** Shares of a phone's height. */
const SHEET_HEIGHT = { list: 0.46, form: 0.3, typing: 0.19 };

interface FrameProps {
  title: string;
  actions?: ReactNode;
  /** The content is a list that scrolls by itself. */
  isList?: boolean;
  children: ReactNode;
}

function PanelFrame({ title, actions, isList = false, children }: FrameProps): ReactElement {
  const { card, border } = usePalette();
  const isWide = useWideLayout();
  const { height } = useWindowDimensions();
  const isTyping = useKeypadOpen();
  const isCramped = useShortLayout() && isTyping;
  const hasHead = (isWide || !!actions) && !isCramped;
  const limit = height * SHEET_HEIGHT[isTyping ? 'typing' : isList ? 'list' : 'form'];
  const size = isWide ? styles.fill : isList ? { height: limit } : { maxHeight: limit };
  useLayoutEffect(() => touchGuard.layoutChanged());
  return (
    <View
      testID="editor-panel"
      style={[isWide ? styles.side : styles.sheet, { backgroundColor: card, borderColor: border }]}
    >
      <View style={[styles.yielding, size]}>
        {hasHead && (
          <View style={[styles.head, isWide && styles.sideHead]}>
            <Text role="heading" variant="subtitle" numberOfLines={1} style={styles.fill}>
              {title}
            </Text>
            {actions}
          </View>
        )}
        {isList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <FieldScroll key={title} contentContainerStyle={[styles.form, !hasHead && styles.bareForm]}>
            {children}
          </FieldScroll>
        )}
      </View>
      <Keypad />
    </View>
  );
}

export function EditorPanel(): ReactElement | null {
  const floor = useFloor();
  const dispatch = useAppDispatch();
  const { claimTouch } = useActiveField();
  const { removeSelection } = useEditorCommands();
  const panel = useAppSelector(({ editor }) => editor.panel && PANELS[editor.panel]);
  const tool = useAppSelector(({ editor }) => editor.tool);
  const selection = useAppSelector(selectSelection);

  if (panel) {
    const handleClose = (): void =>
      void dispatch(tool === 'furniture' ? editorActions.toolChosen('select') : editorActions.panelShown(null));
    return (
      <PanelFrame title={panel.title} isList actions={<IconButton label="Close" icon="close" onPress={handleClose} />}>
        <panel.Content floor={floor} />
      </PanelFrame>
    );
  }

  const inspector = selection && INSPECTORS[selection.kind];
  if (selection && inspector) {
    const [piece] = selection.kind === 'furniture' ? pickById(floor.furniture, selection.ids) : [];
    const name = piece ? pieceName(piece) : inspector.title;
    const actions = (
      <>
        {/* A touch elsewhere would commit half-typed text first, and leave that as a step for Undo to return to. */}
        <View {...KEEPS_FOCUS} onTouchStart={claimTouch}>
          <IconButton label="Delete" icon="trash-outline" danger onPress={removeSelection} />
        </View>
        <IconButton label="Close" icon="close" onPress={() => dispatch(editorActions.selected(null))} />
      </>
    );
    return (
      <PanelFrame
        title={selection.ids.length > 1 ? `${selection.ids.length} ${inspector.plural}` : name}
        actions={actions}
      >
        <inspector.Content key={selection.ids[0]} floor={floor} selection={selection} />
      </PanelFrame>
    );
  }

  const own = TOOL_PANELS[tool];
  if (!own) return null;
  return (
    <PanelFrame title={own.title}>
      <own.Content floor={floor} />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  yielding: { flexShrink: 1 },
  side: { width: SIDE_WIDTH, borderLeftWidth: StyleSheet.hairlineWidth },
  sheet: {
    // The system's keyboard can leave less room than the sheet asks for.
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    boxShadow: '0px -2px 10px rgba(0, 0, 0, 0.1)',
  },
  head: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  sideHead: { minHeight: 56 },
  form: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  bareForm: { paddingTop: SPACE.md },
});
