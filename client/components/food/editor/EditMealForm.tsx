import { useEffect, useState, type ReactNode } from 'react';

import type { MealResponse } from '@/api/generated';
import { UnsavedChangesDialog } from '@/components/settings/UnsavedChangesDialog';
import { Banner, IconButton, ScreenHeader } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useToday } from '@/hooks/useToday';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatLongDate } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { DaySheet } from '../DaySheet';
import { useMealActions } from '../useMealActions';
import { MealEditor } from './MealEditor';
import { type MealContent, type MealInput } from './mealInput';

interface FormControls {
  input: MealInput;
  onChange: (input: MealInput) => void;
  /** Calls `navigate` without asking about unsaved changes. */
  closeForm: (navigate: () => void) => void;
}

interface EditMealFormProps {
  meal: MealResponse;
  /** Shown until the user's first change. */
  initialInput: MealInput;
  renderFields: (controls: FormControls) => ReactNode;
  renderAction?: (input: MealInput) => ReactNode;
}

export function EditMealForm({
  meal,
  initialInput,
  renderFields,
  renderAction,
}: EditMealFormProps) {
  const { saveMeal, deleteMeal } = useMealActions();
  const showError = useErrorToast();
  const [changedInput, setChangedInput] = useState<MealInput | null>(null);
  const today = useToday();
  const [date, setDate] = useState(meal.date);
  const [isDaySheetVisible, setIsDaySheetVisible] = useState(false);
  const [closing, setClosing] = useState<{ navigate: () => void } | null>(null);
  const closeForm = (navigate: () => void) => setClosing({ navigate });
  const problem = useOutboxItems().find(({ id }) => id === meal.id)?.problem;
  const input = changedInput ?? initialInput;
  const hasChanges = changedInput !== null || date !== meal.date;
  const isDraft = meal.status === 'draft';

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    closing?.navigate();
  }, [closing]);

  async function handleSave(content: MealContent) {
    await saveMeal(meal, { ...content, text: content.text ?? meal.text, date });
    closeForm(goBack);
  }

  function selectDate(newDate: string) {
    setDate(newDate);
    setIsDaySheetVisible(false);
  }

  function handleDelete() {
    deleteMeal(meal).then(() => closeForm(goBack), showError);
  }

  return (
    <MealEditor
      header={
        <ScreenHeader
          title={isDraft ? 'Confirm meal' : 'Edit meal'}
          subtitle={formatLongDate(date)}
          navigation={{ type: 'close', onPress: goBack }}
          actions={
            <>
              <IconButton
                icon="calendar-outline"
                label="Change day"
                onPress={() => setIsDaySheetVisible(true)}
              />
              <IconButton
                icon="trash-outline"
                label="Delete meal"
                color="danger"
                onPress={handleDelete}
              />
            </>
          }
        />
      }
      input={input}
      onChange={setChangedInput}
      saveLabel={isDraft ? 'Confirm' : 'Save'}
      action={renderAction?.(input)}
      onSave={handleSave}
    >
      {problem && <Banner tone="warning" title="Needs attention" message={problem.message} />}
      {renderFields({ input, onChange: setChangedInput, closeForm })}
      <DaySheet
        visible={isDaySheetVisible}
        date={date}
        today={today}
        onSelect={selectDate}
        onClose={() => setIsDaySheetVisible(false)}
      />
      <UnsavedChangesDialog hasUnsavedChanges={hasChanges && !closing} />
    </MealEditor>
  );
}
