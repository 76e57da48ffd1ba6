const {withPodfileProperties} = require('expo/config-plugins');

const BRAND_BACKGROUND = '#171717';
const BRAND_ACCENT = '#d9230f';
const APPLICATION_ID = 'com.repside.app';

const linkHosts = process.env.PUBLIC_URL ? [new URL(process.env.PUBLIC_URL).hostname] : [];
const resolveAsset = (name) => require.resolve(`./assets/${name}`);

// react-native-nitro-web-image is a Swift pod, and requires modular headers on its dependency SDWebImage.
const withModularImagePod = (config) => withPodfileProperties(config, (podfileConfig) => {
  podfileConfig.modResults['apple.extraPods'] = JSON.stringify([{name: 'SDWebImage', modular_headers: true}]);
  return podfileConfig;
});

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Repside',
  slug: 'repside',
  scheme: 'repside',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {bundleIdentifier: APPLICATION_ID, associatedDomains: linkHosts.map((host) => `applinks:${host}`), config: {usesNonExemptEncryption: false}},
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {foregroundImage: resolveAsset('mark.png'), backgroundColor: BRAND_ACCENT},
    // Sessions are added through the system's own event form, positions are rounded to about a mile, and nothing is drawn over other apps.
    blockedPermissions: ['READ_CALENDAR', 'WRITE_CALENDAR', 'ACCESS_FINE_LOCATION', 'SYSTEM_ALERT_WINDOW'].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => (
      {action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: {scheme: 'https', host, pathPrefix: '/app'}}
    )),
  },
  web: {favicon: resolveAsset('icon.png'), output: 'single', themeColor: BRAND_BACKGROUND},
  extra: {apiUrl: process.env.PUBLIC_URL},
  plugins: [
    withModularImagePod,
    'expo-font',
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    'react-native-compressor',
    ['expo-secure-store', {faceIDPermission: false}],
    ['expo-notifications', {icon: resolveAsset('mark.png'), color: BRAND_ACCENT}],
    ['expo-splash-screen', {image: resolveAsset('mark.png'), imageWidth: 200, backgroundColor: BRAND_BACKGROUND}],
    ['expo-calendar', {calendarPermission: 'Repside adds the sessions you choose to your calendar.', remindersPermission: false}],
    ['expo-location', {
      locationWhenInUsePermission: 'Repside uses your location to find trainers near you.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    }],
    ['expo-image-picker', {
      photosPermission: 'Repside uses the photos and videos that you choose for your profile, clips and documents.',
      cameraPermission: 'Repside uses the camera to record clips and to photograph you or your documents.',
      microphonePermission: 'Repside records sound with your clips.',
    }],
  ],
};
