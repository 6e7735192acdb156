import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and prevents cancelling. */
  loading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const isMotionReduced = useReducedMotion();

  function handleCancel() {
    if (!loading) onCancel();
  }

  return (
    <Modal
      aria-label="Confirmation"
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={handleCancel}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center px-6 py-16">
          <Pressable aria-hidden onPress={handleCancel} className="absolute inset-0 bg-scrim" />
          <View
            role="alertdialog"
            aria-label={title}
            onAccessibilityEscape={handleCancel}
            className="max-h-full w-full max-w-sm gap-2 rounded-sheet bg-surface p-5"
          >
            <ScrollView className="grow-0" contentContainerClassName="gap-2 pb-3">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="muted">{message}</Text>
              <FieldError message={error} />
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" disabled={loading} onPress={onCancel} />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
