import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { WeeklyPointResponse } from '@/api/generated';
import { LineChart } from '@/components/charts/LineChart';
import { Text } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useToday } from '@/hooks/useToday';

import {
  convertPoints,
  describeChange,
  describeExtremes,
  formatWeek,
  type ValueScale,
} from './trends';

interface TrendChartProps {
  /** What a point is, such as "Average". */
  label: string;
  /** Not empty. */
  points: WeeklyPointResponse[];
  scale: ValueScale;
  color?: ColorToken;
  /** Shown beside the value. */
  badge?: ReactNode;
}

/** A weekly chart below the value of its selected week, or else of its last. */
export function TrendChart({ label, points, scale, color = 'accent', badge }: TrendChartProps) {
  const today = useToday();
  // A date, unlike an index, stays valid when the range changes.
  const [selectedDate, setSelectedDate] = useState<string>();
  const chartPoints = useMemo(() => convertPoints(points, scale), [points, scale]);
  const selectedIndex = chartPoints.findIndex(({ date }) => date === selectedDate);
  const current = chartPoints.at(selectedIndex);
  if (!current) return null;

  const week = formatWeek(current.date, today);
  const change = describeChange(chartPoints, scale, today);

  return (
    <View className="gap-1">
      <View>
        <Text variant="caption" color="muted">
          {label} · {week}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="display">{scale.format(current.value)}</Text>
          {badge}
        </View>
      </View>
      <LineChart
        points={chartPoints}
        minSpan={scale.minSpan}
        maxValue={scale.maxValue}
        color={color}
        summary={`${label} by week. ${change} ${describeExtremes(chartPoints, scale)}`}
        valueText={`${scale.format(current.value)}, ${week}`}
        selectedIndex={selectedIndex < 0 ? null : selectedIndex}
        onSelect={(index) => setSelectedDate(index === null ? undefined : chartPoints[index]?.date)}
      />
      <Text aria-hidden variant="caption" color="muted" className="pt-1">
        {change}
      </Text>
    </View>
  );
}
