import { useRef, useState, type Ref } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { WeighInResponse } from '@/api/generated';
import { useProfileQuery, useWeightUnit } from '@/api/profile';
import { createWeighIn, selectDailyWeighIns, useWeighInsQuery } from '@/api/weighIns';
import { BODYWEIGHT_KG_RANGE, describeWeightRange } from '@/components/profile/limits';
import { Banner, Button, ConfirmDialog, FieldError, IconButton, Sheet } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useToday } from '@/hooks/useToday';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatShortDate } from '@/utils/dates';
import { formatWeight, getDisplayWeight, resolveEditedKg } from '@/utils/weight';

import { BodyweightInput } from './BodyweightInput';
import { DayChoice } from './DayChoice';
import { findDistantWeighIn } from './findDistantWeighIn';

interface WeighInSheetProps {
  visible: boolean;
  /** The weigh-in to edit. Without it, the sheet adds one. */
  weighIn?: WeighInResponse;
  onClose: () => void;
}

/** Adds, edits or deletes a weigh-in through the outbox, so it works offline. */
export function WeighInSheet({ visible, weighIn, onClose }: WeighInSheetProps) {
  const inputRef = useRef<TextInput>(null);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onOpen={weighIn ? undefined : () => inputRef.current?.focus()}
      title={weighIn ? 'Edit weigh-in' : 'Weigh in'}
    >
      <WeighInForm key={weighIn?.id} weighIn={weighIn} inputRef={inputRef} onDone={onClose} />
    </Sheet>
  );
}

interface WeighInFormProps {
  weighIn?: WeighInResponse;
  inputRef: Ref<TextInput>;
  onDone: () => void;
}

function WeighInForm({ weighIn, inputRef, onDone }: WeighInFormProps) {
  const { outbox } = useAccount();
  const { clock, haptics } = useServices();
  const showToast = useToast();
  const unit = useWeightUnit();
  const today = useToday();
  const previousKg = usePreviousKg();
  const otherWeighIns = (useWeighInsQuery().data ?? []).filter(({ id }) => id !== weighIn?.id);
  const problem = useOutboxItems().find(({ id }) => id === weighIn?.id)?.problem;

  const [weight, setWeight] = useState(weighIn ? getDisplayWeight(weighIn.kg, unit) : null);
  const [date, setDate] = useState(weighIn?.date ?? today);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [distantWeighIn, setDistantWeighIn] = useState<WeighInResponse>();
  const [isWriting, setIsWriting] = useState(false);
  const [writeError, setWriteError] = useState<string>();

  const kg = resolveEditedKg(weight ?? 0, unit, weighIn?.kg ?? previousKg);
  const isValid = kg >= BODYWEIGHT_KG_RANGE.min && kg <= BODYWEIGHT_KG_RANGE.max;

  /** After a success `isWriting` stays true, so a tap on the closing sheet writes nothing. */
  async function submitWrite(write: () => Promise<void>) {
    if (isWriting) return;
    setIsWriting(true);
    try {
      await write();
      onDone();
    } catch (error) {
      setWriteError(getErrorMessage(error));
      setIsWriting(false);
    }
  }

  async function saveWeighIn() {
    await outbox.saveWeighIn(
      weighIn
        ? { ...weighIn, kg, date, source: 'manual' }
        : createWeighIn({ kg, date }, clock.now()),
    );
    haptics.play('success');
    showToast({ message: `Saved ${formatWeight(kg, unit)}` });
  }

  function submitForm() {
    setIsSubmitted(true);
    if (!isValid || isWriting) return;
    const distant = findDistantWeighIn({ kg, date }, otherWeighIns);
    if (!distant) return void submitWrite(saveWeighIn);
    // The keyboard would cover the dialog's buttons on a small phone.
    Keyboard.dismiss();
    setDistantWeighIn(distant);
  }

  function confirmWeight() {
    setDistantWeighIn(undefined);
    void submitWrite(saveWeighIn);
  }

  async function deleteWeighIn(deleted: WeighInResponse) {
    function restoreWeighIn() {
      outbox.saveWeighIn(deleted).catch((error) => {
        showToast({ type: 'error', message: getErrorMessage(error) });
      });
    }
    await outbox.deleteWeighIn(deleted);
    showToast({ message: 'Weigh-in deleted', action: { label: 'Undo', onPress: restoreWeighIn } });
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
      <FieldError message={writeError} />
      <View className="flex-row items-center gap-2">
        {weighIn && (
          <IconButton
            icon="trash-outline"
            label="Delete weigh-in"
            shape="square"
            color="danger"
            className="min-h-[52px] min-w-[52px]"
            onPress={() => void submitWrite(() => deleteWeighIn(weighIn))}
          />
        )}
        <Button label="Save" className="flex-1" loading={isWriting} onPress={submitForm} />
      </View>
      {distantWeighIn && (
        <ConfirmDialog
          visible
          title={`Is ${formatWeight(kg, unit)} right?`}
          message={`You weighed ${formatWeight(distantWeighIn.kg, unit)} on ${formatShortDate(distantWeighIn.date)}, and your food targets follow your weight.`}
          confirmLabel="Yes, that’s right"
          cancelLabel="Change weight"
          onConfirm={confirmWeight}
          onCancel={() => setDistantWeighIn(undefined)}
        />
      )}
    </View>
  );
}

/** The latest weigh-in that counts, or else the profile's bodyweight. */
function usePreviousKg(): number {
  const [latest] = selectDailyWeighIns(useWeighInsQuery().data ?? []);
  const profile = useProfileQuery().data;
  return latest?.kg ?? profile?.bodyweight_kg ?? BODYWEIGHT_KG_RANGE.min;
}
