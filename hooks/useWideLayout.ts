/** How much room the window has. */
import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;
const SHORT_BELOW = 500;

/** Panels fit beside the content. */
export const useWideLayout = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** A phone on its side. */
export const useShortLayout = (): boolean => useWindowDimensions().height < SHORT_BELOW;
