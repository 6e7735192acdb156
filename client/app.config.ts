// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { THEME_COLORS } from './constants/colors';

const VARIANTS = {
  development: { name: 'Loadstar Dev', applicationId: 'app.loadstar.dev', scheme: 'loadstar-dev' },
  store: { name: 'Loadstar', applicationId: 'app.loadstar', scheme: 'loadstar' },
};

// react-native.config.js links Firebase under the same condition.
const CRASHLYTICS_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

// adapters/healthConnect.ts requests these.
const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.READ_WEIGHT',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.WRITE_WEIGHT',
  'android.permission.health.WRITE_EXERCISE',
];

// Expo's template and file libraries declare these. The system's pickers need none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

export default function createConfig(): ExpoConfig {
  const variant = process.env.APP_VARIANT ?? 'development';
  const apiUrl = process.env.API_URL;
  if (variant !== 'development' && variant !== 'store') {
    throw new Error(`APP_VARIANT must be "development" or "store", not "${variant}".`);
  }
  if (variant === 'store' && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`A store build needs an https URL in API_URL, not "${apiUrl ?? ''}".`);
  }
  const hasCrashlytics = Boolean(process.env.GOOGLE_SERVICES_PLIST);
  if (hasCrashlytics !== Boolean(process.env.GOOGLE_SERVICES_JSON)) {
    throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither.');
  }
  const { name, applicationId, scheme } = VARIANTS[variant];
  const { light, dark } = THEME_COLORS;

  return {
    name,
    scheme,
    slug: 'loadstar',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      // Signs the watch app.
      appleTeamId: process.env.APPLE_TEAM_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
      // Lets the cue that follows a press on the lock screen play.
      infoPlist: { UIBackgroundModes: ['audio'] },
      // Lets the end-of-rest alert through a Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
      permissions: HEALTH_CONNECT_PERMISSIONS,
      blockedPermissions: UNUSED_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: dark.background,
      },
    },
    plugins: [
      'expo-router',
      'expo-font',
      ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-background-task',
      [
        'expo-build-properties',
        {
          // Health Connect's client needs Android 8.
          android: { minSdkVersion: 26 },
          // Firebase comes from Swift Package Manager, which needs dynamic frameworks.
          ios: hasCrashlytics ? { useFrameworks: 'dynamic' } : {},
        },
      ],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthShareUsageDescription:
            'Loadstar reads your weight for weigh-ins, your sleep and resting heart rate for your recovery score, and your workouts so that it saves none twice.',
          NSHealthUpdateUsageDescription: 'Loadstar saves your workouts and weigh-ins to Health.',
        },
      ],
      ['./plugins/withPrivacyPolicy.ts', { url: process.env.PRIVACY_URL }],
      ...(hasCrashlytics ? CRASHLYTICS_PLUGINS : []),
      [
        'expo-camera',
        { cameraPermission: 'Loadstar uses the camera to scan barcodes and to take your photos.' },
      ],
      ['expo-image-picker', { photosPermission: 'Loadstar uses the photos that you choose.' }],
      '@bacons/apple-targets',
      ['./plugins/withWearApp.ts', { colors: dark }],
      'expo-live-activity',
      ['./plugins/withLiveActivityScheme.ts', { scheme }],
      // Android draws only the icon's alpha channel.
      ['expo-notifications', { icon: './assets/adaptive-icon.png', color: light.accent }],
      [
        'expo-speech-recognition',
        {
          microphonePermission:
            'Loadstar uses the microphone when you dictate a meal or a message.',
          speechRecognitionPermission: 'Loadstar turns what you dictate into a meal or a message.',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 140,
          backgroundColor: light.background,
          dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
        },
      ],
    ],
    extra: {
      apiUrl,
      hasCrashlytics,
      privacyUrl: process.env.PRIVACY_URL,
      termsUrl: process.env.TERMS_URL,
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
