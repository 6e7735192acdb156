import { FormProvider, useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import type { MealEntry, Nutrients } from '@/api/generated';
import { Button, FieldError, TextField } from '@/components/ui';
import { createResolver } from '@/utils/createResolver';
import { MAX_ENTRY_KCAL } from '@/utils/nutrients';

import { EMPTY_ENTRY } from './mealInput';
import {
  EMPTY_NUTRIENT_VALUES,
  fillEmptyMacros,
  NUTRIENT_MESSAGES,
  NutrientFields,
  type NutrientValues,
} from './NutrientFields';

const MAX_NAME_LENGTH = 80;
const MIN_KCAL_PER_GRAM = 4;

type TotalsValues = NutrientValues & { name: string };

const gramsSchema = z
  .number()
  .min(0)
  .max(MAX_ENTRY_KCAL / MIN_KCAL_PER_GRAM);
const resolver = createResolver(
  z.preprocess(
    (values: TotalsValues) => fillEmptyMacros(values),
    z.object({
      name: z.string().trim(),
      kcal: z.number().min(0).max(MAX_ENTRY_KCAL),
      protein_g: gramsSchema,
      carbs_g: gramsSchema,
      fat_g: gramsSchema,
    }),
  ),
  () => NUTRIENT_MESSAGES,
);

export function useTotalsForm(name = '', nutrients: Nutrients | null = null) {
  const defaultValues: TotalsValues = { name, ...(nutrients ?? EMPTY_NUTRIENT_VALUES) };
  return useForm({ resolver, defaultValues });
}

interface TotalsFormProps {
  form: ReturnType<typeof useTotalsForm>;
  submitLabel: string;
  onSubmit: (entry: MealEntry) => Promise<void> | void;
}

/** Creates an entry from typed calories and macros, with no food or weight. */
export function TotalsForm({ form, submitLabel, onSubmit }: TotalsFormProps) {
  const nameField = useController({ control: form.control, name: 'name' }).field;
  const { errors, isSubmitting } = form.formState;

  return (
    <FormProvider {...form}>
      <NutrientFields />
      <TextField
        label="Name (optional)"
        maxLength={MAX_NAME_LENGTH}
        value={nameField.value}
        onChangeText={nameField.onChange}
      />
      <FieldError message={errors.root?.message} />
      <Button
        label={submitLabel}
        loading={isSubmitting}
        onPress={form.handleSubmit(({ name, ...nutrients }) =>
          onSubmit({ ...EMPTY_ENTRY, name: name || 'Quick add', fixed_nutrients: nutrients }),
        )}
      />
    </FormProvider>
  );
}
