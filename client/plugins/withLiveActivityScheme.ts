import fs from 'node:fs';
import path from 'node:path';

import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-live-activity builds its deep link from the URL scheme in the widget extension's
 * Info.plist, but writes the scheme only into the app's. A tap would then not open the session.
 */
const withLiveActivityScheme: ConfigPlugin<{ scheme: string }> = (config, { scheme }) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'LiveActivity/Info.plist');
      const text = fs.readFileSync(filePath, 'utf8');
      if (text.includes('CFBundleURLTypes')) return modConfig;

      const entry = `
        <key>CFBundleURLTypes</key>
        <array><dict><key>CFBundleURLSchemes</key><array><string>${scheme}</string></array></dict></array>`;
      fs.writeFileSync(filePath, text.replace('<dict>', `<dict>${entry}`));
      return modConfig;
    },
  ]);

export default withLiveActivityScheme;
