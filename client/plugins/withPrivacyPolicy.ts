import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// PrivacyPolicyActivity.kt reads this entry.
const URL_METADATA_NAME = 'app.loadstar.PRIVACY_URL';

/** Sets the page that Health Connect's privacy policy link opens. */
const withPrivacyPolicy: ConfigPlugin<{ url?: string }> = (config, { url }) =>
  withAndroidManifest(config, (modConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(modConfig.modResults);
    if (url) addMetaDataItemToMainApplication(application, URL_METADATA_NAME, url);
    return modConfig;
  });

export default withPrivacyPolicy;
