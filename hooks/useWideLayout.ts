/** Whether the window has room for panels beside the content. */
import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 700;

export const useWideLayout = (): boolean => useWindowDimensions().width >= WIDE_FROM;
