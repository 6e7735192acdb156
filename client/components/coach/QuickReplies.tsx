import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

interface QuickRepliesProps {
  labels: string[];
  onSelect: (label: string) => void;
}

/** They sit on the user's side of the thread, where the chosen one will appear as a message. */
export function QuickReplies({ labels, onSelect }: QuickRepliesProps) {
  return (
    <View
      role="group"
      aria-label="Quick replies"
      className="flex-row flex-wrap justify-end gap-2 px-4 pb-1 pt-2"
    >
      {labels.map((label) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => onSelect(label)}
          className="min-h-11 min-w-14 max-w-full items-center justify-center rounded-sheet border-[1.5px] border-accent px-4 py-2 active:bg-accent-tint"
        >
          <Text variant="captionStrong" color="accent">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
