import { Redirect, useRouter } from 'expo-router';

import { NoSessionScreen } from '@/components/session/NoSessionScreen';
import { SessionScreen } from '@/components/session/SessionScreen';
import { useSessionSummary, useSessionValue } from '@/session/hooks';
import { goBack } from '@/utils/goBack';

export default function SessionRoute() {
  const router = useRouter();
  const sessionId = useSessionValue((session) => session.id);
  const summary = useSessionSummary();

  if (sessionId) return <SessionScreen sessionId={sessionId} onClose={goBack} />;
  if (summary) return <Redirect href="/session/summary" />;
  return <NoSessionScreen onClose={() => router.dismissTo('/')} />;
}
