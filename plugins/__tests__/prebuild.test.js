// Generates both native projects in a copy of the checkout, and reads what a build would be given.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import appConfig from '../../app.config.js';
import { ROOT } from '../../scripts/setUp.js';

const SOURCES = 'app.config.js campus.json package.json index.js assets domain locales plugins scripts targets widgets';
const APP_ID = appConfig.android.package;
const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-prebuild-'));

const read = (...parts) => fs.readFileSync(path.resolve(copy, ...parts), 'utf8');
const node = (...args) => execFileSync(process.execPath, args, { cwd: copy, stdio: 'pipe' });
const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const androidManifest = () => read('android/app/src/main/AndroidManifest.xml');
const iosName = () =>
  path.basename(
    fs.readdirSync(path.join(copy, 'ios')).find((name) => name.endsWith('.xcodeproj')),
    '.xcodeproj',
  );

/** The folders of the packages that autolinking gives a platform, by name. */
function linked(platform) {
  const ask = (command, name) =>
    JSON.parse(node('node_modules/expo/bin/autolinking', command, '--platform', name, '--json'));
  const community = Object.values(ask('react-native-config', platform).dependencies).map(({ name, root }) => [
    name,
    root,
  ]);
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  return new Map([
    ...community,
    ...modules.map(({ packageName }) => [packageName, path.join(ROOT, 'node_modules', packageName)]),
  ]);
}

before(() => {
  for (const source of SOURCES.split(' '))
    fs.cpSync(path.join(ROOT, source), path.join(copy, source), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  // Project names are made from the campus's, which is seldom plain ASCII.
  fs.writeFileSync(
    path.join(copy, 'campus.json'),
    JSON.stringify({ ...JSON.parse(read('campus.json')), name: '示例大学课表' }),
  );
  node('scripts/native.js');
});

after(() => fs.rmSync(copy, { recursive: true }));

test('package.json and the widget sources are left as they were', () => {
  assert.equal(read('package.json'), read(ROOT, 'package.json'));
  assert.deepEqual(
    fs.readdirSync(path.join(copy, 'targets/widgets')),
    fs.readdirSync(path.join(ROOT, 'targets/widgets')),
  );
});

test('Android has the three widgets, each redrawn every half hour', () => {
  const names = all(androidManifest(), /<receiver android:name="\.widget\.(\w+)"/g);
  assert.deepEqual(names, ['NextClass', 'TodayClasses', 'Courses']);
  for (const name of names) {
    assert.match(
      read(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      /updatePeriodMillis="1800000"/,
    );
    assert.match(
      read('android/app/src/main/java', ...APP_ID.split('.'), 'widget', `${name}.java`),
      /extends RNWidgetProvider/,
    );
  }
});

test('Android asks only for the network, notifications and alarms, counting what linked libraries add', () => {
  const libraries = [...linked('android').values()].map((root) =>
    path.join(root, 'android/src/main/AndroidManifest.xml'),
  );
  const manifests = [androidManifest(), ...libraries.filter(fs.existsSync).map((file) => read(file))].join('\n');
  const removed = all(manifests, /<uses-permission\s+android:name="([^"]+)"[^>]*tools:node="remove"/g);
  const asked = all(manifests, /<uses-permission\s+android:name="([^"]+)"/g).filter((name) => !removed.includes(name));
  assert.deepEqual([...new Set(asked)].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.match(androidManifest(), /android:allowBackup="false"/);
});

test('iOS has the widget extension, and both share one App Group and no other entitlement', () => {
  const project = read('ios', `${iosName()}.xcodeproj/project.pbxproj`);
  assert.match(project, /com\.apple\.product-type\.app-extension/);
  assert.deepEqual(
    new Set(all(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)),
    new Set([APP_ID, `${APP_ID}.widget`]),
  );
  const files = new Set(all(project, /CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g));
  assert.equal(files.size, 2);
  for (const file of files) {
    assert.deepEqual(all(read('ios', file), /<(?:key|string)>([^<]+)/g), [
      'com.apple.security.application-groups',
      `group.${APP_ID}`,
    ]);
  }
});

test('the settings that are built into the app name that App Group', () => {
  node('node_modules/expo-constants/scripts/getAppConfig.js', copy, copy);
  const { entitlements } = JSON.parse(read('app.config')).ios;
  assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);
});

test('iOS targets a version on which the module that feeds the widgets is linked', () => {
  const [needed] = all(read('node_modules/@bacons/apple-targets/ios/ExtensionStorage.podspec'), /:ios, '([\d.]+)'/g);
  const targeted = JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget'];
  assert.ok(Number(targeted) >= Number(needed), `${targeted} is below ${needed}`);
});

test('iOS names only the photo picker and background processing', () => {
  const info = read('ios', iosName(), 'Info.plist');
  assert.deepEqual(all(info, /<key>(\w+UsageDescription)/g), ['NSPhotoLibraryUsageDescription']);
  assert.deepEqual(all(info.match(/UIBackgroundModes.*?<\/array>/s)[0], /<string>(\w+)/g), ['processing']);
});

test('autolinking finds the development dependencies, and gives each platform its own time picker', () => {
  const both = ['expo-notifications', 'expo-secure-store', 'expo-background-task', 'react-native-webview'];
  const android = ['react-native-android-widget', 'react-native-date-picker'];
  const ios = ['@bacons/apple-targets', '@react-native-community/datetimepicker'];
  const among = (packages) => [...both, ...android, ...ios].filter((name) => packages.has(name));
  assert.deepEqual(among(linked('android')), [...both, ...android]);
  assert.deepEqual(among(linked('ios')), [...both, ...ios]);
});
