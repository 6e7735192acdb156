import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useParsedItems } from '@/api/mealParsing';
import { Banner, Button, ListGroup, ListSkeleton, OfflineBanner, Screen } from '@/components/ui';
import { findEntryError } from '@/utils/nutrients';

import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import {
  createMealContent,
  findContentError,
  replaceItem,
  type MealContent,
  type MealInput,
  type MealItem,
} from './mealInput';
import { SaveFooter } from './SaveFooter';

interface MealEditorProps {
  header: ReactNode;
  /** Shown above the items: whatever produces `input`, such as a text field. */
  children: ReactNode;
  input: MealInput;
  onChange: (input: MealInput) => void;
  /** A further button, beside the one for search. */
  action?: ReactNode;
  saveLabel?: string;
  /** Receives only valid content. A rejection is shown beside the button. */
  onSave: (content: MealContent) => Promise<void>;
}

/** It can be undone until the next change. */
interface Removal {
  name: string;
  inputBefore: MealInput;
  inputAfter: MealInput;
}

/** A screen that lists the items of `input` with their totals, and lets the user change them. */
export function MealEditor({
  header,
  children,
  input,
  onChange,
  action,
  saveLabel = 'Save',
  onSave,
}: MealEditorProps) {
  const parse = useParsedItems(input.text.trim());
  const items = [...input.items, ...parse.items];
  const entries = items.map(({ entry }) => entry);
  // The sheet keeps its content while it closes. An item without an index is a new one.
  const [sheet, setSheet] = useState<{ isVisible: boolean; index?: number; item?: MealItem }>({
    isVisible: false,
  });
  const [removal, setRemoval] = useState<Removal | null>(null);
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  /** The data is the message of a refusal. */
  const save = useMutation({
    async mutationFn(savedInput: MealInput) {
      const content = createMealContent(savedInput, await parse.fetchCurrentItems());
      const message = findContentError(content);
      if (!message) await onSave(content);
      return message;
    },
  });
  const saveError = save.error ? getErrorMessage(save.error) : save.data;
  const error =
    (save.variables === input && saveError) || entries.map(findEntryError).find(Boolean);

  /** An item of an earlier text cannot be changed, since that would discard the newer words. */
  function canChangeItem(index: number) {
    return index < input.items.length || parse.isCurrent;
  }

  function removeItem(index: number, name: string) {
    const inputAfter = replaceItem(input, parse.items, index, null);
    setRemoval({ name, inputBefore: input, inputAfter });
    onChange(inputAfter);
  }

  function submitItem(item: MealItem) {
    if (sheet.index === undefined) onChange({ ...input, items: [...input.items, item] });
    else onChange(replaceItem(input, parse.items, sheet.index, item));
    closeSheet();
  }

  return (
    <Screen
      header={header}
      footer={
        <SaveFooter
          entries={entries}
          error={error}
          label={saveLabel}
          disabled={items.length === 0 && !input.text.trim()}
          loading={save.isPending}
          onPress={() => save.mutate(input)}
        />
      }
    >
      {children}
      {items.length > 0 && (
        <View role="group" aria-label="Foods in this meal">
          <ListGroup>
            {entries.map((entry, index) => (
              <ItemRow
                key={index}
                entry={entry}
                onPress={() =>
                  canChangeItem(index) && setSheet({ isVisible: true, index, item: items[index] })
                }
                onRemove={() => canChangeItem(index) && removeItem(index, entry.name)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {removal?.inputAfter === input && (
        <Banner
          tone="neutral"
          icon="trash-outline"
          message={`${removal.name} removed`}
          action={{ label: 'Undo', onPress: () => onChange(removal.inputBefore) }}
        />
      )}
      {parse.isUnavailable && (
        <OfflineBanner
          title="No connection"
          message="Save it now, and the macros follow when you’re back online."
        />
      )}
      {!parse.isCurrent && !parse.isUnavailable && parse.items.length === 0 && (
        <ListSkeleton label="Working out the macros" rowCount={1} />
      )}
      <View className="flex-row flex-wrap justify-center">
        {action}
        <Button
          label="Search for a food"
          icon="search"
          variant="ghost"
          size="medium"
          onPress={() => setSheet({ isVisible: true })}
        />
      </View>
      <ItemSheet
        visible={sheet.isVisible}
        item={sheet.item}
        submitLabel={sheet.item ? 'Done' : 'Add to meal'}
        onSubmit={submitItem}
        onClose={closeSheet}
      />
    </Screen>
  );
}
