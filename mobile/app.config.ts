import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Dinfa uses your location for the local forecast and alerts, to measure land, and for nearby posts.',
    NSCameraUsageDescription:
      'Dinfa uses the camera to take photos for your posts and profile, and to scan a station’s QR code.',
    NSPhotoLibraryUsageDescription: 'Dinfa uses the photos you choose for your posts and profile.',
  },
  th: {
    NSLocationWhenInUseUsageDescription:
      'ดินฟ้าใช้ตำแหน่งของคุณเพื่อพยากรณ์และแจ้งเตือนอากาศ วัดที่ดิน และแสดงโพสต์ใกล้คุณ',
    NSCameraUsageDescription: 'ดินฟ้าใช้กล้องเพื่อถ่ายรูปลงโพสต์และโปรไฟล์ และสแกนคิวอาร์โค้ดของสถานี',
    NSPhotoLibraryUsageDescription: 'ดินฟ้าใช้รูปที่คุณเลือกสำหรับโพสต์และโปรไฟล์',
  },
};

/** Libraries and Expo's template declare these for features that Dinfa does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** These plugins fail without a google-services file. */
const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** Expo sets NODE_ENV to production whenever it compiles or bundles for release. */
function readIsRelease(): boolean {
  const variant = process.env.APP_VARIANT || 'development';
  if (variant !== 'development' && variant !== 'release') {
    throw new Error(`APP_VARIANT must be development or release, received "${variant}"`);
  }
  return variant === 'release' || process.env.NODE_ENV === 'production';
}

function readBuildNumber(): number {
  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (/^[1-9]\d{0,8}$/.test(buildNumber)) return Number(buildNumber);
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, received "${buildNumber}"`);
}

function assertReleaseSettings(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release, received "${apiUrl}"`,
    );
  }
  // `expo export` makes nothing installable. Gradle and Xcode run `expo export:embed` instead.
  if (process.argv.includes('export')) return;
  const requiredSettings = {
    EXPO_PUBLIC_API_URL: apiUrl,
    GOOGLE_MAPS_ANDROID_API_KEY: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
    GOOGLE_MAPS_IOS_API_KEY: process.env.GOOGLE_MAPS_IOS_API_KEY,
  };
  const missingNames = Object.entries(requiredSettings)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`A release requires ${missingNames.join(', ')}. See docs/release.md.`);
  }
}

function listPlugins(isRelease: boolean): Plugins {
  const hasFirebaseFile =
    process.env.GOOGLE_SERVICES_JSON_PATH || process.env.GOOGLE_SERVICES_PLIST_PATH;
  return [
    'expo-router',
    'expo-font',
    'expo-localization',
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0E6B93' }],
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
    // Firebase needs frameworks on iOS, and Google Maps needs them to be static.
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    ...(hasFirebaseFile ? FIREBASE_PLUGINS : []),
  ];
}

/** A function, because Expo can load this module before it has set NODE_ENV and read .env. */
export default function createConfig(): ExpoConfig {
  const isRelease = readIsRelease();
  if (isRelease) assertReleaseSettings();

  // Only a checked configuration gets the store's identifiers, so no other can be uploaded.
  const idSuffix = isRelease ? '' : '.dev';
  const nameSuffix = isRelease ? '' : ' Dev';
  const buildNumber = readBuildNumber();

  return {
    name: `Dinfa${nameSuffix}`,
    slug: 'dinfa',
    scheme: 'dinfa',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      en: { ios: PERMISSION_TEXTS.en },
      th: {
        ios: { ...PERMISSION_TEXTS.th, CFBundleDisplayName: `ดินฟ้า${nameSuffix}` },
        android: { app_name: `ดินฟ้า${nameSuffix}` },
      },
    },
    ios: {
      bundleIdentifier: (process.env.IOS_BUNDLE_ID || 'app.dinfa') + idSuffix,
      buildNumber: String(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST_PATH || undefined,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        CFBundleAllowMixedLocalizations: true,
        ITSAppUsesNonExemptEncryption: false,
      },
    },
    android: {
      package: (process.env.ANDROID_PACKAGE_NAME || 'app.dinfa') + idSuffix,
      versionCode: buildNumber,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON_PATH || undefined,
      // Phone-to-phone transfer ignores this on Android 12 and later. It follows expo-secure-store's
      // rules, which exclude the session token, every database and every file.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#1C93C4',
      },
      permissions: ['com.android.vending.BILLING'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: listPlugins(isRelease),
  };
}
