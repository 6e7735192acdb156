import { useController, useForm } from 'react-hook-form';

import type { ProfileResponse } from '@/api/generated';
import { DietFields } from '@/components/profile/DietFields';
import { Text } from '@/components/ui';

import { ProfileFormScreen } from './ProfileFormScreen';

export function DietScreen({ profile }: { profile: ProfileResponse }) {
  const form = useForm({
    defaultValues: { diet_type: profile.diet_type, allergies: profile.allergies },
  });
  const dietType = useController({ control: form.control, name: 'diet_type' }).field;
  const allergies = useController({ control: form.control, name: 'allergies' }).field;

  return (
    <ProfileFormScreen title="Diet and allergies" savedMessage="Diet saved" form={form}>
      <Text color="muted">Meal plans keep to these. You can still log anything you eat.</Text>
      <DietFields
        dietType={dietType.value}
        allergies={allergies.value}
        onDietTypeChange={dietType.onChange}
        onAllergiesChange={allergies.onChange}
      />
      <Text variant="caption" color="muted">
        Recipes and brands vary, so always check the label for allergens.
      </Text>
    </ProfileFormScreen>
  );
}
