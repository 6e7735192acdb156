import { useWeightUnit } from '@/api/profile';
import { ConfirmDialog } from '@/components/ui';
import { formatShortDate } from '@/utils/dates';
import { formatWeight } from '@/utils/weight';

import type { KnownWeight } from './findDistantWeight';

interface DistantWeightDialogProps {
  kg: number;
  knownWeight: KnownWeight;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DistantWeightDialog({ kg, knownWeight, ...handlers }: DistantWeightDialogProps) {
  const unit = useWeightUnit();
  const when = knownWeight.date ? `on ${formatShortDate(knownWeight.date)}` : 'when you joined';

  return (
    <ConfirmDialog
      visible
      title={`Is ${formatWeight(kg, unit)} right?`}
      message={`You weighed ${formatWeight(knownWeight.kg, unit)} ${when}, and your food targets follow your weight.`}
      confirmLabel="Yes, that’s right"
      cancelLabel="Change weight"
      {...handlers}
    />
  );
}
