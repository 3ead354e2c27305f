/** How much room the window has. */
import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;
/** A low window has no room for a sheet, so its panels go to the side sooner. */
const WIDE_WHEN_SHORT_FROM = 560;
const SHORT_BELOW = 500;

/** A phone on its side. */
export const useShortLayout = (): boolean => useWindowDimensions().height < SHORT_BELOW;

/** Panels fit beside the content. */
export function useWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= (height < SHORT_BELOW ? WIDE_WHEN_SHORT_FROM : WIDE_FROM);
}

/** A phone, either way up, or a narrow split screen. */
export function useCompactLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width < WIDE_FROM || height < SHORT_BELOW;
}
