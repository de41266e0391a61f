import '../../fakes/phone/install';

import { impactAsync } from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  Linking,
  Platform,
  Share,
} from 'react-native';

import { system } from '@/services/device/system';

import { closeShareSheet, shareAsync } from '../../fakes/phone/sharing';

jest.useFakeTimers();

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
  expect(NavigationBar.setStyle.mock.calls).toEqual(Platform.OS === 'android' ? [['light']] : []);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the app is active only in front', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const stop = system.onAppState(listener);
  for (const state of ['inactive', 'background', 'active'])
    AppState.addEventListener.mock.lastCall[1](state);
  stop();
  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
  expect(remove).toHaveBeenCalledTimes(1);
});

test("a screen reader's focus waits for the view to be mounted", () => {
  system.focus('view');
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  jest.advanceTimersByTime(100);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith('view', 'focus');
});

if (Platform.OS === 'android') {
  test('a second share is ignored until the sheet has closed', async () => {
    const first = system.share('file:///a.jpg');
    await system.share('file:///b.jpg');
    closeShareSheet();
    await first;
    void system.share('file:///c.jpg');
    expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual(['file:///a.jpg', 'file:///c.jpg']);
  });
} else {
  test('sharing works after a cancelled Print, which never answers', () => {
    const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
    void system.share('file:///a.jpg');
    void system.share('file:///a.jpg');
    expect(share).toHaveBeenCalledTimes(2);
  });
}
