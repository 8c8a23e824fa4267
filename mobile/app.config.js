const path = require('node:path');
const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const APP_ID = process.env.APP_ID || 'app.pinecap';
const BRAND_BACKGROUND = '#452929';

const CAMERA_PURPOSE = 'Pinecap uses the camera to photograph mushrooms and scan friend codes.';
const PHOTOS_PURPOSE = 'Pinecap opens the photos that you choose to identify or post.';
const LOCATION_PURPOSE =
  'Pinecap uses your location to save spots, guide you back to them, show nearby finds and set your alert area.';

/** Raises AsyncStorage's 6 MB total on Android, which 10,000 spots would exceed. */
function withLargerStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
    return gradleConfig;
  });
}

module.exports = ({ projectRoot }) => {
  const getAssetPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  return withLargerStorage({
    name: 'Pinecap',
    slug: 'pinecap',
    scheme: 'pinecap',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: getAssetPath('icon-foreground.png'),
        monochromeImage: getAssetPath('icon-foreground.png'),
        backgroundColor: BRAND_BACKGROUND,
      },
      blockedPermissions: [
        'ACTIVITY_RECOGNITION',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PHOTOS_PURPOSE,
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: '#EE8B2F' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-sensors', { motionPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('icon-foreground.png'),
          imageWidth: 280,
          backgroundColor: '#FFE8C4',
          dark: { backgroundColor: '#1B1514' },
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
    ],
  });
};
