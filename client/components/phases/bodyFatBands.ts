import type { BodyFatBand } from '@/api/generated';

export const BANDS: Record<BodyFatBand, { label: string; description: string }> = {
  lean: { label: 'Lean', description: 'Muscle definition shows, with little to pinch.' },
  moderate: { label: 'Moderate', description: 'Some shape shows, with a little softness.' },
  high: { label: 'Higher', description: 'Softer at the waist, with little definition.' },
};
