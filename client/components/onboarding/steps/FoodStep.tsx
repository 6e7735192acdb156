import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Allergen, DietType } from '@/api/generated';
import { zAllergen } from '@/api/generated/zod.gen';
import { Chip, OptionCard, type IconName } from '@/components/ui';
import { toggleItem } from '@/utils/toggleItem';

import { FieldGroup } from '@/components/profile/FieldGroup';
import type { StepProps } from './types';

const DIET_OPTIONS: { value: DietType; title: string; icon: IconName }[] = [
  { value: 'omnivore', title: 'A bit of everything', icon: 'restaurant-outline' },
  { value: 'pescatarian', title: 'Pescatarian', icon: 'fish-outline' },
  { value: 'vegetarian', title: 'Vegetarian', icon: 'egg-outline' },
  { value: 'vegan', title: 'Vegan', icon: 'leaf-outline' },
];

const ALLERGEN_LABELS: Record<Allergen, string> = {
  milk: 'Milk',
  eggs: 'Eggs',
  fish: 'Fish',
  shellfish: 'Shellfish',
  tree_nuts: 'Tree nuts',
  peanuts: 'Peanuts',
  gluten: 'Gluten',
  soy: 'Soy',
  sesame: 'Sesame',
};

export function FoodStep({ control }: StepProps) {
  const dietType = useController({ control, name: 'diet_type' }).field;
  const allergies = useController({ control, name: 'allergies' }).field;

  return (
    <>
      <View role="radiogroup" aria-label="Diet" className="gap-2">
        {DIET_OPTIONS.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            selected={dietType.value === value}
            onPress={() => dietType.onChange(value)}
          />
        ))}
      </View>
      <FieldGroup label="Allergies, if any">
        <View className="flex-row flex-wrap gap-x-2">
          {zAllergen.options.map((allergen) => (
            <Chip
              key={allergen}
              label={ALLERGEN_LABELS[allergen]}
              selected={allergies.value.includes(allergen)}
              onPress={() => allergies.onChange(toggleItem(allergies.value, allergen))}
            />
          ))}
        </View>
      </FieldGroup>
    </>
  );
}
