import { View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui';
import { formatEntryAmount, formatKcal, sumEntryNutrients } from '@/utils/nutrients';

import { DraftCardFrame } from '../DraftCardFrame';
import { EstimateBadge } from './EstimateBadge';
import { getEstimateTitle } from './estimateText';
import { usePhotoEstimate, type PhotoMeal } from './usePhotoEstimate';

/** A confident estimate can be confirmed from here. */
export function PhotoDraftCard({ meal }: { meal: PhotoMeal }) {
  const estimate = usePhotoEstimate(meal.photo_storage_key);
  const items = estimate.status === 'recognised' ? estimate.preselectedItems : [];
  const entries = items.map(({ entry }) => entry);
  const [entry] = entries;
  const candidates = estimate.status === 'recognised' ? estimate.candidates : [];
  const details = entry
    ? `${formatEntryAmount(entry)} · ${formatKcal(sumEntryNutrients(entries).kcal)} kcal`
    : candidates.map(({ name }) => name).join(', ');

  return (
    <DraftCardFrame meal={meal} entries={entries}>
      <View className="flex-row items-center gap-3">
        <Photo
          storageKey={meal.photo_storage_key}
          label="Your meal"
          className="h-20 w-20 rounded-control"
        />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {entry ? entry.name : getEstimateTitle(estimate)}
          </Text>
          {details ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {details}
            </Text>
          ) : null}
          <EstimateBadge estimate={estimate} />
        </View>
      </View>
    </DraftCardFrame>
  );
}
