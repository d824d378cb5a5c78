import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { ignoreRejection } from '@/platform/ignoreRejection';

import type { HapticKind, Haptics } from './Haptics';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = { playHaptic: kind => ignoreRejection(EFFECTS[kind]()) };
