import { getErrorMessage } from '@/api/errors';
import type { ImportResponse } from '@/api/generated';
import { useUndoImportMutation } from '@/api/imports';
import { ConfirmDialog } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { formatCount } from '@/utils/formatCount';

interface UndoImportDialogProps {
  workoutImport: ImportResponse;
  onUndone: () => void;
  onCancel: () => void;
}

export function UndoImportDialog({ workoutImport, onUndone, onCancel }: UndoImportDialogProps) {
  const showToast = useToast();
  const undo = useUndoImportMutation();
  const workouts = formatCount(workoutImport.workout_count, 'workout');

  function handleSuccess() {
    showToast({ message: 'Import undone' });
    onUndone();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title="Undo this import?"
      message={`This removes its ${workouts}, and updates your weights and records. What you logged in Loadstar stays.`}
      confirmLabel="Undo import"
      cancelLabel="Keep it"
      loading={undo.isPending}
      error={undo.error ? getErrorMessage(undo.error) : undefined}
      onConfirm={() => undo.mutate(workoutImport.id, { onSuccess: handleSuccess })}
      onCancel={onCancel}
    />
  );
}
