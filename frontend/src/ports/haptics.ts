// Touch feedback. A device without it stays silent.
import * as Haptics from 'expo-haptics';

const ignore = (): void => undefined;

export const haptics = {
  select: (): void => void Haptics.selectionAsync().catch(ignore),
  succeed: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  fail: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
