import { View } from 'react-native';

import { Badge, Button, Card, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useUploadStatus } from '@/media/hooks';
import { formatFullDate } from '@/utils/dates';

import { getPhotoLabel, type GalleryPhoto } from './gallery';
import { Photo } from './Photo';
import { openCapture } from './photoRoutes';
import { PoseTile } from './PoseTile';
import { SampleBadge } from './SampleBadge';
import { UploadBadge } from './UploadBadge';
import { useGallery } from './useGallery';

function describePhoto(photo: GalleryPhoto | undefined): string {
  if (!photo) return 'It marks your starting point and adds to the body-fat estimate.';
  if (photo.queued) return photo.queued.refusal ?? 'Saved on this phone. It counts once it’s sent.';
  if (!photo.check) return 'Saved as your starting point. The pose check isn’t available.';
  return (
    photo.check.advice ?? `From ${formatFullDate(photo.date)}. It counts in the estimate below.`
  );
}

/** The photo step of Phase Setup. `bandPhotoId` is the photo that the body-fat estimate uses. */
export function SetupPhotoCard({ bandPhotoId }: { bandPhotoId: string | null }) {
  const { photos } = useGallery();
  const today = useToday();
  const photo = photos.find(({ id, date }) => id === bandPhotoId || date === today);
  const status = useUploadStatus(photo?.queued);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Photo
        </Text>
        {!photo && <Badge label="Optional" />}
        {photo?.check?.is_sample && <SampleBadge />}
        <UploadBadge status={status} />
      </View>
      <View className="flex-row gap-4">
        {photo ? (
          <Photo
            storageKey={photo.id}
            label={getPhotoLabel(photo)}
            className="h-28 w-[84px] rounded-control"
          />
        ) : (
          <PoseTile />
        )}
        <View className="flex-1 justify-between gap-2">
          <Text variant="caption" color="muted">
            {describePhoto(photo)}
          </Text>
          <Button
            label={photo ? 'Take another' : 'Add a photo'}
            icon="camera-outline"
            variant="secondary"
            size="medium"
            onPress={openCapture}
          />
        </View>
      </View>
    </Card>
  );
}
