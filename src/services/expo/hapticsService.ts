import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticsService } from '../Services';
import { ignoreRejection } from './ignoreRejection';

export const hapticsService: HapticsService = {
  playImpact: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};
