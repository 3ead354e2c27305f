/** Messages that need no answer, though they may offer one. */
import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStore } from '@/hooks/useStore';

const LEAST_MS = 2500;
const MS_PER_CHARACTER = 60;
/** More time, to decide on an action and reach it. */
const ACTION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  actions: readonly ToastAction[];
}

interface Toaster {
  /**
   * Shows up to a few sentences, with one or two actions. Call it after the edit that it tells of: a toast with actions
   * goes as soon as the open plan changes again, so that its Undo can't undo something else.
   */
  show: (message: string, actions?: readonly ToastAction[]) => void;
  hide: () => void;
}

const ToasterContext = createContext<Toaster>({ show: () => undefined, hide: () => undefined });
const ToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const [toast, setToast] = useState<Toast | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({ show: (message, actions = []) => setToast({ message, actions }), hide: () => setToast(null) }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const { message, actions } = toast;
    const expire = (): void => setToast((shown) => (shown === toast ? null : shown));
    AccessibilityInfo.announceForAccessibility(message);
    const readingMs = Math.max(LEAST_MS, message.length * MS_PER_CHARACTER);
    const timer = setTimeout(expire, readingMs + (actions.length ? ACTION_MS : 0));
    const { plan } = store.getState().editor;
    const stopWatching = store.subscribe(() => actions.length && store.getState().editor.plan !== plan && expire());
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [store, toast]);

  return (
    <ToasterContext value={toaster}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ToasterContext>
  );
}

/** The object and its functions never change. */
export const useToast = (): Toaster => useContext(ToasterContext);

export const useShownToast = (): Toast | null => useContext(ToastContext);
