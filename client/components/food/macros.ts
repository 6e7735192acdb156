import type { Nutrients } from '@/api/generated';
import { formatInteger } from '@/utils/formatCount';
import { formatGrams, formatKcal } from '@/utils/nutrients';

export const MACROS = [
  { field: 'protein_g', label: 'Protein', color: 'protein' },
  { field: 'carbs_g', label: 'Carbs', color: 'carbs' },
  { field: 'fat_g', label: 'Fat', color: 'fat' },
] as const;

export interface Remainder {
  /** The rounded distance to the target, never negative. */
  amount: number;
  isOver: boolean;
  progress: number;
}

export function getRemainder(eaten: number, target: number): Remainder {
  const difference = Math.round(target) - Math.round(eaten);
  return {
    amount: Math.abs(difference),
    isOver: difference < 0,
    progress: eaten / Math.max(1, target),
  };
}

/** "940 kcal left" or "120 kcal over" */
export function formatRemainder({ amount, isOver }: Remainder): string {
  return `${formatKcal(amount)} kcal ${isOver ? 'over' : 'left'}`;
}

/** "108 / 164 g" */
export function formatGramProgress(eatenGrams: number, targetGrams: number): string {
  return `${formatInteger(Math.round(eatenGrams))} / ${formatGrams(targetGrams)}`;
}

/** "P 38 · C 62 · F 9" */
export function formatMacros(nutrients: Nutrients): string {
  return MACROS.map(
    ({ field, label }) => `${label[0]} ${formatInteger(Math.round(nutrients[field]))}`,
  ).join(' · ');
}

/** "481 kcal, 38 g protein, 62 g carbs, 9 g fat", for a screen reader. */
export function describeNutrients(nutrients: Nutrients): string {
  const macros = MACROS.map(
    ({ field, label }) => `${formatGrams(nutrients[field])} ${label.toLowerCase()}`,
  );
  return [`${formatKcal(nutrients.kcal)} kcal`, ...macros].join(', ');
}
