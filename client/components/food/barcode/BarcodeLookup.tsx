import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useProductQuery } from '@/api/foods';
import type { MealEntry } from '@/api/generated';
import { useRecentMealsQuery } from '@/api/meals';
import { Button, EmptyState, ErrorState, ListSkeleton, Screen } from '@/components/ui';

import { createFoodItem, createItem, type MealItem } from '../editor/mealInput';
import { ProductForm } from './ProductForm';

const GTIN_LENGTH = 14;

interface BarcodeLookupProps {
  header: ReactNode;
  date: string;
  barcode: string;
  renderInvalid: (message: string) => ReactElement;
  onSave: (entry: MealEntry) => Promise<void>;
  onScan: () => void;
  onContinueAsText: (item?: MealItem) => void;
}

/** Returns the latest entry of `barcode` in the cached meals, which works with no connection. */
function useRecentItem(barcode: string): MealItem | undefined {
  const entry = useRecentMealsQuery()
    .data?.meals.flatMap(({ entries }) => entries)
    .filter((candidate) => candidate.barcode === barcode.padStart(GTIN_LENGTH, '0'))
    .at(-1);
  return entry && createItem(entry);
}

export function BarcodeLookup({ barcode, renderInvalid, ...props }: BarcodeLookupProps) {
  const { header, onScan, onContinueAsText } = props;
  const { data: product, error, isFetching, refetch } = useProductQuery(barcode);
  const recentItem = useRecentItem(barcode);
  const status = error instanceof ApiError ? error.status : undefined;

  if (product) return <ProductForm {...props} item={createFoodItem(product)} />;
  if (status === null && recentItem) return <ProductForm {...props} item={recentItem} />;
  if (status === 422) return renderInvalid(getErrorMessage(error));

  return (
    <Screen
      header={header}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Scan again"
            icon="scan-outline"
            variant="secondary"
            size="medium"
            className="grow"
            onPress={onScan}
          />
          {error && (
            <Button
              label="Describe it"
              icon="create-outline"
              variant="secondary"
              size="medium"
              className="grow"
              onPress={() => onContinueAsText()}
            />
          )}
        </View>
      }
    >
      {!error && <ListSkeleton label="Looking up the barcode" rowCount={2} />}
      {status === 404 && (
        <EmptyState
          icon="barcode-outline"
          title="That one’s new to us"
          message="Type its label once, and it will scan every time after that."
          action={{
            label: 'Type the label',
            onPress: () => router.navigate({ pathname: '/meal/label', params: { barcode } }),
          }}
        />
      )}
      {error && status !== 404 && (
        <ErrorState
          title="We couldn’t look that up"
          message={getErrorMessage(error)}
          retrying={isFetching}
          onRetry={() => void refetch()}
        />
      )}
    </Screen>
  );
}
