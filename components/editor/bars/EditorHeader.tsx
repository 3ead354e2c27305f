/** The plan's name and total, and the actions on the whole plan. On a phone it is the only bar above the canvas. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toolIcon } from '@/components/editor/ToolIcon';
import { BAR_HEIGHT } from '@/components/editor/useTypingLayout';
import { ExportButton } from '@/components/export/ExportButton';
import { MeterButton } from '@/components/meter/MeterButton';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useEditorCommands } from '@/hooks/useEditorCommands';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useCompactLayout } from '@/hooks/useWideLayout';
import { editorActions } from '@/store/slices/editorSlice';

import { LockButton } from './LockButton';
import { useExportInMore } from './MoreMenu';
import { PlanTitle } from './PlanTitle';

interface EditorHeaderProps {
  showsMore: boolean;
  onShowMore: (showsMore: boolean) => void;
}

export function EditorHeader({ showsMore, onShowMore }: EditorHeaderProps): ReactElement {
  const { card, border } = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { undo, redo } = useEditorCommands();
  const canUndo = useAppSelector(({ editor }) => editor.past.length > 0);
  const canRedo = useAppSelector(({ editor }) => editor.future.length > 0);
  const showsArea = useAppSelector(({ editor }) => editor.panel === 'area');
  const isCompact = useCompactLayout();
  const hasExport = !useExportInMore();
  const style = isCompact ? styles.lowButton : styles.wideButton;

  return (
    <View style={[styles.header, isCompact ? styles.low : styles.tall, { backgroundColor: card, borderColor: border }]}>
      {isCompact && (
        <IconButton
          caption
          label="Plans"
          icon="chevron-back"
          onPress={() => navigation.navigate('Plans')}
          style={style}
        />
      )}
      <PlanTitle isCompact={isCompact} />
      <IconButton
        caption
        repeats
        label="Undo"
        icon="arrow-undo-outline"
        disabled={!canUndo}
        onPress={undo}
        style={style}
      />
      <IconButton
        caption
        repeats
        label="Redo"
        icon="arrow-redo-outline"
        disabled={!canRedo}
        onPress={redo}
        style={style}
      />
      {!isCompact && <LockButton style={style} />}
      {!isCompact && <MeterButton style={style} />}
      <IconButton
        caption
        label="Area"
        icon={toolIcon('area')}
        active={showsArea}
        onPress={() => dispatch(editorActions.panelShown(showsArea ? null : 'area'))}
        style={style}
      />
      {hasExport && <ExportButton style={style} />}
      {isCompact && (
        <IconButton
          caption
          label="More"
          icon="ellipsis-horizontal"
          active={showsMore}
          onPress={() => onShowMore(!showsMore)}
          style={style}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  tall: { minHeight: 56, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  low: { height: BAR_HEIGHT.header, paddingHorizontal: 2 },
  wideButton: { width: 58 },
  lowButton: { paddingVertical: 0, gap: 0 },
});
