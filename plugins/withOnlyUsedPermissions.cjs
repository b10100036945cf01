// Libraries ask for whatever any app might need. This takes away what this one does not use.
// List it before the other plugins: their changes are applied last to first.
const { AndroidConfig, withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const android = (name) => `android.permission.${name}`;

// Without exact alarms a reminder can come many minutes late.
const ASKED = ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'].map(android);

const REMOVED = [
  // The system's pickers hand over one file with no permission.
  ...['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'ACCESS_WIFI_STATE'].map(android),
  // The rest come from Maven libraries under expo-secure-store and expo-notifications when Gradle merges manifests.
  ...['USE_BIOMETRIC', 'USE_FINGERPRINT', 'READ_APP_BADGE'].map(android),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...Object.entries({
    'com.anddoes.launcher': ['UPDATE_COUNT'],
    'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
    'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.majeur.launcher': ['UPDATE_BADGE'],
    'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.sec.android.provider.badge': ['READ', 'WRITE'],
    'com.sonyericsson.home': ['BROADCAST_BADGE'],
    'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
    'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
  }).flatMap(([launcher, names]) => names.map((name) => `${launcher}.permission.${name}`)),
];

const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// expo-task-manager adds `fetch`, but expo-background-task runs under `processing`.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutRemotePush,
    withoutBackgroundFetch,
    [AndroidConfig.Permissions.withPermissions, ASKED],
    [AndroidConfig.Permissions.withBlockedPermissions, REMOVED],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: false,
        microphonePermission: false,
        photosPermission: 'Administrators choose pictures for news articles.',
      },
    ],
  ]);
