/** Shows every touch to the guard before any control hears of it. */
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Point } from '@/types/geometry';

import { touchGuard } from './touchGuard';

const spotOf = ({ nativeEvent }: GestureResponderEvent): Point => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

const ROOT_PROPS: ViewProps = {
  onStartShouldSetResponderCapture: (event) => touchGuard.rejects(spotOf(event)),
  onTouchEnd: (event) => touchGuard.lifted(spotOf(event)),
};

/** Props for the view around the whole app. */
export const useGuardedTouches = (): ViewProps => ROOT_PROPS;
