/** Chooses what the Editor's panel shows, and its title and buttons. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useActiveField } from '@/contexts/ActiveFieldContext';
import { pieceName } from '@/core/furniture/catalog/inventory';
import { pickById } from '@/core/plan/changes';
import { featureName } from '@/core/tools/features/featureTools';
import { useEditorCommands } from '@/hooks/useEditorCommands';
import { useFloor } from '@/hooks/useFloor';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { KEEPS_FOCUS } from '@/services/device/FocusService';
import { selectSelection } from '@/store/editorSelectors';
import { editorActions } from '@/store/slices/editorSlice';

import { INSPECTORS, PANELS, TOOL_PANELS } from './panelContent';
import { PanelFrame } from './PanelFrame';

export function EditorPanel(): ReactElement | null {
  const floor = useFloor();
  const dispatch = useAppDispatch();
  const { claimTouch, leaveActiveField } = useActiveField();
  const { removeSelection } = useEditorCommands();
  const panel = useAppSelector(({ editor }) => editor.panel && PANELS[editor.panel]);
  const tool = useAppSelector(({ editor }) => editor.tool);
  const selection = useAppSelector(selectSelection);

  const handleClose = (): void => {
    leaveActiveField();
    if (!panel) dispatch(editorActions.selected(null));
    else dispatch(tool === 'furniture' ? editorActions.toolChosen('select') : editorActions.panelShown(null));
  };
  const close = <IconButton label="Close" icon="close" onPress={handleClose} />;

  if (panel) {
    return (
      <PanelFrame title={panel.title} isList actions={close}>
        <panel.Content floor={floor} />
      </PanelFrame>
    );
  }

  const inspector = selection && INSPECTORS[selection.kind];
  if (selection && inspector) {
    const [piece] = selection.kind === 'furniture' ? pickById(floor.furniture, selection.ids) : [];
    const name = piece ? pieceName(piece) : (featureName(floor, selection) ?? inspector.title);
    const actions = (
      <>
        {/* A touch elsewhere would commit half-typed text first, and leave that as a step for Undo to return to. */}
        <View {...KEEPS_FOCUS} onTouchStart={claimTouch}>
          <IconButton label="Delete" icon="trash-outline" danger onPress={removeSelection} />
        </View>
        {close}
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
