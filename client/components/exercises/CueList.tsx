import { View } from 'react-native';

import { Text } from '@/components/ui';

export function CueList({ cues }: { cues: string[] }) {
  return (
    <View className="gap-2 pb-2 pt-1">
      <Text role="heading" variant="heading">
        How to do it
      </Text>
      {cues.map((cue, index) => (
        <View key={cue} className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent-tint">
            <Text variant="labelStrong" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-px">{cue}</Text>
        </View>
      ))}
    </View>
  );
}
