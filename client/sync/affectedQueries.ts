import { queryKeys } from '@/api/queryKeys';

/** The queries to refetch after a change to a meal, on this device or on another. */
export const MEAL_QUERY_KEYS = [
  queryKeys.recentMeals,
  queryKeys.mealsByDate,
  queryKeys.streak,
  queryKeys.coachMessages,
];

/** The queries to refetch after a change to a weigh-in, on this device or on another. */
export const WEIGH_IN_QUERY_KEYS = [
  queryKeys.weighIns,
  queryKeys.profile,
  queryKeys.streak,
  queryKeys.coachMessages,
  queryKeys.nutritionTargets,
  queryKeys.phases,
  queryKeys.phaseSetup,
  queryKeys.progress,
];
