import type { WeighInResponse } from '@/api/generated';

import { compareLogOrder } from './compareLogOrder';
import { getEditRevision, type OutboxItem, type OutboxWeighInItem } from './outboxItem';

export function getItemWeighIn(item: OutboxWeighInItem): WeighInResponse {
  const { is_deleted: _isDeleted, ...values } = item.data;
  return { id: item.id, revision: getEditRevision(item), ...values };
}

/** Like the server, keeps only the first record of each health sample. */
function removeRepeatedSamples(
  items: readonly OutboxWeighInItem[],
  weighIns: readonly WeighInResponse[],
): OutboxWeighInItem[] {
  const firstIds = new Map(weighIns.map(({ id, health_sample_id }) => [health_sample_id, id]));
  return items.filter(({ id, data: { health_sample_id: sampleId } }) => {
    if (sampleId === null) return true;
    if (!firstIds.has(sampleId)) firstIds.set(sampleId, id);
    return firstIds.get(sampleId) === id;
  });
}

/** Returns `weighIns` with `items` applied, newest first. */
export function mergeWeighIns(
  weighIns: WeighInResponse[],
  items: readonly OutboxItem[],
): WeighInResponse[] {
  const weighInItems = removeRepeatedSamples(
    items.filter((item) => item.entity === 'weigh_in'),
    weighIns,
  );
  if (weighInItems.length === 0) return weighIns;

  const changedIds = new Set(weighInItems.map(({ id }) => id));
  return [
    ...weighIns.filter(({ id }) => !changedIds.has(id)),
    ...weighInItems.filter(({ data }) => !data.is_deleted).map(getItemWeighIn),
  ].sort((first, second) => compareLogOrder(second, first));
}
