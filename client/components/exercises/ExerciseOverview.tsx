import { useWindowDimensions, View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { Text, type TextProps } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';

import { DemoPlayer } from './DemoPlayer';
import { formatEquipment } from './formatEquipment';
import { getDemoAssets } from './getDemoAssets';

/** Above this scale, a muscle's name no longer fits beside the loop. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;

/** The loop, the muscles that it highlights and the equipment. */
export function ExerciseOverview({ exercise }: { exercise: ExerciseResponse }) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const assets = getDemoAssets(exercise);
  const secondaryMuscles = exercise.secondary_muscles.map((muscle) => MUSCLE_LABELS[muscle]);

  return (
    <View className={isStacked ? 'gap-3' : 'flex-row items-center gap-3'}>
      {assets && (
        <View className={isStacked ? 'w-full' : 'w-2/3'}>
          <DemoPlayer key={exercise.id} assets={assets} />
        </View>
      )}
      <View className="shrink gap-3">
        <Attribute label="Works" value={MUSCLE_LABELS[exercise.primary_muscle]} color="accent" />
        {secondaryMuscles.length > 0 && (
          <Attribute label="Also works" value={secondaryMuscles.join(', ')} />
        )}
        <Attribute label="Equipment" value={formatEquipment(exercise)} />
      </View>
    </View>
  );
}

interface AttributeProps {
  label: string;
  value: string;
  color?: TextProps['color'];
}

function Attribute({ label, value, color }: AttributeProps) {
  return (
    <View accessible>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </View>
  );
}
