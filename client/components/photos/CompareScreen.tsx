import { Screen, ScreenHeader } from '@/components/ui';
import { goBack } from '@/utils/goBack';

import { Comparison } from './Comparison';
import { GalleryPlaceholder } from './GalleryPlaceholder';
import { useGallery } from './useGallery';

export function CompareScreen() {
  const { photos, query } = useGallery();
  const [newest, ...olderPhotos] = photos;
  const oldest = olderPhotos.at(-1);

  return (
    <Screen
      header={<ScreenHeader title="Compare" navigation={{ type: 'back', onPress: goBack }} />}
    >
      {newest && oldest ? (
        <Comparison photos={photos} defaults={{ before: oldest, after: newest }} />
      ) : (
        <GalleryPlaceholder
          query={query}
          title="It takes two photos"
          message="Take them a few weeks apart to see the change side by side."
        />
      )}
    </Screen>
  );
}
