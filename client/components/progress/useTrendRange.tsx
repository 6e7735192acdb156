import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ProgressResponse } from '@/api/generated';
import { useAllTrendsQuery } from '@/api/progress';
import { RetryBanner, SegmentedControl, Skeleton } from '@/components/ui';

import { RANGES, RECENT_RANGE, type TrendRange } from './trends';

/**
 * Returns the series that cover one card's range, and the `control` that selects it. The recent
 * series stay on screen until the longer ones have loaded.
 */
export function useTrendRange(progress: ProgressResponse, label: string) {
  const [range, setRange] = useState(RECENT_RANGE);
  const isRecent = range === RECENT_RANGE;
  const query = useAllTrendsQuery(useIsFocused() && !isRecent);
  const isMissing = !isRecent && !query.data;

  const control = progress.has_earlier_data && (
    <View className="gap-2">
      <SegmentedControl<TrendRange>
        label={label}
        options={RANGES}
        value={range}
        onChange={setRange}
      />
      {isMissing && query.isFetching && <Skeleton className="h-1" />}
      {isMissing && !query.isFetching && query.error && (
        <RetryBanner
          title="Showing the last 3 months"
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      )}
    </View>
  );

  return { range, trends: (!isRecent && query.data) || progress.trends, control };
}
