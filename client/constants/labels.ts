import type { BodyRegion, CardioType, Equipment, Muscle } from '@/api/generated';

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

/** The regions that lifters report most often come first. */
export const BODY_REGION_LABELS: Record<BodyRegion, string> = {
  shoulder: 'Shoulder',
  knee: 'Knee',
  lower_back: 'Lower back',
  elbow: 'Elbow',
  wrist: 'Wrist',
  hip: 'Hip',
  neck: 'Neck',
  upper_back: 'Upper back',
  chest: 'Chest',
  abdomen: 'Abs',
  thigh: 'Thigh',
  calf: 'Calf',
  ankle: 'Ankle',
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

export const CARDIO_LABELS: Record<CardioType, string> = { walk: 'Walk', run: 'Run' };
