import { router } from 'expo-router';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';

import { MAX_MODE_FONT_SCALE, useEntryModes } from './entry/entryModes';
import { METHOD_ICONS } from './mealText';

export function EntryModeButtons({ date }: { date: string }) {
  return (
    <View className="flex-row gap-2">
      {useEntryModes().map(({ mode, label }) => (
        <Card
          key={mode}
          padded={false}
          aria-label={label}
          onPress={() => router.navigate({ pathname: '/meal', params: { mode, date } })}
          className="flex-1 items-center gap-1 py-3"
        >
          <Icon name={METHOD_ICONS[mode]} size={24} color="accent" />
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_MODE_FONT_SCALE}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
