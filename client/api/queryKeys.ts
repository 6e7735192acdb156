/** Each account has its own QueryClient, so no key contains a user id. */
export const queryKeys = {
  coachMessages: ['coachMessages'],
  entitlement: ['entitlement'],
  exercises: ['exercises'],
  /** The prefix of food searches, barcode lookups and parsed text. */
  foods: ['foods'],
  healthAvailability: ['healthAvailability'],
  history: ['history'],
  imports: ['imports'],
  /** The prefix of each meal photo's estimate. */
  mealEstimates: ['mealEstimates'],
  /** The prefix of the days that are older than `recentMeals`. */
  mealsByDate: ['mealsByDate'],
  /** Written by mutations and never fetched. */
  mealPlans: ['mealPlans'],
  /** The prefix of each photo's signed path. */
  mediaPaths: ['mediaPaths'],
  memory: ['memory'],
  recentMeals: ['recentMeals'],
  weighIns: ['weighIns'],
  nutritionTargets: ['nutritionTargets'],
  phases: ['phases'],
  phaseSetup: ['phaseSetup'],
  plan: ['plan'],
  profile: ['profile'],
  /** Also the prefix of the longer ranges, records and exercise histories. */
  progress: ['progress'],
  progressPhotos: ['progressPhotos'],
  storeProducts: ['storeProducts'],
  streak: ['streak'],
  user: ['user'],
} as const;

/** The queries that depend on the phase, the bodyweight and the profile. */
export const PHASE_QUERY_KEYS = [
  queryKeys.nutritionTargets,
  queryKeys.phases,
  queryKeys.phaseSetup,
];
