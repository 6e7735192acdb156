import { FormProvider, useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import type { MealEntry, Nutrients } from '@/api/generated';
import { Button, FieldError, TextField } from '@/components/ui';
import { createResolver } from '@/utils/createResolver';
import { formatKcal, MAX_ENTRY_KCAL } from '@/utils/nutrients';

import { EMPTY_ENTRY, UNNAMED_ENTRY_NAME } from './mealInput';
import {
  EMPTY_NUTRIENT_VALUES,
  fillEmptyMacros,
  NUTRIENT_MESSAGES,
  NutrientFields,
  type NutrientValues,
} from './NutrientFields';

const MAX_NAME_LENGTH = 80;
const MIN_KCAL_PER_GRAM = 4;
const FAT_KCAL_PER_GRAM = 9;
// Fibre and sweeteners count as carbs, so a true label's macros can exceed its calories.
const MAX_MACRO_KCAL_RATIO = 2;
const MACRO_KCAL_MARGIN = 50;

type TotalsValues = NutrientValues & { name: string };

const gramsSchema = z
  .number()
  .min(0)
  .max(MAX_ENTRY_KCAL / MIN_KCAL_PER_GRAM);
const totalsSchema = z.preprocess(
  (values: TotalsValues) => fillEmptyMacros(values),
  z
    .object({
      name: z.string().trim(),
      kcal: z.number().min(0).max(MAX_ENTRY_KCAL),
      protein_g: gramsSchema,
      carbs_g: gramsSchema,
      fat_g: gramsSchema,
    })
    .superRefine(checkMacroKcal),
);
const resolver = createResolver(totalsSchema, () => NUTRIENT_MESSAGES);

function checkMacroKcal({ kcal, protein_g, carbs_g, fat_g }: Nutrients, context: z.RefinementCtx) {
  const macroKcal = (protein_g + carbs_g) * MIN_KCAL_PER_GRAM + fat_g * FAT_KCAL_PER_GRAM;
  if (macroKcal <= kcal * MAX_MACRO_KCAL_RATIO + MACRO_KCAL_MARGIN) return;
  const message = `Those macros come to about ${formatKcal(macroKcal)} kcal. Check the numbers.`;
  context.addIssue({ code: 'custom', path: ['kcal'], message });
}

function createEntry({ name, ...nutrients }: z.output<typeof totalsSchema>): MealEntry {
  return { ...EMPTY_ENTRY, name: name || UNNAMED_ENTRY_NAME, fixed_nutrients: nutrients };
}

/** Returns null if `values` is not valid. */
export function parseTotals(values: TotalsValues): MealEntry | null {
  const totals = totalsSchema.safeParse(values).data;
  return totals ? createEntry(totals) : null;
}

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
        onPress={form.handleSubmit((totals) => onSubmit(createEntry(totals)))}
      />
    </FormProvider>
  );
}
