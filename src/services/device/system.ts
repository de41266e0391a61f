import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import { shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  BackHandler,
  Linking,
  Platform,
  Share,
} from 'react-native';

import { ignore } from '../failure';
import type { System } from '../types';

/** Commands run before mounts, so an event sent at once can reach a view that is not there yet. */
const FOCUS_DELAY_MS = 100;

let sharing = false;

/** React Native's Share drops the file here, and expo-sharing throws while its sheet is open. */
async function shareOnAndroid(uri: string): Promise<void> {
  if (sharing) return;
  sharing = true;
  try {
    await shareAsync(uri, { mimeType: 'image/jpeg' });
  } finally {
    sharing = false;
  }
}

export const system: System = {
  newId: () => randomUUID(),
  now: () => new Date(),
  pulse: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  openSettings: () => Linking.openSettings(),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  focus: (view) =>
    void setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), FOCUS_DELAY_MS),

  async share(uri) {
    if (Platform.OS === 'android') await shareOnAndroid(uri);
    // Unguarded, because it never settles if an activity such as Print is chosen and then cancelled.
    else await Share.share({ url: uri });
  },

  onAppState(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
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
    // Its buttons would go on following the system's scheme. The style names their colour.
    if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
    void setBackgroundColorAsync(background).catch(ignore);
  },
};
