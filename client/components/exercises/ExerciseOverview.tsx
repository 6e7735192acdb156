import { useWindowDimensions, View } from 'react-native';

import type { ExerciseResponse } from '@/api/generated';
import { Text, type TextProps } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';

import { DemoPlayer } from './DemoPlayer';
import { getDemoAssets } from './getDemoAssets';
import { listEquipmentLabels } from './listEquipmentLabels';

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
        <Attribute label="Works" values={[MUSCLE_LABELS[exercise.primary_muscle]]} color="accent" />
        {secondaryMuscles.length > 0 && <Attribute label="Also works" values={secondaryMuscles} />}
        <Attribute label="Equipment" values={listEquipmentLabels(exercise)} />
      </View>
    </View>
  );
}

interface AttributeProps {
  label: string;
  values: string[];
  color?: TextProps['color'];
}

function Attribute({ label, values, color }: AttributeProps) {
  return (
    <View accessible>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {values.join('\n')}
      </Text>
    </View>
  );
}
