import { useEffect } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useSaveLabelMutation } from '@/api/foods';
import { zLabelRequest } from '@/api/generated/zod.gen';
import { UnsavedChangesDialog } from '@/components/settings/UnsavedChangesDialog';
import {
  Button,
  FieldError,
  NumberField,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '@/components/ui';
import { createResolver } from '@/utils/createResolver';
import { goBack } from '@/utils/goBack';

import {
  EMPTY_NUTRIENT_VALUES,
  fillEmptyMacros,
  NUTRIENT_MESSAGES,
  NutrientFields,
  type NutrientValues,
} from '../editor/NutrientFields';

type LabelValues = NutrientValues & { name: string; serving_grams: number | null };

const DEFAULT_VALUES: LabelValues = { name: '', serving_grams: null, ...EMPTY_NUTRIENT_VALUES };

const resolver = createResolver(
  z.preprocess(
    (values: LabelValues) => ({ ...fillEmptyMacros(values), name: values.name.trim() }),
    zLabelRequest,
  ),
  () => ({
    ...NUTRIENT_MESSAGES,
    name: 'Give it a short name.',
    serving_grams: 'Enter what one serving weighs, up to 5,000 g.',
  }),
);

/** A rule that spans several fields arrives as the only field error. */
function getLabelErrorMessage(error: Error): string {
  const fieldErrors = error instanceof ApiError ? Object.values(error.fieldErrors) : [];
  return fieldErrors[0] ?? getErrorMessage(error);
}

export function LabelScreen({ barcode }: { barcode: string }) {
  const { mutate: saveLabel, error, isPending, isSuccess } = useSaveLabelMutation(barcode);
  const form = useForm({ resolver, defaultValues: DEFAULT_VALUES });
  const name = useController({ control: form.control, name: 'name' });
  const servingGrams = useController({ control: form.control, name: 'serving_grams' });

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Type the label"
          subtitle={barcode}
          navigation={{ type: 'back', onPress: goBack }}
        />
      }
      footer={
        <>
          <FieldError message={error ? getLabelErrorMessage(error) : undefined} />
          <Button
            label="Save label"
            loading={isPending}
            onPress={form.handleSubmit((label) => saveLabel(label))}
          />
        </>
      }
    >
      <TextField
        label="Product name"
        autoFocus
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
      />
      <NumberField
        label="Serving size"
        unit="g"
        hint="Enter 100 if the label is per 100 g or 100 ml."
        {...servingGrams.field}
        error={servingGrams.fieldState.error?.message}
      />
      <Text role="heading" variant="heading" className="pt-1">
        In one serving
      </Text>
      <FormProvider {...form}>
        <NutrientFields />
      </FormProvider>
      <UnsavedChangesDialog hasUnsavedChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
