import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import { useWeightUnit } from '@/api/profile';
import { StatTile } from '@/components/exercises/StatTile';
import { formatMinutes } from '@/utils/dates';
import { calculateSessionTotals, type SessionLog } from '@/utils/sessionTotals';
import { formatTotalWeight } from '@/utils/weight';

export function SessionStats({ session }: { session: SessionLog }) {
  const unit = useWeightUnit();
  const { minutes, workingSetCount, totalKg } = calculateSessionTotals([session], useCatalogue());

  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile label="Duration" value={minutes > 0 ? formatMinutes(minutes) : '–'} />
      {totalKg > 0 && <StatTile label="Weight moved" value={formatTotalWeight(totalKg, unit)} />}
      <StatTile label="Sets" value={String(workingSetCount)} />
    </View>
  );
}
