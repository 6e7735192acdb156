import { router } from 'expo-router';

import { ListRow } from '@/components/ui';

export function LibraryLink() {
  return (
    <ListRow
      icon="play-circle-outline"
      title="Exercise library"
      subtitle="See how each one is done"
      onPress={() => router.push('/exercises')}
    />
  );
}
