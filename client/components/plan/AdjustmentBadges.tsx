import { View } from 'react-native';

import type { Adjustment, SessionResponse } from '@/api/generated';
import { LIFE_MODES } from '@/components/lifeMode/lifeModes';
import { Badge, type IconName } from '@/components/ui';

const BADGES: Record<Adjustment, { label: string; icon: IconName }> = {
  travel: { label: LIFE_MODES.travel.planName, icon: LIFE_MODES.travel.icon },
  illness: { label: LIFE_MODES.illness.planName, icon: LIFE_MODES.illness.icon },
  busy: { label: LIFE_MODES.busy.planName, icon: LIFE_MODES.busy.icon },
  return_from_illness: { label: 'Easing back in', icon: 'leaf-outline' },
  deload: { label: 'Lighter week', icon: 'leaf-outline' },
  low_energy: { label: 'Lighter', icon: 'battery-half-outline' },
  shortened: { label: 'Shortened', icon: 'timer-outline' },
  limited_equipment: { label: 'Less equipment', icon: 'barbell-outline' },
};

export function AdjustmentBadge({ adjustment }: { adjustment: Adjustment }) {
  return <Badge tone="info" {...BADGES[adjustment]} />;
}

/** How the session differs from the usual plan. Renders nothing if it does not. */
export function AdjustmentBadges({ session }: { session: SessionResponse }) {
  const pausedCount = session.exercises.filter((exercise) => exercise.paused_region).length;
  if (session.adjustments.length === 0 && pausedCount === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {session.adjustments.map((adjustment) => (
        <AdjustmentBadge key={adjustment} adjustment={adjustment} />
      ))}
      {pausedCount > 0 && <Badge tone="warning" icon="pause" label={`${pausedCount} paused`} />}
    </View>
  );
}
