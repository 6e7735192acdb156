// app.config.ts has registered the loader that lets this file require TypeScript.
const { THEME_COLORS } = require('../../constants/colors');

const { dark } = THEME_COLORS;

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'LoadstarWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
  // Theme.swift reads these from the generated asset catalog.
  colors: {
    $accent: dark.accent,
    accentTint: dark.accentTint,
    onAccent: dark.onAccent,
    ground: dark.background,
    surface: dark.surface,
    inset: dark.inset,
    track: dark.track,
    muted: dark.muted,
    info: dark.info,
    warning: dark.warning,
    danger: dark.danger,
    protein: dark.protein,
    carbs: dark.carbs,
    fat: dark.fat,
  },
});
