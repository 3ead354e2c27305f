/** The tools: a rail beside the canvas, or a row under it. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/editorSlice';
import type { ToolName } from '@/types/editor';

import { toolIcon } from './ToolIcon';

const TOOL_BUTTONS = [
  { tool: 'select', label: 'Select' },
  { tool: 'room', label: 'Room' },
  { tool: 'wall', label: 'Wall' },
  { tool: 'opening', label: 'Opening' },
  { tool: 'furniture', label: 'Furniture' },
  { tool: 'measure', label: 'Measure' },
  { tool: 'note', label: 'Note' },
] as const satisfies { tool: ToolName; label: string }[];

export function Toolbar({ isRail }: { isRail: boolean }): ReactElement {
  const { card, border } = usePalette();
  const dispatch = useAppDispatch();
  const active = useAppSelector(({ editor }) => editor.tool);
  const ground = { backgroundColor: card, borderColor: border };
  const buttons = TOOL_BUTTONS.map(({ tool, label }) => (
    <IconButton
      key={tool}
      label={label}
      caption
      icon={toolIcon(tool)}
      active={tool === active}
      onPress={() => dispatch(editorActions.toolChosen(tool))}
      style={isRail ? styles.railButton : styles.rowButton}
    />
  ));
  if (!isRail) return <View style={[styles.row, ground]}>{buttons}</View>;
  return (
    <ScrollView
      style={[styles.rail, ground]}
      contentContainerStyle={styles.railContent}
      keyboardShouldPersistTaps="handled"
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', padding: SPACE.xs, borderTopWidth: StyleSheet.hairlineWidth },
  rowButton: { flex: 1, maxWidth: 88, height: 50, paddingHorizontal: 0 },
  rail: { flexGrow: 0, borderRightWidth: StyleSheet.hairlineWidth },
  railContent: { padding: 6, gap: SPACE.xs },
  railButton: { width: 64, height: 58 },
});
