import type { Equipment, Muscle } from '@/api/generated';

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  core: 'Core',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  bench: 'Bench',
  rack: 'Squat rack',
  dumbbells: 'Dumbbells',
  cable: 'Cables',
  machine: 'Machines',
  pullup_bar: 'Pull-up bar',
  bands: 'Bands',
  kettlebell: 'Kettlebell',
};

/** Indexed by the API's weekday, where 0 is Monday. */
export const WEEKDAY_LABELS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export const SHORT_WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;
