// Crashlytics' iOS build script needs a service file, so Firebase is linked only if there is one.
const hasCrashlytics = Boolean(process.env.GOOGLE_SERVICES_PLIST);
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasCrashlytics
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
