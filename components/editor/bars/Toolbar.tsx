/** The tools: a rail beside the canvas, or a row under it. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { toolIcon } from '@/components/editor/ToolIcon';
import { BAR_HEIGHT, useTypingLayout } from '@/components/editor/useTypingLayout';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useShortLayout, useWideLayout } from '@/hooks/useWideLayout';
import { editorActions } from '@/store/slices/editorSlice';
import type { ToolName } from '@/types/editor';

const TOOL_BUTTONS = [
  { tool: 'select', label: 'Select' },
  { tool: 'room', label: 'Room' },
  { tool: 'wall', label: 'Wall' },
  { tool: 'opening', label: 'Opening' },
  { tool: 'furniture', label: 'Furniture' },
  { tool: 'measure', label: 'Measure' },
  { tool: 'note', label: 'Note' },
] as const satisfies { tool: ToolName; label: string }[];

/** Below this width, “Furniture” no longer fits its seventh of the row. */
const CROWDED_BELOW = 360;

export function Toolbar({ isRail }: { isRail: boolean }): ReactElement | null {
  const { card, border } = usePalette();
  const dispatch = useAppDispatch();
  const active = useAppSelector(({ editor }) => editor.tool);
  const isShort = useShortLayout();
  const isWide = useWideLayout();
  const { hasRoomForTools } = useTypingLayout();
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = !isRail && width / Math.min(fontScale, 1.2) < CROWDED_BELOW;
  const givesWay = useKeypadOpen() && !isWide && !hasRoomForTools;
  if (givesWay) return null;
  const ground = { backgroundColor: card, borderColor: border };
  const buttons = TOOL_BUTTONS.map(({ tool, label }) => (
    <IconButton
      key={tool}
      label={label}
      caption
      narrow={isCrowded}
      icon={toolIcon(tool)}
      active={tool === active}
      onPress={() => dispatch(editorActions.toolChosen(tool))}
      style={isRail ? [styles.railButton, isShort && styles.lowRailButton] : styles.rowButton}
    />
  ));
  if (!isRail) return <View style={[styles.row, ground]}>{buttons}</View>;
  return (
    <ScrollView
      style={[styles.rail, ground]}
      contentContainerStyle={isShort ? styles.lowRailContent : styles.railContent}
      keyboardShouldPersistTaps="handled"
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    height: BAR_HEIGHT.tools,
    padding: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  rowButton: { flex: 1, maxWidth: 88, paddingVertical: 0, paddingHorizontal: 0 },
  rail: { flexGrow: 0, borderRightWidth: StyleSheet.hairlineWidth },
  railContent: { padding: 6, gap: SPACE.xs },
  railButton: { width: 64, height: 58 },
  lowRailContent: { padding: 2 },
  lowRailButton: { height: TOUCH, paddingVertical: 0, gap: 0 },
});
