import { router } from 'expo-router';

import { LibraryLink } from '@/components/library/LibraryLink';
import { ListGroup, ListRow } from '@/components/ui';

export function TrainingLinks() {
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title="Plan"
        subtitle="Your next sessions, week by week"
        onPress={() => router.push('/plan')}
      />
      <ListRow
        icon="time-outline"
        title="History"
        subtitle="Every session, walk and run"
        onPress={() => router.push('/history')}
      />
      <LibraryLink />
    </ListGroup>
  );
}
