import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Android would recreate the activity for these, after which Expo does not register the photo
 * picker's launcher again. React Native follows the font scale and the density by itself.
 */
const CONFIG_CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
];

/** The attributes of Android's manifest that app.json has no key for. */
const withAndroidSettings: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...CONFIG_CHANGES])].join('|');

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    // Android 7 keeps bitmaps on the Java heap.
    application['android:largeHeap'] = 'true';
    // The app is in English. Mirrored, `left` would move a cell away from the touches meant for it.
    application['android:supportsRtl'] = 'false';
    return mod;
  });

export default withAndroidSettings;
