import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Banner, Button, Screen, ScreenHeader } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { SettingProposalSheet, type SettingChange } from './SettingProposalSheet';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';
import { useSettingProposal } from './useSettingProposal';

interface SettingFormScreenProps<Values extends FieldValues, Output extends SettingChange> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** The frame of a setting that changes the plan, and so is saved by approving a proposal. */
export function SettingFormScreen<Values extends FieldValues, Output extends SettingChange>({
  title,
  form,
  children,
}: SettingFormScreenProps<Values, Output>) {
  const router = useRouter();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { proposeChange, sheetProps } = useSettingProposal();
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty } = form.formState;

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isSaved) router.dismissTo('/settings');
  }, [isSaved, router]);

  function handleApproved() {
    showToast({ type: 'success', message: `${title} saved` });
    setIsSaved(true);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          navigation={{ type: 'back', onPress: () => router.dismissTo('/settings') }}
        />
      }
      footer={
        <>
          {!isOnline && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message="You’re offline. Saving rebuilds your plan, which needs a connection. Your edits stay on this screen."
            />
          )}
          <Button
            label="Review changes"
            disabled={!isDirty || !isOnline}
            onPress={form.handleSubmit(proposeChange)}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">{children}</View>
      <SettingProposalSheet {...sheetProps} onApproved={handleApproved} />
      <UnsavedChangesDialog hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
