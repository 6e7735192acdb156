import { useRef, useState, type Ref } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import type { WeighInResponse } from '@/api/generated';
import { useProfileQuery, useWeightUnit } from '@/api/profile';
import { createWeighIn, selectDailyWeighIns, useWeighInsQuery } from '@/api/weighIns';
import { BODYWEIGHT_KG_RANGE, describeWeightRange } from '@/components/profile/limits';
import { Banner, Sheet, SheetActions } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSheetWrite } from '@/hooks/useSheetWrite';
import { useToday } from '@/hooks/useToday';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatWeight, getDisplayWeight, resolveEditedKg } from '@/utils/weight';

import { BodyweightInput } from './BodyweightInput';
import { DayChoice } from './DayChoice';
import { DistantWeightDialog } from './DistantWeightDialog';
import { findDistantWeight, type KnownWeight } from './findDistantWeight';

interface WeighInSheetProps {
  visible: boolean;
  /** The weigh-in to edit. Without it, the sheet adds one. */
  weighIn?: WeighInResponse;
  /** The date of a new weigh-in. Defaults to today. */
  initialDate?: string;
  onClose: () => void;
}

/** Adds, edits or deletes a weigh-in through the outbox, so it works offline. */
export function WeighInSheet({ visible, weighIn, initialDate, onClose }: WeighInSheetProps) {
  const inputRef = useRef<TextInput>(null);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onOpen={weighIn ? undefined : () => inputRef.current?.focus()}
      title={weighIn ? 'Edit weigh-in' : 'Weigh in'}
    >
      <WeighInForm
        key={weighIn?.id}
        weighIn={weighIn}
        initialDate={initialDate}
        inputRef={inputRef}
        onDone={onClose}
      />
    </Sheet>
  );
}

interface WeighInFormProps extends Pick<WeighInSheetProps, 'weighIn' | 'initialDate'> {
  inputRef: Ref<TextInput>;
  onDone: () => void;
}

function WeighInForm({ weighIn, initialDate, inputRef, onDone }: WeighInFormProps) {
  const { outbox } = useAccount();
  const { clock, haptics } = useServices();
  const showUndoToast = useUndoToast();
  const unit = useWeightUnit();
  const today = useToday();
  const profileKg = useProfileQuery().data?.bodyweight_kg;
  const weighIns = useWeighInsQuery().data ?? [];
  const problem = useOutboxItems().find(({ id }) => id === weighIn?.id)?.problem;
  const { submitWrite, isWriting, error: writeError } = useSheetWrite(onDone);

  const [weight, setWeight] = useState(weighIn ? getDisplayWeight(weighIn.kg, unit) : null);
  const [date, setDate] = useState(weighIn?.date ?? initialDate ?? today);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [distantWeight, setDistantWeight] = useState<KnownWeight>();

  const previousKg = selectDailyWeighIns(weighIns)[0]?.kg ?? profileKg ?? BODYWEIGHT_KG_RANGE.min;
  const kg = resolveEditedKg(weight ?? 0, unit, weighIn?.kg ?? previousKg);
  const isValid = kg >= BODYWEIGHT_KG_RANGE.min && kg <= BODYWEIGHT_KG_RANGE.max;

  async function saveWeighIn() {
    const saved: WeighInResponse = weighIn
      ? { ...weighIn, kg, date, source: 'manual' }
      : createWeighIn({ kg, date }, clock.now());
    await outbox.saveWeighIn(saved);
    haptics.play('success');
    showUndoToast(`Saved ${formatWeight(kg, unit)}`, () =>
      weighIn ? outbox.saveWeighIn(weighIn) : outbox.deleteWeighIn(saved),
    );
  }

  async function deleteWeighIn(deleted: WeighInResponse) {
    await outbox.deleteWeighIn(deleted);
    showUndoToast('Weigh-in deleted', () => outbox.saveWeighIn(deleted));
  }

  function submitForm() {
    setIsSubmitted(true);
    if (!isValid || isWriting) return;
    const otherWeighIns = weighIns.filter(({ id }) => id !== weighIn?.id);
    // The profile follows the weigh-ins, so it may hold the very weight that is being corrected.
    const distant = findDistantWeight({ kg, date }, otherWeighIns, weighIn ? undefined : profileKg);
    if (!distant) return void submitWrite(saveWeighIn);
    // The keyboard would cover the dialog's buttons on a small phone.
    Keyboard.dismiss();
    setDistantWeight(distant);
  }

  function confirmWeight() {
    setDistantWeight(undefined);
    void submitWrite(saveWeighIn);
  }

  return (
    <View className="gap-2 pb-2">
      {problem && <Banner tone="danger" message={problem.message} />}
      <BodyweightInput
        value={weight}
        previousValue={getDisplayWeight(previousKg, unit)}
        unit={unit}
        error={isSubmitted && !isValid ? describeWeightRange(BODYWEIGHT_KG_RANGE, unit) : undefined}
        inputRef={inputRef}
        onChange={setWeight}
        onSubmit={submitForm}
      />
      <DayChoice date={date} onChange={setDate} />
      <SheetActions
        saveLabel="Save"
        loading={isWriting}
        error={writeError}
        onSave={submitForm}
        deleteAction={
          weighIn && {
            label: 'Delete weigh-in',
            onPress: () => void submitWrite(() => deleteWeighIn(weighIn)),
          }
        }
      />
      {distantWeight && (
        <DistantWeightDialog
          kg={kg}
          knownWeight={distantWeight}
          onConfirm={confirmWeight}
          onCancel={() => setDistantWeight(undefined)}
        />
      )}
    </View>
  );
}
