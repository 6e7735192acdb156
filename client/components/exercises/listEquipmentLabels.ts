import type { ExerciseResponse } from '@/api/generated';
import { EQUIPMENT_LABELS } from '@/constants/labels';

export function listEquipmentLabels({ required_equipment }: ExerciseResponse): string[] {
  if (required_equipment.length === 0) return ['Bodyweight'];
  return required_equipment.map((item) => EQUIPMENT_LABELS[item]);
}
