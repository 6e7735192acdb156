// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { THEME_COLORS } from './constants/colors';

const VARIANTS = {
  development: { name: 'Loadstar Dev', applicationId: 'app.loadstar.dev', scheme: 'loadstar-dev' },
  store: { name: 'Loadstar', applicationId: 'app.loadstar', scheme: 'loadstar' },
};

export default function createConfig(): ExpoConfig {
  const variant = process.env.APP_VARIANT ?? 'development';
  const apiUrl = process.env.API_URL;
  if (variant !== 'development' && variant !== 'store') {
    throw new Error(`APP_VARIANT must be "development" or "store", not "${variant}".`);
  }
  if (variant === 'store' && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`A store build needs an https URL in API_URL, not "${apiUrl ?? ''}".`);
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
      config: { usesNonExemptEncryption: false },
      // Lets the cue that follows a press on the lock screen play.
      infoPlist: { UIBackgroundModes: ['audio'] },
      // Lets the end-of-rest alert through a Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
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
        'expo-camera',
        { cameraPermission: 'Loadstar uses the camera to scan barcodes and to take your photos.' },
      ],
      ['expo-image-picker', { photosPermission: 'Loadstar uses the photos that you choose.' }],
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
    extra: { apiUrl, eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}
