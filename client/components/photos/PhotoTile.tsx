import { Pressable, View } from 'react-native';

import { useWeightUnit } from '@/api/profile';
import { Text } from '@/components/ui';
import { useUploadStatus } from '@/media/hooks';
import { formatFullDate } from '@/utils/dates';
import { formatBodyweight } from '@/utils/weight';

import { getPhotoLabel, type GalleryPhoto } from './gallery';
import { Photo } from './Photo';
import { openPhoto } from './photoRoutes';
import { UploadBadge } from './UploadBadge';

export const TILES_PER_ROW = 3;
/** Each tile has padding, which a row cancels with `-mx-1`. */
export const TILE_CLASS_NAME = 'w-1/3 gap-1.5 px-1';

export function PhotoTile({ photo }: { photo: GalleryPhoto }) {
  const unit = useWeightUnit();
  const status = useUploadStatus(photo.queued);

  return (
    <Pressable
      role="button"
      className={`${TILE_CLASS_NAME} active:opacity-70`}
      onPress={() => openPhoto(photo.id)}
    >
      <View>
        <Photo
          storageKey={photo.id}
          label={getPhotoLabel(photo)}
          className="aspect-[3/4] rounded-control"
        />
        <UploadBadge status={status} className="absolute bottom-1.5 max-w-full self-center" />
      </View>
      <View>
        <Text aria-hidden variant="captionStrong">
          {formatFullDate(photo.date)}
        </Text>
        {photo.weightKg !== null && (
          <Text variant="label" color="muted">
            {formatBodyweight(photo.weightKg, unit)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
