import { useState } from 'react';

import type { MealEntry } from '@/api/generated';
import { Button, Sheet, Text } from '@/components/ui';
import { sumEntryNutrients } from '@/utils/nutrients';

import { Alternatives } from './Alternatives';
import { AmountFields } from './AmountFields';
import { FoodSearch } from './FoodSearch';
import { correctItem, createFoodItem, createItem, type MealItem } from './mealInput';
import { NutrientTotals } from './NutrientTotals';
import { TotalsForm, useTotalsForm } from './TotalsForm';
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

export function ItemSheet({ visible, onSubmit, onClose, ...props }: ItemSheetProps) {
  const sourceText = props.item?.entry.source_text;
  return (
    <Sheet
      visible={visible}
      title={props.item ? 'Edit food' : 'Add a food'}
      subtitle={sourceText ? `From “${sourceText}”` : undefined}
      onClose={onClose}
    >
      {/* The button can be pressed again while the sheet slides away. */}
      <ItemSteps {...props} onSubmit={(item) => visible && onSubmit(item)} />
    </Sheet>
  );
}

function ItemSteps({ item, submitLabel, onSubmit }: Omit<ItemSheetProps, 'visible' | 'onClose'>) {
  const [step, setStep] = useState(getFirstStep(item));
  const selectItem = (newItem: MealItem) => setStep({ type: 'amount', item: newItem });
  const applyCorrection = (newItem: MealItem) => (item ? correctItem(item, newItem) : newItem);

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
        onSubmit={(entry) => onSubmit(applyCorrection(createItem(entry)))}
      />
    );
  }

  return (
    <>
      <AmountStep
        key={step.item.entry.food_id}
        item={step.item}
        submitLabel={submitLabel}
        onSubmit={onSubmit}
      />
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

interface AmountStepProps extends Pick<ItemSheetProps, 'submitLabel' | 'onSubmit'> {
  item: MealItem;
}

function AmountStep({ item, submitLabel, onSubmit }: AmountStepProps) {
  const { entry, fieldProps } = useItemAmount(item);
  return (
    <>
      <Text variant="value">{entry.name}</Text>
      <AmountFields {...fieldProps} />
      <NutrientTotals nutrients={sumEntryNutrients([entry])} />
      <Button
        label={submitLabel}
        disabled={fieldProps.error !== null}
        onPress={() => onSubmit({ ...item, entry })}
      />
    </>
  );
}

interface TotalsStepProps {
  name: string;
  entry: MealEntry | undefined;
  submitLabel: string;
  onSubmit: (entry: MealEntry) => void;
}

function TotalsStep({ name, entry, ...formProps }: TotalsStepProps) {
  return <TotalsForm form={useTotalsForm(name, entry?.fixed_nutrients)} {...formProps} />;
}
