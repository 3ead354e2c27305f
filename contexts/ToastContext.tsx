/** Brief messages that need no answer. */
import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const LEAST_MS = 2500;
const MS_PER_CHARACTER = 60;

interface Toaster {
  show: (message: string) => void;
}

const ToasterContext = createContext<Toaster>({ show: () => undefined });
const MessageContext = createContext<string | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const toaster = useMemo<Toaster>(() => ({ show: (message) => setToast({ message }) }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), Math.max(LEAST_MS, toast.message.length * MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToasterContext value={toaster}>
      <MessageContext value={toast?.message ?? null}>{children}</MessageContext>
    </ToasterContext>
  );
}

/** The object and its `show` never change. */
export const useToast = (): Toaster => useContext(ToasterContext);

export const useToastMessage = (): string | null => useContext(MessageContext);
