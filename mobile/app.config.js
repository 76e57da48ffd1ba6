const BRAND_BACKGROUND = '#171717';
const resolveAsset = (name) => require.resolve(`./assets/${name}`);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Repside',
  slug: 'repside',
  scheme: 'repside',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {bundleIdentifier: 'com.repside.app', config: {usesNonExemptEncryption: false}},
  android: {package: 'com.repside.app', allowBackup: false, adaptiveIcon: {foregroundImage: resolveAsset('mark.png'), backgroundColor: '#d9230f'}},
  web: {favicon: resolveAsset('icon.png'), output: 'single', themeColor: BRAND_BACKGROUND},
  extra: {apiUrl: process.env.PUBLIC_URL},
  plugins: [
    'expo-font',
    'expo-secure-store',
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    'react-native-compressor',
    ['expo-notifications', {icon: resolveAsset('mark.png'), color: '#d9230f'}],
    ['expo-splash-screen', {image: resolveAsset('mark.png'), imageWidth: 200, backgroundColor: BRAND_BACKGROUND}],
    ['expo-location', {locationWhenInUsePermission: 'Repside uses your location to find trainers near you.'}],
    ['expo-image-picker', {
      photosPermission: 'Repside uses the photos and videos that you choose for your profile, clips and documents.',
      cameraPermission: 'Repside uses the camera to record clips and to photograph you or your documents.',
      microphonePermission: 'Repside records sound with your clips.',
    }],
  ],
};
