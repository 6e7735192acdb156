import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { MAX_SEARCH_LENGTH, useFoodSearchQuery } from '@/api/foods';
import type { FoodResponse } from '@/api/generated';
import {
  Button,
  Intro,
  RetryBanner,
  Skeleton,
  SkeletonGroup,
  Text,
  TextField,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { FoodRow } from './FoodRow';
import { createFoodItem } from './mealInput';

const DEBOUNCE_MS = 200;
const SECTIONS = [
  { field: 'own_foods', title: 'Your foods' },
  { field: 'foods', title: 'Foods' },
  { field: 'products', title: 'Products' },
] as const;
/** A fixed share of the window, so that the sheet does not resize with each result. */
const MIN_HEIGHT_RATIO = 0.8;

const SKELETON_ROW_COUNT = 4;
const FIRST_SEARCH_INTRO = {
  icon: 'restaurant-outline',
  title: 'Search any food',
  message: 'The ones you log will be listed here.',
} as const;
const NO_MATCH_INTRO = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try a simpler name.',
} as const;

interface FoodSearchProps {
  initialQuery: string;
  /** Shown above the results until the query is changed. */
  suggestions?: ReactNode;
  onSelect: (food: FoodResponse) => void;
  onEnterTotals: (name: string) => void;
}

export function FoodSearch({
  initialQuery,
  suggestions,
  onSelect,
  onEnterTotals,
}: FoodSearchProps) {
  const [query, setQuery] = useState(initialQuery.slice(0, MAX_SEARCH_LENGTH));
  const debouncedQuery = useDebouncedValue(query.trim(), DEBOUNCE_MS);
  const { data, error, refetch } = useFoodSearchQuery(debouncedQuery);
  const sections = SECTIONS.map(({ field, title }) => ({
    title,
    foods: data?.[field] ?? [],
  })).filter(({ foods }) => foods.length > 0);

  return (
    <View className="gap-3" style={{ minHeight: useWindowDimensions().height * MIN_HEIGHT_RATIO }}>
      <TextField
        label="Food or brand"
        icon="search"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {query === initialQuery && suggestions}
      {!data && !error && <SearchSkeleton />}
      {!data && error && (
        <RetryBanner message={getErrorMessage(error)} onRetry={() => void refetch()} />
      )}
      {data && sections.length === 0 && (
        <View className="pt-4">
          <Intro {...(debouncedQuery ? NO_MATCH_INTRO : FIRST_SEARCH_INTRO)} />
        </View>
      )}
      {sections.map(({ title, foods }) => (
        <View key={title}>
          <Text role="heading" variant="captionStrong" color="muted">
            {title}
          </Text>
          {foods.map((food) => (
            <FoodRow key={food.id} item={createFoodItem(food)} onPress={() => onSelect(food)} />
          ))}
        </View>
      ))}
      <Button
        label="Enter the numbers yourself"
        variant="ghost"
        size="medium"
        onPress={() => onEnterTotals(query.trim())}
      />
    </View>
  );
}

function SearchSkeleton() {
  return (
    <SkeletonGroup label="Searching">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="h-14 flex-row items-center gap-3">
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-4 w-16" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
