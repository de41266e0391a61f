import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Only the release build type merges this, so a development build still reaches Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

// From Android 12, `allowBackup="false"` no longer stops a copy from phone to phone.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const ANDROID_FILES = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/no_extraction.xml': EXTRACTION_RULES,
};

// The folder is the one in src/services/device/files.ts. async-storage excludes its own.
const EXCLUDE_DRAFTS = `var drafts = URL.documentsDirectory.appendingPathComponent("drafts", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: drafts, withIntermediateDirectories: true)
    try? drafts.setResourceValues(notBackedUp)

    `;
const END_OF_LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions';

const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, text] of Object.entries(ANDROID_FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, name);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, text);
      }
      return mod;
    },
  ]);

const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_extraction';
    return mod;
  });

const withDraftsOutOfICloud: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DRAFTS)) return mod;
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error(
        'withPrivacy: AppDelegate has changed, so drafts cannot be kept out of iCloud',
      );
    }
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, EXCLUDE_DRAFTS + END_OF_LAUNCH);
    return mod;
  });

/** Takes the network from the Android release, and keeps drafts out of both platforms' backups. */
const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidFiles, withExtractionRules, withDraftsOutOfICloud]);

export default withPrivacy;
