/** The plan's inks on screen. */
import { usePalette } from '@/components/ui/usePalette';
import { BLUEPRINT, NIGHT, PAPER, type PlanPalette } from '@/core/drawing/palette';
import { useSettings } from '@/hooks/useSettings';

export function usePlanPalette(): PlanPalette {
  const { isDark } = usePalette();
  if (useSettings().blueprintTheme) return BLUEPRINT;
  return isDark ? NIGHT : PAPER;
}
