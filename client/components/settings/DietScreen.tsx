import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ProfileResponse } from '@/api/generated';
import { useUpdateProfileMutation } from '@/api/profile';
import { DietFields } from '@/components/profile/DietFields';
import { Banner, Button, Screen, ScreenHeader, Text } from '@/components/ui';
import { useToast } from '@/context/ToastContext';

import { UnsavedChangesDialog } from './UnsavedChangesDialog';

export function DietScreen({ profile }: { profile: ProfileResponse }) {
  const router = useRouter();
  const showToast = useToast();
  const { mutate: updateProfile, error, isPending, isSuccess } = useUpdateProfileMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { diet_type: profile.diet_type, allergies: profile.allergies },
  });
  const dietType = useController({ control, name: 'diet_type' }).field;
  const allergies = useController({ control, name: 'allergies' }).field;

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (!isSuccess) return;
    showToast({ message: 'Diet saved' });
    router.dismissTo('/settings');
  }, [isSuccess, router, showToast]);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Diet and allergies"
          navigation={{ type: 'back', onPress: () => router.dismissTo('/settings') }}
        />
      }
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label="Save"
            disabled={!formState.isDirty}
            loading={isPending}
            onPress={handleSubmit((values) => updateProfile(values))}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">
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
      </View>
      <UnsavedChangesDialog hasUnsavedChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
