import type { Equipment } from '@/api/generated';
import { zEquipment } from '@/api/generated/zod.gen';
import { EQUIPMENT_LABELS } from '@/constants/labels';

interface EquipmentPreset {
  label: string;
  equipment: Equipment[];
}

export const EQUIPMENT_PRESETS: EquipmentPreset[] = [
  { label: 'Full gym', equipment: zEquipment.options },
  { label: 'Home barbell', equipment: ['barbell', 'bench', 'rack'] },
  { label: 'Home dumbbells', equipment: ['dumbbells'] },
  { label: 'No equipment', equipment: [] },
];

export function findPreset(equipment: readonly Equipment[]): EquipmentPreset | undefined {
  return EQUIPMENT_PRESETS.find(
    (preset) =>
      preset.equipment.length === equipment.length &&
      preset.equipment.every((item) => equipment.includes(item)),
  );
}

/** The matching preset's label, or else the items: "Dumbbells, Bands". */
export function describeEquipment(equipment: readonly Equipment[]): string {
  return findPreset(equipment)?.label ?? equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ');
}

/** The heaviest dumbbell is hidden without dumbbells, and must then be neither checked nor sent. */
export function getEffectiveMaxDumbbellKg(values: {
  equipment: Equipment[] | null;
  max_dumbbell_kg: number | null;
}): number | null {
  return values.equipment?.includes('dumbbells') ? values.max_dumbbell_kg : null;
}
