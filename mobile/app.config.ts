import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.dinfa';

const config: ExpoConfig = {
  name: 'Dinfa',
  slug: 'dinfa',
  scheme: 'dinfa',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-location',
    'expo-secure-store',
    'expo-notifications',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 160,
        backgroundColor: '#F4EEE3',
        dark: { backgroundColor: '#0A1936' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

export default config;
