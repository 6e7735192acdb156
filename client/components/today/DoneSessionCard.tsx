import { router } from 'expo-router';

import type { SessionResponse } from '@/api/generated';
import { SessionStats } from '@/components/history/SessionStats';
import { Button, Card } from '@/components/ui';

import { StatusHeading } from './StatusHeading';

export function DoneSessionCard({ session }: { session: SessionResponse }) {
  return (
    <Card padded={false} className="gap-3 px-4 pb-2 pt-4">
      <StatusHeading
        icon="checkmark-done"
        tone="accent"
        title="Done for today"
        message={session.name}
      />
      <SessionStats session={session} />
      <Button
        label="View in History"
        variant="ghost"
        size="medium"
        className="-mt-1"
        onPress={() => router.push(`/history/${session.id}`)}
      />
    </Card>
  );
}
