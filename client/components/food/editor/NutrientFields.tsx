import { Controller, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import type { Nutrients } from '@/api/generated';
import { NumberField } from '@/components/ui';
import { formatKcal, MAX_ENTRY_KCAL } from '@/utils/nutrients';

import { MACROS } from '../macros';

export type NutrientValues = Record<keyof Nutrients, number | null>;

export const EMPTY_NUTRIENT_VALUES: NutrientValues = {
  kcal: null,
  protein_g: null,
  carbs_g: null,
  fat_g: null,
};

export const NUTRIENT_MESSAGES = {
  kcal: `Enter calories from 0 to ${formatKcal(MAX_ENTRY_KCAL)}.`,
  protein_g: 'Check the grams.',
  carbs_g: 'Check the grams.',
  fat_g: 'Check the grams.',
};

/** An empty macro counts as zero. Empty calories stay null, for the schema to refuse. */
export function fillEmptyMacros<Values extends NutrientValues>(values: Values) {
  const { protein_g, carbs_g, fat_g } = values;
  return { ...values, protein_g: protein_g ?? 0, carbs_g: carbs_g ?? 0, fat_g: fat_g ?? 0 };
}

/** Requires a `FormProvider` whose values include `NutrientValues`. */
export function NutrientFields() {
  return (
    <>
      <NutrientField name="kcal" label="Calories" unit="kcal" />
      <View className="flex-row gap-2">
        {MACROS.map(({ field, label }) => (
          <NutrientField key={field} name={field} label={label} unit="g" className="flex-1" />
        ))}
      </View>
    </>
  );
}

interface NutrientFieldProps {
  name: keyof Nutrients;
  label: string;
  unit: string;
  className?: string;
}

function NutrientField({ name, ...props }: NutrientFieldProps) {
  const { control } = useFormContext<NutrientValues>();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <NumberField {...props} {...field} error={fieldState.error?.message} />
      )}
    />
  );
}
