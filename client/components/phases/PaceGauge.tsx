import { View, type DimensionValue } from 'react-native';

import type { PhaseSummary } from '@/api/generated';
import { Text } from '@/components/ui';

import { formatRate } from './phaseText';

// The track spans this many tolerances either side of the target.
const HALF_WIDTH_TOLERANCES = 3;
const MARKER_MARGIN = 0.03;

interface PaceGaugeProps {
  phase: PhaseSummary;
  ratePercent: number;
  tolerancePercent: number;
}

/** Places last week's rate on a track whose middle third is on pace. Faster is to the right. */
export function PaceGauge({ phase, ratePercent, tolerancePercent }: PaceGaugeProps) {
  const direction = phase.goal === 'cut' ? -1 : 1;
  const difference = (ratePercent - phase.target_rate_percent) * direction;
  const fraction = 0.5 + difference / (2 * HALF_WIDTH_TOLERANCES * tolerancePercent);
  const left: DimensionValue = `${100 * Math.min(Math.max(fraction, MARKER_MARGIN), 1 - MARKER_MARGIN)}%`;
  const [lowLabel, highLabel] =
    phase.goal === 'maintain' ? ['Losing', 'Gaining'] : ['Slower', 'Faster'];

  return (
    <View accessible className="gap-2">
      <Text variant="display">
        {formatRate(ratePercent)}{' '}
        <Text color="muted">last week{phase.is_early_estimate && ' · early estimate'}</Text>
      </Text>
      <View className="h-5 justify-center">
        <View className="flex-row gap-1">
          <View className="h-2 flex-1 rounded-full bg-track" />
          <View className="h-2 flex-1 rounded-full bg-accent" />
          <View className="h-2 flex-1 rounded-full bg-track" />
        </View>
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-surface bg-text"
          style={{ left }}
        />
      </View>
      <View className="flex-row justify-between gap-2">
        <Text variant="label" color="muted">
          {lowLabel}
        </Text>
        <Text variant="labelStrong" color="accent" className="shrink text-center">
          Target {formatRate(phase.target_rate_percent)}
        </Text>
        <Text variant="label" color="muted">
          {highLabel}
        </Text>
      </View>
    </View>
  );
}
