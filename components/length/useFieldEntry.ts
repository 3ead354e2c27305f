/** The life of a numeric field: focus, typed text, commit, and what stands in the way. */
import { useContext, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { ActiveField } from '@/contexts/activeField';
import { DockContext, useActiveField } from '@/contexts/ActiveFieldContext';
import { sameItems } from '@/core/plan/changes';
import { refused, textAfterKey, type Objection, type Reading, type Verdict } from '@/core/units/entry';
import { MAX_SIZE_TEXT } from '@/core/units/sizeText';
import { useAppStore } from '@/hooks/useStore';
import { selectText, takeFocus, watchRetyping } from '@/services/device/FocusService';
import { haptics } from '@/services/device/HapticsService';
import type { RootState } from '@/store';
import { selectFloor } from '@/store/editorSelectors';

export type EntrySource = 'manual' | 'meter';

export interface FieldBasics {
  label: string;
  /** A returned string refuses the value: it is shown beside the field, and the old value stays. */
  onCommit: (value: number, source: EntrySource, reading: Reading) => string | null | void;
  /** With this, emptying the field is an answer too. */
  onClear?: () => void;
  /** After a successful Enter, also on an untouched field. */
  onDone?: () => void;
  /** Whenever this changes to something truthy, the field takes the focus with its text selected. */
  focusKey?: string | number | boolean | null;
}

export interface FieldRules extends FieldBasics {
  /** The stored value as text. */
  shown: string;
  /** Which keys the keypad shows. */
  kind: ActiveField['kind'];
  judge: (text: string) => Verdict;
  /** A field that takes the meter's readings has this. */
  judgeReading?: (mm: number) => Verdict;
  describe: (typed: string | null) => string;
}

interface FieldEntry {
  text: string;
  isFocused: boolean;
  objection: Objection | null;
  handleFocus: () => void;
  handleBlur: () => void;
  handleType: (text: string) => void;
  handleEnter: () => void;
  handleOffer: (offer: Reading) => void;
  handleEscape: () => void;
}

function groundsIn(state: RootState): unknown[] {
  const floor = selectFloor(state);
  return [state.settings.units, state.editor.plan?.locked, floor?.walls, floor?.openings, floor?.furniture];
}

export function useFieldEntry(rules: FieldRules, input: RefObject<TextInput | null>): FieldEntry {
  const { label, kind, shown, focusKey, judge, judgeReading, describe, onCommit, onClear, onDone } = rules;
  const tracker = useActiveField();
  const store = useAppStore();
  const dock = useContext(DockContext);
  const [isFocused, setFocused] = useState(false);
  const [draft, setDraft] = useState<string | null>(null);
  const [objection, setObjection] = useState<Objection | null>(null);
  // Enter and the blur that it causes both come before the next render, and must not both commit.
  const pending = useRef<string | null>(null);

  // Typed text belongs to the value that it was typed over, and must not land on another.
  const subject = `${shown}|${focusKey || ''}`;
  const [typedOver, setTypedOver] = useState(subject);
  if (typedOver !== subject) {
    setTypedOver(subject);
    setDraft(null);
    setObjection(null);
  }
  useLayoutEffect(() => {
    pending.current = null;
  }, [subject]);

  const handleType = (text: string | null): void => {
    pending.current = text;
    setDraft(text);
    setObjection(null);
  };

  const apply = (verdict: Verdict, source: EntrySource): boolean => {
    handleType(null);
    const refusal = verdict.kind === 'accepted' ? onCommit(verdict.value, source, verdict) : null;
    const obstacle = verdict.kind === 'accepted' ? refusal && refused(refusal) : verdict;
    if (!obstacle) return true;
    setObjection(obstacle);
    haptics.warning();
    return false;
  };

  const settle = (): boolean => {
    if (pending.current === null) return true;
    if (!onClear || pending.current.trim()) return apply(judge(pending.current), 'manual');
    handleType(null);
    onClear();
    return true;
  };

  const finish = (): void => {
    setObjection(null);
    setFocused(false);
    input.current?.blur();
    onDone?.();
  };

  const handleEnter = (): void => {
    // A second Enter must not pass over an open question or a refusal as if the typed number had been taken.
    if (!objection && settle()) finish();
  };

  const actions: Omit<ActiveField, 'dock' | 'kind'> = {
    settle,
    press: (key) => {
      if (key === 'Enter') handleEnter();
      else handleType(textAfterKey(pending.current ?? '', key).slice(0, MAX_SIZE_TEXT));
    },
    fill: (mm) => judgeReading && apply(judgeReading(mm), 'meter'),
    leave: () => {
      if (objection?.kind === 'refused') setObjection(null);
      settle();
      setFocused(false);
      input.current?.blur();
    },
  };

  // Registered afresh on every render, so the keypad always calls this render's props.
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    const field: ActiveField = { ...actions, dock, kind };
    tracker.activate(field, `${label}: ${describe(draft)}`);
    return () => tracker.deactivate(field);
  });

  const isUntouched = draft === null;
  useLayoutEffect(() => {
    if (isFocused && isUntouched && input.current) selectText(input.current, shown.length);
  }, [input, isFocused, isUntouched, shown]);

  useEffect(() => {
    if (focusKey && input.current) takeFocus(input.current);
  }, [input, focusKey]);

  useEffect(() => {
    if (!isFocused || !isUntouched || !input.current) return undefined;
    return watchRetyping(input.current, shown, () => handleType(shown));
  });

  useLayoutEffect(() => {
    if (!objection) return undefined;
    return tracker.holdOpen({ dock, show: () => input.current && takeFocus(input.current) });
  }, [tracker, dock, input, objection]);

  // Unlocking, or moving what was in the way, may have ended the reason for a refusal.
  useEffect(() => {
    if (objection?.kind !== 'refused') return undefined;
    const grounds = groundsIn(store.getState());
    return store.subscribe(() => sameItems(grounds, groundsIn(store.getState())) || setObjection(null));
  }, [store, objection]);

  return {
    text: draft ?? shown,
    isFocused,
    objection,
    handleType,
    handleEnter,
    handleFocus: () => setFocused(true),
    handleBlur: () => {
      settle();
      setFocused(false);
    },
    handleOffer: (offer) => {
      if (apply({ ...offer, kind: 'accepted' }, 'manual')) finish();
    },
    handleEscape: () => {
      handleType(null);
      input.current?.blur();
    },
  };
}
