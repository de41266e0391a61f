import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, BackHandler, Linking, Platform, Share } from 'react-native';

import { ignore } from '../failure';
import type { System } from '../types';

export const system: System = {
  newId: () => randomUUID(),
  now: () => new Date(),
  pulse: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  openSettings: () => Linking.openSettings(),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),

  async share(uri) {
    // React Native's Share drops the file on Android.
    if (Platform.OS === 'android') await shareAsync(uri, { mimeType: 'image/jpeg' });
    else await Share.share({ url: uri });
  },

  onBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },

  applyTheme(scheme, background) {
    Appearance.setColorScheme(scheme);
    void setBackgroundColorAsync(background).catch(ignore);
  },
};
