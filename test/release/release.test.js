const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const ROOT = path.resolve(__dirname, '../..');
const folder = fs.mkdtempSync(path.join(tmpdir(), 'dozen-release-'));
const read = (name) => fs.readFileSync(path.join(folder, name), 'utf8');

function expo(cwd, ...words) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...words], { cwd, env });
}

function permissions(buildType) {
  const tags = read(`android/app/src/${buildType}/AndroidManifest.xml`).match(
    /<uses-permission [^>]*>/g,
  );
  const named = (removed) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === removed)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1])
      .sort();
  return { asked: named(false), removed: named(true) };
}

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  expo(folder, 'prebuild', '--no-install');
  expo(
    ROOT,
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    path.join(folder, 'bundles'),
  );
});

after(() => fs.rmSync(folder, { recursive: true }));

// Libraries' own manifests are merged in later, so absence proves nothing: only a removal does.
test('Android asks only for storage and vibration, and removes what libraries add', () => {
  assert.deepEqual(permissions('main'), {
    asked: [
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
    removed: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'CAMERA',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
    ],
  });
});

test('the Android release has no network, while a development build keeps it', () => {
  assert.deepEqual(permissions('release').removed, [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'SYSTEM_ALERT_WINDOW',
  ]);
  assert.deepEqual(permissions('debug').removed, []);
});

test('drafts stay out of Android backups and transfers', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/no_extraction"/);
  assert.match(
    read('android/app/src/main/res/xml/no_extraction.xml'),
    /<device-transfer>.*domain="file".*domain="database"/s,
  );
});

test('Android keeps its activity through a change of settings, has a large heap and is not mirrored', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const handled = /android:configChanges="(.*?)"/.exec(manifest)[1].split('|');
  for (const change of [
    'density',
    'fontScale',
    'fontWeightAdjustment',
    'layoutDirection',
    'locale',
    'uiMode',
  ])
    assert.ok(handled.includes(change), change);
  assert.match(manifest, /android:largeHeap="true"/);
  assert.match(manifest, /android:supportsRtl="false"/);
});

test('drafts stay out of iCloud backups', () => {
  assert.match(
    read('ios/Dozen/AppDelegate.swift'),
    /didFinishLaunchingWithOptions.*"drafts".*isExcludedFromBackup = true.*setResourceValues.*return super/s,
  );
});

test('iOS asks only for photos, in words for people', () => {
  const prompts = [
    ...read('ios/Dozen/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
    ),
  ];
  assert.deepEqual(prompts.map(([, subject]) => subject).sort(), [
    'LocalNetwork',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  for (const [, subject, words] of prompts) {
    assert.match(words, subject === 'LocalNetwork' ? /^Expo Dev Launcher/ : /^Dozen .* collages/);
  }
  // The development client finds Metro with that one, and takes it out of a release.
  assert.match(read('ios/Dozen.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle has the real services, and nothing from dev/ or test/`, () => {
    const output = `bundles/_expo/static/js/${platform}`;
    const map = fs.readdirSync(path.join(folder, output)).find((name) => name.endsWith('.map'));
    const ours = JSON.parse(read(`${output}/${map}`)).sources.filter(
      (source) => !source.includes('node_modules'),
    );
    assert.ok(ours.includes('/src/services/device/gallery.ts'));
    assert.deepEqual(
      ours.filter((source) => /^\/(dev|test)\//.test(source)),
      [],
    );
  });
}
