/** The system's modal, which hides all beneath it and so needs a toast and a touch shield of its own. */
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TouchShield } from '@/components/interactive/TouchShield';

import { ToastHost } from './ToastHost';

export interface WindowProps {
  title: string;
  layer: string;
  /** Android's Back, or Escape. */
  onBack: () => void;
  children: ReactNode;
}

export function ModalWindow({ title, layer, onBack, children }: WindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack}
    >
      <GestureHandlerRootView style={styles.fill}>
        {children}
        <ToastHost layer={layer} />
        <TouchShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
