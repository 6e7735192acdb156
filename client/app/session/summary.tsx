import { Redirect, useRouter } from 'expo-router';

import { SummaryScreen } from '@/components/session/SummaryScreen';
import { useSessionSummary } from '@/session/hooks';

export default function SummaryRoute() {
  const router = useRouter();
  const summary = useSessionSummary();

  if (!summary) return <Redirect href="/" />;
  return <SummaryScreen summary={summary} onDone={() => router.dismissTo('/')} />;
}
