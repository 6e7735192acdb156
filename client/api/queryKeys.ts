/** Each account has its own QueryClient, so no key contains a user id. */
export const queryKeys = {
  exercises: ['exercises'],
  history: ['history'],
  plan: ['plan'],
  profile: ['profile'],
  user: ['user'],
} as const;
