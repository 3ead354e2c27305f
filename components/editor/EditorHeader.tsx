/** The plan's name and total, and the actions on the whole plan. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportButton } from '@/components/export/ExportButton';
import { MeterButton } from '@/components/meter/MeterButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { BASIS_WORDS, totalArea } from '@/core/plan/rooms/totals';
import { areaLabel } from '@/core/units/format';
import { useEditorCommands } from '@/hooks/useEditorCommands';
import { useFloor } from '@/hooks/useFloor';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWideLayout } from '@/hooks/useWideLayout';
import { editorActions } from '@/store/editorSlice';
import { toggleLock } from '@/store/editThunks';

import { toolIcon } from './ToolIcon';

function Headline(): ReactElement {
  const basis = useAppSelector(({ editor }) => editor.plan?.headline ?? 'net');
  const total = areaLabel(totalArea([useFloor()], basis), useSettings().units);
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {total} {BASIS_WORDS[basis].short}
    </Text>
  );
}

export function EditorHeader(): ReactElement {
  const { card, border } = usePalette();
  const dispatch = useAppDispatch();
  const { undo, redo } = useEditorCommands();
  const name = useAppSelector(({ editor }) => editor.plan?.name);
  const isLocked = useAppSelector(({ editor }) => editor.plan?.locked);
  const canUndo = useAppSelector(({ editor }) => editor.past.length > 0);
  const canRedo = useAppSelector(({ editor }) => editor.future.length > 0);
  const showsArea = useAppSelector(({ editor }) => editor.panel === 'area');
  const shared = { caption: true, style: useWideLayout() && styles.wideButton };

  return (
    <View style={[styles.header, { backgroundColor: card, borderColor: border }]}>
      <View style={styles.names}>
        <Text role="heading" variant="subtitle" numberOfLines={1}>
          {name}
        </Text>
        <Headline />
      </View>
      <IconButton {...shared} repeats label="Undo" icon="arrow-undo-outline" disabled={!canUndo} onPress={undo} />
      <IconButton {...shared} repeats label="Redo" icon="arrow-redo-outline" disabled={!canRedo} onPress={redo} />
      <IconButton
        {...shared}
        label="Lock"
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        active={isLocked}
        onPress={() => dispatch(toggleLock())}
      />
      <MeterButton style={shared.style} />
      <IconButton
        {...shared}
        label="Area"
        icon={toolIcon('area')}
        active={showsArea}
        onPress={() => dispatch(editorActions.panelShown(showsArea ? null : 'area'))}
      />
      <ExportButton style={shared.style} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  names: { flex: 1 },
  wideButton: { width: 58 },
});
