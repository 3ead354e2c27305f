/** The Editor's hardware keys: undo, redo, delete, escape and arrow nudging. */
import { useCanvas } from '@/contexts/CanvasContext';
import { scale } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

import { useEditorCommands, type EditorCommands } from './useEditorCommands';
import { useKeyDown } from './useKeyDown.web';

const NUDGE_MM = { fine: 10, coarse: 100 };
const ARROWS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

function commandFor(
  { key, ctrlKey, metaKey, shiftKey, target }: KeyboardEvent,
  commands: EditorCommands,
): (() => void) | undefined {
  // A numeric field takes the focus unasked after a swipe, so Undo must get past it. Other inputs keep their keys.
  const input = target instanceof HTMLElement && target.closest('input, textarea, [role="slider"]');
  if (input && input.getAttribute('inputmode') !== 'none') return undefined;
  if (ctrlKey || metaKey) return { z: shiftKey ? commands.redo : commands.undo, y: commands.redo }[key.toLowerCase()];
  if (input) return undefined;
  const arrow = ARROWS[key];
  if (arrow) return () => commands.nudge(scale(arrow, shiftKey ? NUDGE_MM.coarse : NUDGE_MM.fine));
  return { Delete: commands.removeSelection, Backspace: commands.removeSelection, Escape: commands.escape }[key];
}

export function useShortcuts(): void {
  const commands = useEditorCommands();
  const canvas = useCanvas();
  useKeyDown((event) => {
    // A field may have the focus during a drag, and must not take this Escape for its own.
    if (event.key === 'Escape' && canvas.cancelDrag()) return event.stopPropagation();
    const command = commandFor(event, commands);
    if (!command) return;
    event.preventDefault();
    command();
  });
}
