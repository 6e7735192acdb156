import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useWeightUnit } from '@/api/profile';
import { useDeleteProgressPhotoMutation } from '@/api/progressPhotos';
import { ConfirmDialog, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { formatFullDate } from '@/utils/dates';
import { goBack } from '@/utils/goBack';
import { formatBodyweight } from '@/utils/weight';

import { GalleryPlaceholder } from './GalleryPlaceholder';
import { PhotoDetails } from './PhotoDetails';
import { useGallery } from './useGallery';

export function PhotoScreen({ photoId }: { photoId: string }) {
  const { photos, query } = useGallery();
  const unit = useWeightUnit();
  const showToast = useToast();
  const deletion = useDeleteProgressPhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const photo = photos.find(({ id }) => id === photoId);

  function handleDeleted() {
    setIsConfirming(false);
    showToast({ message: 'Photo deleted' });
    goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={photo ? formatFullDate(photo.date) : 'Photo'}
          subtitle={photo?.weightKg ? formatBodyweight(photo.weightKg, unit) : undefined}
          navigation={{ type: 'back', onPress: goBack }}
          actions={
            photo && (
              <IconButton
                icon="trash-outline"
                label="Delete photo"
                color="danger"
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        />
      }
    >
      {photo && <PhotoDetails photo={photo} />}
      {!photo && deletion.isIdle && (
        <GalleryPlaceholder
          query={query}
          title="This photo was deleted"
          message="Go back to see your other photos."
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        title="Delete this photo?"
        message="It’s removed from your account for good."
        confirmLabel="Delete"
        destructive
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(photoId, { onSuccess: handleDeleted })}
        onCancel={() => {
          deletion.reset();
          setIsConfirming(false);
        }}
      />
    </Screen>
  );
}
