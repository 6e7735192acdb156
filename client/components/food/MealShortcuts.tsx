import { useState } from 'react';
import { ScrollView } from 'react-native';

import type { MealEntry, MealMethod, MealResponse } from '@/api/generated';
import { useRepeatableMeals } from '@/api/meals';
import { Chip } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { formatKcal, getMealTitle, sumEntryNutrients } from '@/utils/nutrients';

import { ItemSheet } from './editor/ItemSheet';
import { UNNAMED_ENTRY_NAME } from './editor/mealInput';
import { QuickAddSheet } from './QuickAddSheet';
import { useMealActions } from './useMealActions';

const MAX_REPEAT_CHIP_COUNT = 8;
const MAX_CHIP_LENGTH = 26;

/** An unnamed meal is titled by its calories, since its name is that of the Quick add chip. */
function getRepeatTitle(meal: MealResponse): string {
  const title = getMealTitle(meal);
  if (title !== UNNAMED_ENTRY_NAME) return title;
  return `${formatKcal(sumEntryNutrients(meal.entries).kcal)} kcal`;
}

function truncateTitle(title: string): string {
  if (title.length <= MAX_CHIP_LENGTH) return title;
  return `${title.slice(0, MAX_CHIP_LENGTH - 1).replace(/[ ,]+$/, '')}…`;
}

/** Chips that log a meal on `date` without leaving the tab: repeat, quick add and search. */
export function MealShortcuts({ date }: { date: string }) {
  const { logMeal } = useMealActions();
  const showError = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'quickAdd' | 'search' | null>(null);
  const repeatableMeals = useRepeatableMeals().slice(0, MAX_REPEAT_CHIP_COUNT);
  const closeSheet = () => setOpenSheet(null);

  function logEntries(method: MealMethod, entries: MealEntry[]) {
    closeSheet();
    logMeal({ method, entries, date }).catch(showError);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip icon="search" label="Search" onPress={() => setOpenSheet('search')} />
        <Chip icon="add" label="Quick add" onPress={() => setOpenSheet('quickAdd')} />
        {repeatableMeals.map(({ meal }) => (
          <Chip
            key={meal.id}
            icon="repeat"
            label={truncateTitle(getRepeatTitle(meal))}
            aria-label={`Repeat ${getRepeatTitle(meal)}`}
            onPress={() => logEntries('repeat', meal.entries)}
          />
        ))}
      </ScrollView>
      <QuickAddSheet
        visible={openSheet === 'quickAdd'}
        onSubmit={(entry) =>
          logMeal({ method: 'quick_add', entries: [entry], date }).then(closeSheet)
        }
        onClose={closeSheet}
      />
      <ItemSheet
        visible={openSheet === 'search'}
        submitLabel="Log it"
        onSubmit={({ entry }) => logEntries('search', [entry])}
        onClose={closeSheet}
      />
    </>
  );
}
