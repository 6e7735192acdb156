import { useCatalogue } from '@/api/exercises';
import { useWeightUnit } from '@/api/profile';
import { formatCompactSet, formatSet, formatSetList, type SetValues } from '@/utils/prescription';

/** Formats sets by exercise id, for catalogue exercises and the user's own. */
export function useSetFormat() {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();

  function getLoad(exerciseId: string, set: SetValues) {
    const isWeighted = set.kg > 0 && set.duration_seconds === null;
    const load_type = isWeighted ? ('machine' as const) : ('bodyweight' as const);
    return catalogue.get(exerciseId) ?? { load_type, implement_count: 1, is_unilateral: false };
  }

  return {
    format: (exerciseId: string, set: SetValues) => formatSet(set, getLoad(exerciseId, set), unit),
    formatCompact: (exerciseId: string, set: SetValues) =>
      formatCompactSet(set, getLoad(exerciseId, set), unit),
    formatList: (exerciseId: string, sets: readonly SetValues[]) =>
      sets[0] ? formatSetList(sets, getLoad(exerciseId, sets[0]), unit) : '',
  };
}
