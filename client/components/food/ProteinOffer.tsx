import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useNutritionTargetsQuery } from '@/api/nutritionTargets';
import { useUpdateProfileMutation } from '@/api/profile';
import { Button, FieldError, Text } from '@/components/ui';
import { useUndoToast } from '@/hooks/useUndoToast';

// A smaller reduction is not worth a line on the tab.
const MIN_REDUCTION_G = 15;

/** Offers the server's lower protein target, if there is one well below `targetGrams`. */
export function ProteinOffer({ targetGrams }: { targetGrams: number }) {
  const suggestedGrams = useNutritionTargetsQuery().data?.suggested_max_protein_g;
  const update = useUpdateProfileMutation();
  const showUndoToast = useUndoToast();
  if (!suggestedGrams || targetGrams - suggestedGrams < MIN_REDUCTION_G) return null;

  function showResult() {
    showUndoToast(`Protein target set to ${suggestedGrams} g`, () =>
      update.mutateAsync({ max_protein_g: null }),
    );
  }

  return (
    <View className="gap-1.5 border-t border-inset pt-3">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="muted" className="flex-1">
          Is {targetGrams} g of protein too much? {suggestedGrams} g is plenty for your height.
        </Text>
        <Button
          label={`Use ${suggestedGrams} g`}
          variant="secondary"
          size="small"
          loading={update.isPending}
          onPress={() =>
            update.mutate({ max_protein_g: suggestedGrams }, { onSuccess: showResult })
          }
        />
      </View>
      <FieldError message={update.error ? getErrorMessage(update.error) : undefined} />
    </View>
  );
}
