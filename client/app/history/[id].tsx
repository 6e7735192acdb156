import { useLocalSearchParams } from 'expo-router';

import { SessionDetailScreen } from '@/components/history/SessionDetailScreen';

export default function SessionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionDetailScreen sessionId={id} />;
}
