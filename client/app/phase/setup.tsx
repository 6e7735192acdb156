import { useLocalSearchParams } from 'expo-router';

import { zPhaseGoal } from '@/api/generated/zod.gen';
import { PhaseSetupScreen } from '@/components/phases/setup/PhaseSetupScreen';

export default function PhaseSetupRoute() {
  const { goal } = useLocalSearchParams();
  return <PhaseSetupScreen requestedGoal={zPhaseGoal.safeParse(goal).data} />;
}
