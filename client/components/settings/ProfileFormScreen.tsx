import { useEffect, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ProfileUpdateRequest } from '@/api/generated';
import { useUpdateProfileMutation } from '@/api/profile';
import { Banner, Button, Screen, ScreenHeader } from '@/components/ui';
import { useToast } from '@/context/ToastContext';

import { closeSettingScreen } from './closeSettingScreen';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';

interface ProfileFormScreenProps<Values extends FieldValues, Output extends ProfileUpdateRequest> {
  title: string;
  savedMessage: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** The frame of a setting that leaves the plan unchanged, and so is saved without a proposal. */
export function ProfileFormScreen<Values extends FieldValues, Output extends ProfileUpdateRequest>({
  title,
  savedMessage,
  form,
  children,
}: ProfileFormScreenProps<Values, Output>) {
  const showToast = useToast();
  const { mutate: updateProfile, error, isPending, isSuccess } = useUpdateProfileMutation();
  const { isDirty } = form.formState;

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (!isSuccess) return;
    showToast({ type: 'success', message: savedMessage });
    closeSettingScreen();
  }, [isSuccess, savedMessage, showToast]);

  return (
    <Screen
      header={
        <ScreenHeader title={title} navigation={{ type: 'back', onPress: closeSettingScreen }} />
      }
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label="Save"
            disabled={!isDirty}
            loading={isPending}
            onPress={form.handleSubmit((values) => updateProfile(values))}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">{children}</View>
      <UnsavedChangesDialog hasUnsavedChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
