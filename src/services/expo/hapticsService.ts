import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '../Services';
import { ignoreRejection } from './ignoreRejection';

/** On Android `impactAsync` runs the vibration motor for 50 ms, which is audible on a table. */
function playLightHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export const hapticsService: HapticsService = {
  playImpact: () => ignoreRejection(playLightHaptic()),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};
