import '../../fakes/phone/install';

import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Appearance, BackHandler, Linking } from 'react-native';

import { system } from '@/services/device/system';

test('Back is consumed until it is let go', () => {
  const [handler, remove] = [jest.fn(), jest.fn()];
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const letGo = system.onBack(handler);
  expect(listen.mock.calls[0][1]()).toBe(true);
  letGo();
  expect([handler.mock.calls.length, remove.mock.calls.length]).toEqual([1, 1]);
});

test('the pulse, announcements, settings and the colour scheme reach the platform', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  impactAsync.mockRejectedValue(new Error('No vibrator'));
  system.pulse();
  system.announce('Undone');
  system.applyTheme('dark', '#000000');
  await system.openSettings();
  expect(impactAsync).toHaveBeenCalledWith('medium');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Undone');
  expect(setScheme).toHaveBeenCalledWith('dark');
  expect(Linking.openSettings).toHaveBeenCalled();
});
