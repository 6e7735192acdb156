import { View } from 'react-native';

import type { Allergen, DietType } from '@/api/generated';
import { zAllergen } from '@/api/generated/zod.gen';
import { Chip, Icon, type IconName } from '@/components/ui';
import { toggleItem } from '@/utils/toggleItem';

import { FieldGroup } from './FieldGroup';
import { OptionTile } from './OptionTile';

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

/** "Vegan · no peanuts, soy" */
export function describeDiet(dietType: DietType, allergies: Allergen[]): string {
  const title = DIET_OPTIONS.find(({ value }) => value === dietType)?.title;
  const allergenNames = allergies.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase());
  return `${title} · no ${allergenNames.join(', ') || 'allergies'}`;
}

interface DietFieldsProps {
  dietType: DietType | null;
  allergies: Allergen[];
  onDietTypeChange: (dietType: DietType) => void;
  onAllergiesChange: (allergies: Allergen[]) => void;
}

export function DietFields({
  dietType,
  allergies,
  onDietTypeChange,
  onAllergiesChange,
}: DietFieldsProps) {
  return (
    <>
      <View role="radiogroup" aria-label="Diet" className="flex-row flex-wrap gap-2">
        {DIET_OPTIONS.map(({ value, title, icon }) => (
          <OptionTile
            key={value}
            role="radio"
            label={title}
            renderIcon={(color) => <Icon name={icon} size={28} color={color} />}
            selected={dietType === value}
            className="basis-[45%]"
            onPress={() => onDietTypeChange(value)}
          />
        ))}
      </View>
      <FieldGroup label="Allergies, if any">
        <View className="flex-row flex-wrap gap-x-2">
          {zAllergen.options.map((allergen) => (
            <Chip
              key={allergen}
              label={ALLERGEN_LABELS[allergen]}
              selected={allergies.includes(allergen)}
              onPress={() => onAllergiesChange(toggleItem(allergies, allergen))}
            />
          ))}
        </View>
      </FieldGroup>
    </>
  );
}
