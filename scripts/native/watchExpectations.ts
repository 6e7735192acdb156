const WEAR_SOURCES = 'android/wear/src/main';
const WEAR_KOTLIN = `${WEAR_SOURCES}/java/app/loadstar/wear`;
const MODULE_SOURCES = 'modules/watch/android/src/main';
const MODULE_KOTLIN = `${MODULE_SOURCES}/java/app/loadstar/watch`;

/** The text that the watch apps need in each file, by path from the project directory. */
export const WATCH_TEXTS: Record<string, string[]> = {
  'ios/Loadstar.xcodeproj/project.pbxproj': [
    'LoadstarWatch.app in Embed Watch Content',
    'SDKROOT = watchos;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.loadstar.watch;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.loadstar;',
    'INFOPLIST_FILE = ../targets/watch/Info.plist;',
    'LoadstarWatch/generated.entitlements',
  ],
  'ios/.targets/LoadstarWatch/generated.entitlements': [
    '<key>com.apple.developer.healthkit</key><true/>',
  ],
  'targets/watch/Info.plist': [
    '<key>NSHealthShareUsageDescription</key>',
    '<key>NSHealthUpdateUsageDescription</key>',
    '<key>WKBackgroundModes</key><array><string>workout-processing</string>',
  ],
  'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json': ['watchos'],
  'targets/watch/Assets.xcassets/$accent.colorset/Contents.json': ['components'],

  'android/settings.gradle': ["include ':wear'"],
  'android/wear/build.gradle': ['applicationId phone.defaultConfig.applicationId'],
  [`${WEAR_SOURCES}/res/values/values.xml`]: [
    '<string name="app_name">Loadstar</string>',
    '<color name="accent_tint">',
  ],
  [`${WEAR_SOURCES}/AndroidManifest.xml`]: [
    '<uses-feature android:name="android.hardware.type.watch"',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.FOREGROUND_SERVICE_HEALTH',
    '<service android:name=".WorkoutService" android:exported="false" android:foregroundServiceType="health"',
    '<service android:name=".SnapshotListenerService" android:exported="true"',
    'android:pathPrefix="/phone/snapshot"',
  ],
  [`${MODULE_SOURCES}/AndroidManifest.xml`]: [
    '<service android:name=".WatchListenerService" android:exported="true"',
    '<service android:name=".WatchTaskService" android:exported="false"',
    'android:pathPrefix="/watch/"',
  ],

  // No compiler compares the names that the manifests, TypeScript and native code share.
  [`${WEAR_KOTLIN}/PhoneLink.kt`]: [
    'class SnapshotListenerService',
    'SNAPSHOT_PATH = "/phone/snapshot"',
    'EVENT_PATH = "/watch/',
    'REFRESH_PATH = "/watch/',
  ],
  [`${WEAR_KOTLIN}/WorkoutService.kt`]: ['class WorkoutService'],
  [`${MODULE_KOTLIN}/WatchModule.kt`]: ['SNAPSHOT_PATH = "/phone/snapshot"'],
  [`${MODULE_KOTLIN}/WatchServices.kt`]: [
    'class WatchListenerService',
    'class WatchTaskService',
    'TASK_NAME = "WatchTask"',
  ],
  'modules/watch/index.ts': ["ANDROID_TASK_NAME = 'WatchTask'"],
};
