import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import type { ProposalResponse } from '@/api/generated';
import { Button, OfflineBanner, Screen, ScreenHeader, type ScreenScrollRef } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { closeSettingScreen } from './closeSettingScreen';
import { SettingProposalSheet, type SettingChange } from './SettingProposalSheet';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';
import { useSettingProposal } from './useSettingProposal';

interface SettingFormScreenProps<Values extends FieldValues, Output extends SettingChange> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
  scrollRef?: RefObject<ScreenScrollRef | null>;
  onInvalid?: (errors: FieldErrors<Values>) => void;
  submitLabel?: string;
  canSubmitUnchanged?: boolean;
  /** Content above the fields, which can propose a change other than the form's. */
  renderHeader?: (proposeChange: (change: SettingChange) => void) => ReactNode;
  /** Replaces the toast that confirms the save. */
  onApproved?: (proposal: ProposalResponse) => void;
  /** Leaves the screen. Its identity must be stable. */
  onClose?: () => void;
}

/** The frame of a setting that changes the plan, and so is saved by approving a proposal. */
export function SettingFormScreen<Values extends FieldValues, Output extends SettingChange>({
  title,
  form,
  children,
  scrollRef,
  onInvalid,
  submitLabel = 'Review changes',
  canSubmitUnchanged = false,
  renderHeader,
  onApproved,
  onClose = closeSettingScreen,
}: SettingFormScreenProps<Values, Output>) {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { proposeChange, sheetProps } = useSettingProposal();
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty } = form.formState;

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  function handleApproved(proposal: ProposalResponse) {
    if (onApproved) onApproved(proposal);
    else showToast({ type: 'success', message: `${title} saved` });
    setIsSaved(true);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} navigation={{ type: 'back', onPress: onClose }} />}
      footer={
        <>
          {!isOnline && (
            <OfflineBanner message="You’re offline. Saving rebuilds your plan, which needs a connection. Your edits stay on this screen." />
          )}
          <Button
            label={submitLabel}
            disabled={!(isDirty || canSubmitUnchanged) || !isOnline}
            onPress={form.handleSubmit(proposeChange, onInvalid)}
          />
        </>
      }
    >
      <View className="gap-5 pt-1">
        {renderHeader?.(proposeChange)}
        {children}
      </View>
      <SettingProposalSheet {...sheetProps} onApproved={handleApproved} />
      <UnsavedChangesDialog hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
