/** The tags and handles that the still picture's words must give way to. */
import { useMemo } from 'react';

import { coversWords } from '@/core/drawing/labels/layout';
import { markBoxes } from '@/core/tools/marks';
import { marksWith } from '@/core/tools/registry';
import { useAppSelector } from '@/hooks/useStore';
import type { Box } from '@/types/geometry';

import type { CanvasController } from './canvasController';

/** The same list for as long as it is equal. It is empty while they cover nothing, so selecting then redraws nothing. */
export function useMarksOverWords(controller: CanvasController, mmPerPx: number): Box[] {
  const text = useAppSelector(({ editor }) => {
    const context = controller.toolContext();
    const marks = markBoxes(marksWith(editor.tool, context), context.mmPerPx);
    return JSON.stringify(coversWords(context.floor, { units: context.settings.units, mmPerPx }, marks) ? marks : []);
  });
  return useMemo(() => JSON.parse(text) as Box[], [text]);
}
