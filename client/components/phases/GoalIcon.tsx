import { View } from 'react-native';

import type { PhaseGoal } from '@/api/generated';
import { Icon } from '@/components/ui';

import { GOALS } from './phaseText';

export function GoalIcon({ goal }: { goal: PhaseGoal }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-control bg-accent-tint">
      <Icon name={GOALS[goal].icon} size={26} color="accent" />
    </View>
  );
}
