/** Everything that the base components need above them. */
import type { ReactElement, ReactNode } from 'react';

import { PairingSheet } from '@/components/meter/PairingSheet';
import { ActiveFieldProvider } from '@/contexts/ActiveFieldContext';
import { DialogProvider } from '@/contexts/DialogContext';
import { LayerProvider } from '@/contexts/LayerContext';
import { MeterProvider } from '@/contexts/MeterContext';
import { ToastProvider } from '@/contexts/ToastContext';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <LayerProvider>
      <ToastProvider>
        <DialogProvider>
          <ActiveFieldProvider>
            <MeterProvider>
              {children}
              <PairingSheet />
              <DialogHost />
              <ToastHost />
            </MeterProvider>
          </ActiveFieldProvider>
        </DialogProvider>
      </ToastProvider>
    </LayerProvider>
  );
}
