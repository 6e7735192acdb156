import { View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { ExerciseButton } from '@/components/exercises/ExerciseButton';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { IconTile } from '@/components/exercises/IconTile';
import { ThumbnailBadge } from '@/components/exercises/ThumbnailBadge';
import { Text } from '@/components/ui';

const ICONS = {
  replaced: { name: 'swap-horizontal', color: 'accent' },
  added: { name: 'add-circle-outline', color: 'accent' },
  increased: { name: 'add-circle-outline', color: 'accent' },
  reduced: { name: 'remove-circle-outline', color: 'warning' },
  removed: { name: 'close-circle-outline', color: 'warning' },
  adjusted: { name: 'options-outline', color: 'info' },
  rescheduled: { name: 'calendar-outline', color: 'info' },
  skipped: { name: 'play-skip-forward-outline', color: 'warning' },
  unchanged: { name: 'checkmark-circle-outline', color: 'muted' },
} as const;

interface ChangeRowProps {
  type: keyof typeof ICONS;
  title: string;
  detail: string;
  /** Adds its thumbnail, and makes the row open its sheet. */
  exercise?: ExerciseResponse;
}

export function ChangeRow({ type, title, detail, exercise }: ChangeRowProps) {
  return (
    <ExerciseButton exercise={exercise} className="flex-row items-center gap-3">
      {exercise ? (
        <View>
          <ExerciseThumbnail exercise={exercise} isDimmed={type === 'removed'} />
          <ThumbnailBadge {...ICONS[type]} />
        </View>
      ) : (
        <IconTile {...ICONS[type]} />
      )}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </ExerciseButton>
  );
}
