import type { ExerciseResponse } from '@/api/generated';
import { EQUIPMENT_LABELS } from '@/constants/labels';

/** "Barbell, Bench" */
export function formatEquipment({ required_equipment }: ExerciseResponse): string {
  return required_equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') || 'Bodyweight';
}
