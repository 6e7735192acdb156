import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDate, formatLongDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/joinClassNames';

const VARIANTS = {
  default: { background: 'bg-inset', weekday: 'muted', day: 'text' },
  today: { background: 'bg-accent', weekday: 'onAccent', day: 'onAccent' },
  plain: { background: 'bg-transparent', weekday: 'muted', day: 'muted' },
} as const;

// Keeps every tile the same width, so that the rows of a list align.
const MAX_WEEKDAY_FONT_SCALE = 1.3;

interface DateTileProps {
  date: string;
  variant?: keyof typeof VARIANTS;
}

export function DateTile({ date, variant = 'default' }: DateTileProps) {
  const { background, weekday, day } = VARIANTS[variant];

  return (
    <View
      accessible
      role="group"
      aria-label={formatLongDate(date)}
      className={joinClassNames(
        'min-w-12 items-center rounded-control px-1.5 pb-0.5 pt-1.5',
        background,
      )}
    >
      <Text variant="labelStrong" color={weekday} maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}>
        {formatDate(date, 'EEE')}
      </Text>
      <Text variant="heading" color={day}>
        {formatDate(date, 'd')}
      </Text>
    </View>
  );
}
