import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '@/constants/typography';

import { IconButton } from './IconButton';
import { FontScaleLimit, Text } from './Text';

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
} as const;

// At a larger scale, "Progress" breaks mid-word beside its button on a 360-point screen.
const MAX_LARGE_TITLE_FONT_SCALE = 1.1;

interface ScreenHeaderProps {
  title: string;
  /** Shown above a large title and below a compact one. */
  subtitle?: ReactNode;
  /** Selects the compact header with a leading button. Without it the title is large. */
  navigation?: { type: keyof typeof NAVIGATION_BUTTONS; onPress: () => void };
  actions?: ReactNode;
  /** Pass 1 for a title that changes, so that the header keeps its height. */
  maxTitleLineCount?: number;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation,
  actions,
  maxTitleLineCount = 2,
}: ScreenHeaderProps) {
  const subtitleText = subtitle ? (
    <Text variant="caption" color="muted">
      {subtitle}
    </Text>
  ) : null;

  return (
    <FontScaleLimit value={MAX_PINNED_FONT_SCALE}>
      <View className="min-h-14 flex-row items-center gap-3 pt-1">
        {navigation && (
          <IconButton {...NAVIGATION_BUTTONS[navigation.type]} onPress={navigation.onPress} />
        )}
        <View className="flex-1">
          {!navigation && subtitleText}
          <Text
            role="heading"
            variant={navigation ? 'heading' : 'display'}
            numberOfLines={maxTitleLineCount}
            maxFontSizeMultiplier={navigation ? undefined : MAX_LARGE_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
          {navigation && subtitleText}
        </View>
        {actions && <View className="flex-row items-center gap-2">{actions}</View>}
      </View>
    </FontScaleLimit>
  );
}
