import { useLocalSearchParams } from 'expo-router';

import { zLifeModeKind } from '@/api/generated/zod.gen';
import { LifeModeScreen } from '@/components/lifeMode/LifeModeScreen';

export default function LifeModeRoute() {
  const { mode, startDate } = useLocalSearchParams<{ mode?: string; startDate?: string }>();
  return (
    <LifeModeScreen initialMode={zLifeModeKind.safeParse(mode).data} initialStartDate={startDate} />
  );
}
