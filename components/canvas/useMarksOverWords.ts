/** The tags and handles that the still picture's words must give way to. */
import { useMemo } from 'react';

import { coversWords } from '@/core/drawing/labels/layout';
import { memoByPair } from '@/core/geometry/memo';
import { labelStyleOf, markBoxes } from '@/core/tools/marks';
import { marksWith } from '@/core/tools/registry';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import type { Box } from '@/types/geometry';
import type { Settings } from '@/types/settings';

import type { CanvasController } from './canvasController';

/** The same list for as long as it is equal. It is empty while they cover nothing, so selecting then redraws nothing. */
export function useMarksOverWords(controller: CanvasController, mmPerPx: number): Box[] {
  const textFor = useMemo(
    () =>
      memoByPair((editor: RootState['editor'], _settings: Settings): string => {
        const context = controller.toolContext();
        const marks = markBoxes(marksWith(editor.tool, context), context.mmPerPx);
        return JSON.stringify(coversWords(context.floor, { ...labelStyleOf(context), mmPerPx }, marks) ? marks : []);
      }),
    [controller, mmPerPx],
  );
  const text = useAppSelector(({ editor, settings }) => textFor(editor, settings));
  return useMemo(() => JSON.parse(text) as Box[], [text]);
}
