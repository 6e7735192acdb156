import type {
  DumbbellWeight,
  ImportPreviewResponse,
  ImportResponse,
  ImportSource,
} from '@/api/generated';
import { formatFullDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';

export const SOURCE_LABELS: Record<ImportSource, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  loadstar: 'Loadstar',
};

export const DUMBBELL_WEIGHT_LABELS: Record<DumbbellWeight, string> = {
  per_hand: 'Per hand',
  combined: 'Both together',
};

export function formatDateRange(range: Pick<ImportResponse, 'first_date' | 'last_date'>): string {
  const dates = new Set([range.first_date, range.last_date]);
  return [...dates].map(formatFullDate).join(' – ');
}

export function formatImportSize(
  item: Pick<ImportPreviewResponse, 'workout_count' | 'set_count'>,
): string {
  return `${formatCount(item.workout_count, 'workout')} · ${formatCount(item.set_count, 'set')}`;
}
