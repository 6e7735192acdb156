import { useEffect, useEffectEvent, useState } from 'react';

import type { MealEntry } from '@/api/generated';
import { Button, ConfirmDialog, Sheet, Text } from '@/components/ui';
import { formatEntryAmount, formatKcal, sumEntryNutrients } from '@/utils/nutrients';

import { Alternatives } from './Alternatives';
import { AmountFields } from './AmountFields';
import { FoodSearch } from './FoodSearch';
import { correctItem, createFoodItem, createItem, type MealItem } from './mealInput';
import { NutrientTotals } from './NutrientTotals';
import { applyAmount, findAmountError, type Amount } from './portions';
import { parseTotals, TotalsForm, useTotalsForm } from './TotalsForm';
import { useItemAmount } from './useItemAmount';

type Step =
  | { type: 'search'; query: string }
  | { type: 'amount'; item: MealItem }
  | { type: 'totals'; name: string };

interface ItemSheetProps {
  visible: boolean;
  /** The item to change. Without it the sheet searches for a new one. */
  item?: MealItem;
  submitLabel: string;
  onSubmit: (item: MealItem) => void;
  onClose: () => void;
}

function getFirstStep(item: MealItem | undefined): Step {
  if (item?.entry.nutrients_per_100g) return { type: 'amount', item };
  if (item?.entry.fixed_nutrients) return { type: 'totals', name: item.entry.name };
  return { type: 'search', query: item?.entry.name ?? '' };
}

/** "Egg · 3 × large · 150 g · 210 kcal" */
function describeEntry(entry: MealEntry): string {
  const kcalText = `${formatKcal(sumEntryNutrients([entry]).kcal)} kcal`;
  return [entry.name, formatEntryAmount(entry), kcalText].filter(Boolean).join(' · ');
}

/** A drag closes a sheet before it can be stopped, so the question about a change follows it. */
export function ItemSheet({ visible, item, submitLabel, onSubmit, onClose }: ItemSheetProps) {
  const [changedItem, setChangedItem] = useState<MealItem | null>(null);
  const sourceText = item?.entry.source_text;

  function submitItem(submittedItem: MealItem) {
    setChangedItem(null);
    onSubmit(submittedItem);
  }

  return (
    <>
      <Sheet
        visible={visible}
        title={item ? 'Edit food' : 'Add a food'}
        subtitle={sourceText ? `From “${sourceText}”` : undefined}
        onClose={onClose}
      >
        {/* The controls can still be pressed while the sheet slides away. */}
        <ItemSteps
          item={item}
          submitLabel={submitLabel}
          onChange={(newItem) => visible && setChangedItem(newItem)}
          onSubmit={(newItem) => visible && submitItem(newItem)}
        />
      </Sheet>
      {!visible && changedItem && (
        <ConfirmDialog
          visible
          title={item ? 'Keep your change?' : 'Keep this food?'}
          message={describeEntry(changedItem.entry)}
          confirmLabel={item ? 'Keep it' : submitLabel}
          cancelLabel="Discard"
          onConfirm={() => submitItem(changedItem)}
          onCancel={() => setChangedItem(null)}
        />
      )}
    </>
  );
}

interface StepProps<Value> {
  submitLabel: string;
  /** Receives the user's unsubmitted change, or null if there is none that is valid. */
  onChange: (value: Value | null) => void;
  onSubmit: (value: Value) => void;
}

function ItemSteps({ item, ...props }: StepProps<MealItem> & { item: MealItem | undefined }) {
  const { submitLabel, onChange, onSubmit } = props;
  const [step, setStep] = useState(getFirstStep(item));
  const applyCorrection = (newItem: MealItem) => (item ? correctItem(item, newItem) : newItem);

  function selectItem(newItem: MealItem) {
    setStep({ type: 'amount', item: newItem });
    // Looking at a search result changes nothing, unless it replaces `item`.
    onChange(item ? newItem : null);
  }

  if (step.type === 'search') {
    return (
      <FoodSearch
        initialQuery={step.query}
        onSelect={(food) => selectItem(applyCorrection(createFoodItem(food, item?.entry)))}
        suggestions={item && <Alternatives item={item} onSelect={selectItem} />}
        onEnterTotals={(name) => setStep({ type: 'totals', name })}
      />
    );
  }

  if (step.type === 'totals') {
    return (
      <TotalsStep
        name={step.name}
        entry={item?.entry}
        submitLabel={submitLabel}
        onChange={(entry) => onChange(entry && applyCorrection(createItem(entry)))}
        onSubmit={(entry) => onSubmit(applyCorrection(createItem(entry)))}
      />
    );
  }

  return (
    <>
      <AmountStep key={step.item.entry.food_id} item={step.item} {...props} />
      <Alternatives item={step.item} onSelect={selectItem} />
      <Button
        label="Search for another food"
        icon="search"
        variant="ghost"
        size="medium"
        onPress={() => setStep({ type: 'search', query: '' })}
      />
    </>
  );
}

function AmountStep({
  item,
  submitLabel,
  onChange,
  onSubmit,
}: StepProps<MealItem> & { item: MealItem }) {
  const { entry, fieldProps } = useItemAmount(item);

  function changeAmount(amount: Amount) {
    fieldProps.onChange(amount);
    const changedEntry = applyAmount(item.entry, amount);
    onChange(findAmountError(changedEntry) ? null : { ...item, entry: changedEntry });
  }

  return (
    <>
      <Text variant="value">{entry.name}</Text>
      <AmountFields {...fieldProps} onChange={changeAmount} />
      <NutrientTotals nutrients={sumEntryNutrients([entry])} />
      <Button
        label={submitLabel}
        disabled={fieldProps.error !== null}
        onPress={() => onSubmit({ ...item, entry })}
      />
    </>
  );
}

interface TotalsStepProps extends StepProps<MealEntry> {
  name: string;
  entry: MealEntry | undefined;
}

function TotalsStep({ name, entry, onChange, ...formProps }: TotalsStepProps) {
  const form = useTotalsForm(name, entry?.fixed_nutrients);
  const reportChange = useEffectEvent(() => onChange(parseTotals(form.getValues())));

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => reportChange() }),
    [form],
  );

  return <TotalsForm form={form} {...formProps} />;
}
