import fs from 'node:fs';
import path from 'node:path';

import { withDangerousMod, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

interface WearAppOptions {
  /** The dark theme, by token name. */
  colors: Record<string, string>;
}

const INCLUDE_STATEMENT = "include ':wear'";
const FONT_MODULE = '@expo-google-fonts/baloo-2/700Bold/Baloo2_700Bold.ttf';

const LAUNCHER_ICON = `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/background" />
  <foreground android:drawable="@drawable/logo" />
</adaptive-icon>
`;

function buildValues(appName: string, colors: WearAppOptions['colors']): string {
  const colorElements = Object.entries(colors).map(([token, color]) => {
    const name = token.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    return `  <color name="${name}">${color}</color>\n`;
  });
  return `<resources>\n  <string name="app_name">${appName}</string>\n${colorElements.join('')}</resources>\n`;
}

/** Adds `targets/wear` to the Android project as the module `:wear`, with the phone's look. */
const withWearApp: ConfigPlugin<WearAppOptions> = (config, { colors }) => {
  const configWithModule = withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(INCLUDE_STATEMENT)) {
      modConfig.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    }
    return modConfig;
  });

  return withDangerousMod(configWithModule, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const moduleDirectory = path.join(platformProjectRoot, 'wear');
      fs.rmSync(moduleDirectory, { recursive: true, force: true });
      fs.cpSync(path.join(projectRoot, 'targets/wear'), moduleDirectory, { recursive: true });

      const resources = {
        'values/values.xml': buildValues(modConfig.name, colors),
        'mipmap-anydpi/ic_launcher.xml': LAUNCHER_ICON,
        'drawable-nodpi/logo.png': fs.readFileSync(
          path.join(projectRoot, 'assets/adaptive-icon.png'),
        ),
        'font/display.ttf': fs.readFileSync(require.resolve(FONT_MODULE, { paths: [projectRoot] })),
      };
      for (const [resourcePath, contents] of Object.entries(resources)) {
        const filePath = path.join(moduleDirectory, 'src/main/res', resourcePath);
        fs.mkdirSync(path.dirname(filePath), { recursive: true });
        fs.writeFileSync(filePath, contents);
      }
      return modConfig;
    },
  ]);
};

export default withWearApp;
