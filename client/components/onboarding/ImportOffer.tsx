import { router } from 'expo-router';

import type { WeightUnit } from '@/api/generated';
import { useImportsQuery } from '@/api/imports';
import { ListGroup, ListRow } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';

export function ImportOffer({ unit }: { unit: WeightUnit }) {
  const { data: imports = [] } = useImportsQuery();
  const workoutCount = imports.reduce((count, item) => count + item.workout_count, 0);

  return (
    <ListGroup>
      <ListRow
        {...(workoutCount > 0
          ? {
              icon: 'checkmark-circle',
              title: `${formatCount(workoutCount, 'workout')} imported`,
              subtitle: 'Your weights start from there',
            }
          : {
              icon: 'download-outline',
              title: 'Import from Strong or Hevy',
              subtitle: 'Start from your real weights',
            })}
        onPress={() => router.push({ pathname: '/import', params: { unit } })}
      />
    </ListGroup>
  );
}
