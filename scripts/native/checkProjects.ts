// Confirms that the generated projects contain what the lock screen and the watch apps need.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { WATCH_TEXTS } from './watchExpectations';

const ANDROID_SOURCES = 'modules/lock-screen/android/src/main';
const KOTLIN_SOURCES = `${ANDROID_SOURCES}/java/app/loadstar/lockscreen`;

const ANDROID_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The text that each file must contain, ignoring whitespace, by path from the project directory. */
const LOCK_SCREEN_TEXTS: Record<string, string[]> = {
  'ios/Loadstar.xcodeproj/project.pbxproj': [
    'com.apple.product-type.app-extension',
    'LiveActivity.appex in Embed Foundation Extensions',
    'LiveActivityWidget.swift in Sources',
  ],
  'ios/LiveActivity/Info.plist': [
    '<string>com.apple.widgetkit-extension</string>',
    '<key>CFBundleURLSchemes</key><array><string>loadstar</string>',
  ],
  'ios/LiveActivity/Assets.xcassets/logo.imageset/Contents.json': ['logo.png'],
  'ios/Loadstar/Info.plist': [
    '<key>NSSupportsLiveActivities</key><true/>',
    '<string>audio</string>',
  ],
  'ios/Loadstar/Loadstar.entitlements': [
    '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'android:name="expo.modules.notifications.default_notification_icon"',
    '<data android:scheme="loadstar"/>',
  ],
  // Gradle merges this manifest into the app's.
  [`${ANDROID_SOURCES}/AndroidManifest.xml`]: [
    ...ANDROID_PERMISSIONS.map(
      (name) => `<uses-permission android:name="android.permission.${name}"`,
    ),
    '<receiver android:name=".ButtonReceiver" android:exported="false"',
    '<receiver android:name=".DeadlineReceiver" android:exported="false"',
    '<service android:name=".SessionService" android:exported="false" android:foregroundServiceType="specialUse"',
  ],
  // No compiler compares the names that the manifest, TypeScript and native code share.
  [`${KOTLIN_SOURCES}/Receivers.kt`]: ['class ButtonReceiver', 'class DeadlineReceiver'],
  [`${KOTLIN_SOURCES}/SessionService.kt`]: ['class SessionService', 'TASK_NAME = "LockScreenTask"'],
  'modules/lock-screen/ios/ActionRecorder.swift': ['notificationId = "set-alert"'],
  'modules/lock-screen/index.ts': [
    "ANDROID_TASK_NAME = 'LockScreenTask'",
    "IOS_ALERT_ID = 'set-alert'",
  ],
};

/** Several plugins write each of these entries, so their order in app.config.ts can matter. */
const PERMISSION_TEXTS: Record<string, string[]> = {
  'ios/Loadstar/Info.plist': ['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'].map(
    (name) => `<key>NS${name}UsageDescription</key><string>Loadstar`,
  ),
  'android/app/src/main/AndroidManifest.xml': [
    '"android.permission.CAMERA"/>',
    '"android.permission.RECORD_AUDIO"/>',
    ...['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `"android.permission.${name}" tools:node="remove"`,
    ),
  ],
};

const AUTOLINKED_CLASSES = {
  apple: [
    'ExpoLiveActivityModule',
    'LockScreenModule',
    'LockScreenAppDelegateSubscriber',
    'WatchModule',
    'WatchAppDelegateSubscriber',
    'BillingModule',
  ],
  android: [
    'app.loadstar.lockscreen.LockScreenModule',
    'app.loadstar.watch.WatchModule',
    'app.loadstar.billing.BillingModule',
    'modules/privacy-policy/android',
  ],
};

function requireTexts(sourceName: string, text: string, expectedTexts: string[]): void {
  const removeWhitespace = (value: string) => value.replace(/\s/g, '');
  const compactText = removeWhitespace(text);
  const missingTexts = expectedTexts.filter(
    (each) => !compactText.includes(removeWhitespace(each)),
  );
  if (missingTexts.length > 0) throw new Error(`${sourceName} lacks: ${missingTexts.join(', ')}`);
}

export function checkProjects(projectDirectory: string): void {
  const expectations = [LOCK_SCREEN_TEXTS, PERMISSION_TEXTS, WATCH_TEXTS].flatMap((texts) =>
    Object.entries(texts),
  );
  for (const [filePath, expectedTexts] of expectations) {
    requireTexts(
      filePath,
      fs.readFileSync(path.join(projectDirectory, filePath), 'utf8'),
      expectedTexts,
    );
  }

  for (const [platform, classNames] of Object.entries(AUTOLINKED_CLASSES)) {
    const args = [
      require.resolve('expo/bin/autolinking'),
      'resolve',
      '--platform',
      platform,
      '--json',
    ];
    const modules = execFileSync(process.execPath, args, {
      cwd: projectDirectory,
      encoding: 'utf8',
    });
    requireTexts(`Autolinking for ${platform}`, modules, classNames);
  }
  console.log(
    'The widget extension, both watch apps, manifest entries, permissions and autolinking are in place',
  );
}
