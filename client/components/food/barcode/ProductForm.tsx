import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { MealEntry } from '@/api/generated';
import { Button, Card, Icon, Screen, Text } from '@/components/ui';

import { DayPreview } from '../DayPreview';
import { AmountFields } from '../editor/AmountFields';
import type { MealItem } from '../editor/mealInput';
import { SaveFooter } from '../editor/SaveFooter';
import { useItemAmount } from '../editor/useItemAmount';

interface ProductFormProps {
  header: ReactNode;
  date: string;
  item: MealItem;
  onSave: (entry: MealEntry) => Promise<void>;
  onScan: () => void;
  onContinueAsText: (item: MealItem) => void;
}

export function ProductForm({
  header,
  date,
  item,
  onSave,
  onScan,
  onContinueAsText,
}: ProductFormProps) {
  const { entry, fieldProps } = useItemAmount(item);
  const save = useMutation({ mutationFn: () => onSave(entry) });
  const isInvalid = fieldProps.error !== null;
  const subtitle = item.food?.kind === 'label' ? 'Your label' : item.food?.brand;

  return (
    <Screen
      header={header}
      footer={
        <SaveFooter
          entries={[entry]}
          error={save.error && getErrorMessage(save.error)}
          label="Save"
          disabled={isInvalid}
          loading={save.isPending || save.isSuccess}
          onPress={() => save.mutate()}
        />
      }
    >
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <View className="h-12 w-12 items-center justify-center rounded-control bg-accent-tint">
            <Icon name="barcode-outline" size={26} color="accent" />
          </View>
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {item.food?.name ?? entry.name}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        <AmountFields {...fieldProps} />
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Scan again"
          icon="scan-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={onScan}
        />
        <Button
          label="Add more foods"
          icon="add"
          variant="secondary"
          size="small"
          className="grow"
          disabled={isInvalid}
          onPress={() => onContinueAsText({ ...item, entry })}
        />
      </View>
      <DayPreview date={date} entries={save.isSuccess ? [] : [entry]} />
    </Screen>
  );
}
