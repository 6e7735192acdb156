import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';

interface Glp1EffectsProps {
  /** The proposed value of the setting. */
  isEnabled: boolean;
  maxProteinG: number | null;
}

/** The effects on food targets, which a proposal's comparison of sets does not show. */
export function Glp1Effects({ isEnabled, maxProteinG }: Glp1EffectsProps) {
  return (
    <View className="gap-2 rounded-control bg-inset px-3 py-2.5">
      <Effect
        icon="restaurant-outline"
        text={`Protein: ${isEnabled ? '2 → 2.2' : '2.2 → 2'} g per kg`}
        note={
          maxProteinG === null ? undefined : `Your own limit of ${maxProteinG} g still applies.`
        }
      />
      <Effect
        icon="speedometer-outline"
        text={isEnabled ? 'Weight loss: at most 1% a week' : 'No warning about fast weight loss'}
      />
    </View>
  );
}

function Effect({ icon, text, note }: { icon: IconName; text: string; note?: string }) {
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon name={icon} color="accent" />
      <View className="flex-1">
        <Text variant="bodyStrong">{text}</Text>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
