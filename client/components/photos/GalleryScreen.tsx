import { FlatList } from 'react-native';

import { Button, Screen, ScreenHeader } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { useIsAdult } from '@/hooks/useIsAdult';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack } from '@/utils/goBack';

import { GalleryPlaceholder } from './GalleryPlaceholder';
import { openCapture, openComparison } from './photoRoutes';
import { PhotoTile, TILES_PER_ROW } from './PhotoTile';
import { useGallery } from './useGallery';

export function GalleryScreen() {
  const { photos, query } = useGallery();
  const isAdult = useIsAdult();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title="Photos"
          subtitle="Only you see these"
          navigation={{ type: 'back', onPress: goBack }}
          actions={
            photos.length > 1 && (
              <Button
                label="Compare"
                icon="swap-horizontal"
                variant="secondary"
                size="small"
                onPress={openComparison}
              />
            )
          }
        />
      }
      footer={
        isAdult && (
          <Button
            label="Add a photo"
            icon="camera"
            variant={query.isLoadingError ? 'secondary' : 'primary'}
            onPress={openCapture}
          />
        )
      }
    >
      <FlatList
        data={photos}
        numColumns={TILES_PER_ROW}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PhotoTile photo={item} />}
        ListEmptyComponent={
          <GalleryPlaceholder
            query={query}
            title="No photos yet"
            message="Take one every few weeks, in the same spot and the same light."
          />
        }
        refreshControl={refreshControl}
        columnWrapperStyle={{ marginHorizontal: -4, paddingBottom: GUTTER }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 }}
      />
    </Screen>
  );
}
