import { getErrorMessage } from '@/api/errors';
import type { MealEntry } from '@/api/generated';
import { Sheet } from '@/components/ui';

import { TotalsForm, useTotalsForm } from './editor/TotalsForm';

interface QuickAddSheetProps {
  visible: boolean;
  onSubmit: (entry: MealEntry) => Promise<void>;
  onClose: () => void;
}

/** The form outlives the sheet, so that closing the sheet keeps what was typed. */
export function QuickAddSheet({ visible, onSubmit, onClose }: QuickAddSheetProps) {
  const form = useTotalsForm();

  async function submitEntry(entry: MealEntry) {
    try {
      await onSubmit(entry);
      form.reset();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <Sheet
      visible={visible}
      title="Quick add"
      subtitle="When you know the numbers"
      onClose={onClose}
    >
      <TotalsForm form={form} submitLabel="Log it" onSubmit={submitEntry} />
    </Sheet>
  );
}
