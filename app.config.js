import campus from './campus.json' with { type: 'json' };

const MAROON = '#912238';
// A campus team sets these two before its first build: see docs/phone-apps.md.
const APP_ID = 'edu.example.campusplanner';
const APPLE_TEAM_ID = '';
const FONTS = Object.entries({ 500: 'Medium', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: `./node_modules/@expo-google-fonts/figtree/${weight}${name}/Figtree_${weight}${name}.ttf`,
  }),
);

export default {
  name: campus.name,
  slug: 'campus-planner',
  scheme: 'campusplanner',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, appleTeamId: APPLE_TEAM_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Android would otherwise copy the app's data to the owner's Google account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: MAROON },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // The API's routes stand at the server's root, so the web build lives under a prefix.
  experiments: { baseUrl: process.env.CAMPUS_WEB_PREFIX },
  plugins: [
    './plugins/withOnlyUsedPermissions.cjs',
    // Left out of the web build, which would warn of a missing Apple team.
    ...(process.env.CAMPUS_WEB_PREFIX ? [] : ['./plugins/withClassWidgets.cjs']),
    'expo-router',
    'expo-background-task',
    ['expo-notifications', { icon: './assets/mark.png', color: MAROON }],
    ['./plugins/withUnencryptedHosts.cjs', { portal: campus.portal }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: MAROON }],
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Figtree', fontDefinitions: FONTS }] },
        ios: { fonts: FONTS.map(({ path }) => path) },
      },
    ],
  ],
};
