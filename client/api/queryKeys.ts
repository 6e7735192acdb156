/** Each account has its own QueryClient, so no key contains a user id. */
export const queryKeys = {
  coachMessages: ['coachMessages'],
  exercises: ['exercises'],
  history: ['history'],
  memory: ['memory'],
  plan: ['plan'],
  profile: ['profile'],
  streak: ['streak'],
  user: ['user'],
} as const;
