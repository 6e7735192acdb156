import * as ExpoHaptics from 'expo-haptics';

import { reportError } from '@/crashReports/reportError';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  play(effect) {
    EFFECTS[effect]().catch((error) => reportError(`The ${effect} haptic effect failed`, error));
  },
};
