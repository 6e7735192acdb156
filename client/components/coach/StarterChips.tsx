import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui';

interface StarterChipsProps {
  starters: string[];
  onSelect: (starter: string) => void;
}

export function StarterChips({ starters, onSelect }: StarterChipsProps) {
  if (starters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {starters.map((starter) => (
        <Chip key={starter} label={starter} onPress={() => onSelect(starter)} />
      ))}
    </ScrollView>
  );
}
