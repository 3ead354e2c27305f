/**
 * On a device a dialog is a plain view over the app, or over the open sheet. iOS can refuse a second Modal and then
 * freeze, and in Android's the keyboard may go unnoticed.
 */
import { useEffect, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { WindowProps } from './ModalWindow';
import { ToastHost } from './ToastHost';

export function DialogWindow({ title, layer, onBack, children }: WindowProps): ReactElement {
  const handleBack = useLatestCallback((): boolean => {
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [handleBack]);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onBack} style={StyleSheet.absoluteFill}>
      {children}
      <ToastHost layer={layer} />
    </View>
  );
}
