import type { WeightUnit } from '@/api/generated';
import { ConfirmDialog } from '@/components/ui';
import { formatWeight } from '@/utils/weight';

interface WeightConfirmDialogProps {
  kg: number;
  /** Null for an exercise with no result yet. */
  bestKg: number | null;
  unit: WeightUnit;
  onConfirm: () => void;
  onCancel: () => void;
}

export function WeightConfirmDialog({ kg, bestKg, unit, ...props }: WeightConfirmDialogProps) {
  const reference = bestKg ? `your best of ${formatWeight(bestKg, unit)}` : 'the target';

  return (
    <ConfirmDialog
      visible
      title={`Is ${formatWeight(kg, unit)} right?`}
      message={`That’s well above ${reference}, and your next targets will build on it.`}
      confirmLabel="Yes, that’s right"
      cancelLabel="Change weight"
      {...props}
    />
  );
}
