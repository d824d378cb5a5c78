import { impactAsync, notificationAsync } from 'expo-haptics';

import { nativeHaptics } from '../nativeHaptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

it('plays a medium impact', () => {
  nativeHaptics.playHaptic('impact');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

it.each(['success', 'warning', 'error'] as const)('plays the %s notification', kind => {
  nativeHaptics.playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
