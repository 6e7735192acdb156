import { useRouter } from 'expo-router';
import { Pressable } from 'react-native';

import { useNutritionTargetsQuery } from '@/api/nutritionTargets';
import { Badge } from '@/components/ui';

import { GOALS, PACES } from './phaseText';

// Extends the 28-point badge to a 44-point touch target.
const HIT_SLOP = 8;

/** Renders nothing unless a phase is running. */
export function PhaseBadge() {
  const router = useRouter();
  const phase = useNutritionTargetsQuery().data?.phase;
  if (!phase) return null;

  const status = phase.advice?.should_end
    ? ({ label: 'time to review', tone: 'warning' } as const)
    : PACES[phase.pace];
  const label = `${GOALS[phase.goal].label} · ${status.label.toLowerCase()}`;

  return (
    <Pressable
      role="link"
      aria-label={label}
      hitSlop={HIT_SLOP}
      className="shrink active:opacity-70"
      onPress={() => router.push('/phase')}
    >
      <Badge label={label} tone={status.tone} />
    </Pressable>
  );
}
