import { router } from 'expo-router';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { CardHeader } from '@/components/progress/CardHeader';
import { CardLink } from '@/components/progress/CardLink';
import { Button, Card, RetryBanner, Text } from '@/components/ui';
import { useIsAdult } from '@/hooks/useIsAdult';
import { useIsOnline } from '@/hooks/useIsOnline';

import { openCapture, openComparison } from './photoRoutes';
import { PhotoTile, TILES_PER_ROW } from './PhotoTile';
import { PoseTile } from './PoseTile';
import { TileSkeleton } from './TileSkeleton';
import { useGallery, type Gallery } from './useGallery';

export function PhotosCard() {
  const gallery = useGallery();
  const isAdult = useIsAdult();
  const photoCount = gallery.photos.length;
  // Photos from before a corrected birth year stay reachable, so that they can be deleted.
  if (!isAdult && photoCount === 0) return null;

  return (
    <Card className="gap-3">
      <CardHeader title="Photos">
        {photoCount > 0 && <CardLink label="All photos" onPress={() => router.push('/photos')} />}
      </CardHeader>
      <LatestPhotos {...gallery} />
      <View className="flex-row flex-wrap gap-2">
        {isAdult && (
          <Button
            label="Add a photo"
            icon="camera-outline"
            variant="secondary"
            size="medium"
            className="grow"
            onPress={openCapture}
          />
        )}
        {photoCount > 1 && (
          <Button
            label="Compare"
            icon="swap-horizontal"
            variant="secondary"
            size="medium"
            className="grow"
            onPress={openComparison}
          />
        )}
      </View>
    </Card>
  );
}

function LatestPhotos({ photos, query }: Gallery) {
  const isOnline = useIsOnline();

  if (photos.length > 0) {
    return (
      <View className="-mx-1 flex-row">
        {photos.slice(0, TILES_PER_ROW).map((photo) => (
          <PhotoTile key={photo.id} photo={photo} />
        ))}
      </View>
    );
  }
  if (query.data) {
    return (
      <View className="flex-row items-center gap-4">
        <PoseTile />
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong">See what the scale can’t</Text>
          <Text variant="caption" color="muted">
            Take a photo every few weeks and compare them side by side. Only you can see them.
          </Text>
        </View>
      </View>
    );
  }
  if (!isOnline) {
    return (
      <Text variant="caption" color="muted">
        Your photos show when you’re back online. You can still add one.
      </Text>
    );
  }
  if (query.error) {
    return (
      <RetryBanner message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <TileSkeleton rowCount={1} />;
}
