/** Shares out an upright phone's height while the keypad is open, so that the plan keeps half of it where it can. */
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYPAD_HEIGHT } from '@/components/length/Keypad';

export const BAR_HEIGHT = { header: 48, tools: 52 } as const;

const ROW_OF_FIELDS = 81;

interface TypingLayout {
  hasRoomForTools: boolean;
  fieldsHeight: number;
}

export function useTypingLayout(): TypingLayout {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const spare = height / 2 - top - bottom - BAR_HEIGHT.header - KEYPAD_HEIGHT;
  const hasRoomForTools = spare - BAR_HEIGHT.tools >= ROW_OF_FIELDS;
  const fieldsHeight = Math.max(ROW_OF_FIELDS, Math.floor(spare - (hasRoomForTools ? BAR_HEIGHT.tools : 0)) - 1);
  return { hasRoomForTools, fieldsHeight };
}
