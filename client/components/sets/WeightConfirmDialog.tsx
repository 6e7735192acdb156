import type { WeightUnit } from '@/api/generated';
import { ConfirmDialog } from '@/components/ui';
import { formatWeight } from '@/utils/weight';

interface WeightConfirmDialogProps {
  kg: number;
  bestKg: number;
  unit: WeightUnit;
  onConfirm: () => void;
  onCancel: () => void;
}

export function WeightConfirmDialog({ kg, bestKg, unit, ...props }: WeightConfirmDialogProps) {
  return (
    <ConfirmDialog
      visible
      title={`Is ${formatWeight(kg, unit)} right?`}
      message={`That’s well above your best of ${formatWeight(bestKg, unit)}, and your next targets will build on it.`}
      confirmLabel="Yes, that’s right"
      cancelLabel="Change weight"
      {...props}
    />
  );
}
