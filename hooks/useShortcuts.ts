/**
 * The Editor's one hardware key on a device: Android's Back. It puts away the keypad, then a panel, then the
 * selection, and only then leaves the Editor. React Native passes a keyboard's keys to text inputs alone.
 */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useActiveField } from '@/contexts/ActiveFieldContext';
import { selectSelection } from '@/store/editorSelectors';
import { editorActions } from '@/store/slices/editorSlice';

import { useEditorCommands } from './useEditorCommands';
import { useAppStore } from './useStore';

export function useShortcuts(): void {
  const store = useAppStore();
  const tracker = useActiveField();
  const { escape } = useEditorCommands();
  useFocusEffect(
    useCallback(() => {
      const handleBack = (): boolean => {
        const { tool, panel, draft } = store.getState().editor;
        if (tracker.keypadView()) tracker.leaveActiveField();
        else if (panel) store.dispatch(editorActions.toolChosen(tool === 'furniture' ? 'select' : tool));
        else if (draft || selectSelection(store.getState())) escape();
        else return false;
        return true;
      };
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
      return () => subscription.remove();
    }, [escape, store, tracker]),
  );
}
