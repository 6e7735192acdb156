import { router } from 'expo-router';

import { EmptyState } from '@/components/ui';

const FEATURES = {
  photoEstimates: {
    title: 'Log a meal from a photo',
    message: 'Photo estimates come with Loadstar Plus. Barcode, voice and text are always free.',
  },
  mealPlans: {
    title: 'Plan your day’s meals',
    message: 'Meal plans that fit your targets and your diet come with Loadstar Plus.',
  },
};

/** Replaces a paid feature while `useIsLocked()` is true. */
export function SubscriptionLock({ feature }: { feature: keyof typeof FEATURES }) {
  return (
    <EmptyState
      icon="lock-closed-outline"
      {...FEATURES[feature]}
      action={{ label: 'See Loadstar Plus', onPress: () => router.push('/settings/subscription') }}
    />
  );
}
