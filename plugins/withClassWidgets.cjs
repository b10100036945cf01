// Declares the widgets of widgets/kinds.json to Android, and adds the extension in targets/ to the iOS project.
const { withPlugins } = require('expo/config-plugins');
const english = require('../locales/en/widgets.json');
const chinese = require('../locales/zh/widgets.json');
const kinds = require('../widgets/kinds.json');

// Android's shortest period. The library's default is never to redraw.
const REDRAW_MS = 30 * 60_000;

// Android's rule for the least size that takes so many cells of the home screen.
const cells = (count) => `${70 * count - 30}dp`;

const widgets = kinds.map(({ name, columns, rows }) => ({
  name,
  label: `${english.names[name]} · ${chinese.names[name]}`,
  minWidth: cells(columns),
  minHeight: cells(rows),
  targetCellWidth: columns,
  targetCellHeight: rows,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: REDRAW_MS,
}));

module.exports = (config) => {
  // targets/widgets/Snapshot.swift derives the same name.
  const appGroups = { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] };
  config.ios.entitlements = { ...config.ios.entitlements, ...appGroups };
  return withPlugins(config, [
    ['react-native-android-widget', { widgets }],
    '@bacons/apple-targets',
    // Below its podspec's 16.4, CocoaPods skips the module that hands the snapshot over, and says little of it.
    ['expo-build-properties', { ios: { deploymentTarget: '16.4' } }],
  ]);
};
