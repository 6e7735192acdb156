import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Experience } from '@/api/generated';
import { FieldError, OptionCard } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

import type { StepProps } from './types';

const EXPERIENCE_OPTIONS: { value: Experience; title: string; description: string }[] = [
  {
    value: 'new',
    title: 'New to lifting',
    description: 'Less than six months, or coming back after a long break.',
  },
  {
    value: 'intermediate',
    title: 'Intermediate',
    description: 'Six months to a few years. You know the main lifts.',
  },
  {
    value: 'advanced',
    title: 'Advanced',
    description: 'Years of steady training. New records take planning.',
  },
];

const BAR_HEIGHTS = ['h-3', 'h-5', 'h-7'];

export function ExperienceStep({ control }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'experience' });

  return (
    <View role="radiogroup" aria-label="Experience" className="gap-3">
      {EXPERIENCE_OPTIONS.map(({ value, ...option }, level) => (
        <OptionCard
          key={value}
          {...option}
          leading={<LevelBars level={level} />}
          selected={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

function LevelBars({ level }: { level: number }) {
  return (
    <View aria-hidden className="my-4 mr-1 flex-row items-end gap-1">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={joinClassNames(
            'w-2 rounded-full',
            height,
            index <= level ? 'bg-accent' : 'bg-track',
          )}
        />
      ))}
    </View>
  );
}
