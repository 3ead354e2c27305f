/** Touch feedback. A device without a motor rejects these calls, which is no fault. */
import * as Haptics from 'expo-haptics';

const ignore = (): void => undefined;

export const haptics = {
  tick: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  warning: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
};
