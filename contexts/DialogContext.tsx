/** Questions as promises. They queue, and DialogHost draws the first. */
import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

interface Wording {
  title: string;
  message?: string;
}

interface ConfirmOptions extends Wording {
  confirmLabel: string;
  danger?: boolean;
}

export interface PromptOptions extends Wording {
  /** The input's caption; "Name" by default. */
  label?: string;
  value?: string;
  /** "Save" by default. */
  confirmLabel?: string;
  /** Answers offered as chips. */
  suggestions?: readonly string[];
  maxLength?: number;
  multiline?: boolean;
}

interface ChooseOptions<Value> extends Wording {
  options: readonly { value: Value; label: string; icon?: keyof typeof Ionicons.glyphMap; danger?: boolean }[];
}

type Question =
  | ({ kind: 'confirm' } & ConfirmOptions)
  | ({ kind: 'prompt' } & PromptOptions)
  | ({ kind: 'choose' } & ChooseOptions<unknown>);

export type DialogRequest = Question & { id: number; answer: (value: unknown) => void };

export interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the trimmed text, or null when cancelled. */
  prompt: (options: PromptOptions) => Promise<string | null>;
  choose: <Value>(options: ChooseOptions<Value>) => Promise<Value | null>;
}

const DialogsContext = createContext<Dialogs | null>(null);
const RequestContext = createContext<DialogRequest | undefined>(undefined);

let nextId = 0;

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<DialogRequest[]>([]);

  const dialogs = useMemo<Dialogs>(() => {
    const ask = <Answer,>(question: Question): Promise<Answer | null> =>
      new Promise((resolve) => {
        const id = nextId++;
        const answer = (value: unknown): void => {
          resolve(value as Answer | null);
          setQueue((waiting) => waiting.filter((request) => request.id !== id));
        };
        setQueue((waiting) => [...waiting, { ...question, id, answer }]);
      });
    return {
      confirm: (options) => ask({ kind: 'confirm', ...options }).then(Boolean),
      prompt: (options) => ask({ kind: 'prompt', ...options }),
      choose: (options) => ask({ kind: 'choose', ...options }),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <RequestContext value={queue[0]}>{children}</RequestContext>
    </DialogsContext>
  );
}

/** The object and its functions never change. */
export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogProvider above it');
  return dialogs;
}

export const useDialogRequest = (): DialogRequest | undefined => useContext(RequestContext);
