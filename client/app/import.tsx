import { Stack, useLocalSearchParams } from 'expo-router';

import { zWeightUnit } from '@/api/generated/zod.gen';
import { useWeightUnit } from '@/api/profile';
import { ImportScreen } from '@/components/imports/ImportScreen';

/** Onboarding has no profile yet, so it passes the weight unit as a parameter. */
export default function ImportRoute() {
  const profileUnit = useWeightUnit();
  const { unit } = useLocalSearchParams();
  return (
    <>
      {/* The swipe would leave every step at once. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ImportScreen displayUnit={zWeightUnit.catch(profileUnit).parse(unit)} />
    </>
  );
}
