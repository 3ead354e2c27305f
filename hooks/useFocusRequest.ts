/** Lets a tool or a field ask for another field to be ready for typing. */
import { useCallback } from 'react';

import { editorActions } from '@/store/slices/editorSlice';

import { useAppDispatch, useAppSelector } from './useStore';

/** A field's `focusKey`: a new number each time that it is asked for, and otherwise 0. */
export const useFocusKey = (field: string): number =>
  useAppSelector(({ editor: { focus } }) => (focus.field === field ? focus.count : 0));

export function useRequestFocus(): (field: string) => void {
  const dispatch = useAppDispatch();
  return useCallback((field) => void dispatch(editorActions.focusRequested(field)), [dispatch]);
}
