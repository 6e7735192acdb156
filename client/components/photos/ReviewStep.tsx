import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useDeleteProgressPhotoMutation } from '@/api/progressPhotos';
import { Banner, Button, Screen, ScreenHeader } from '@/components/ui';
import { goBack } from '@/utils/goBack';

import type { GalleryPhoto } from './gallery';
import { PhotoDetails } from './PhotoDetails';

/** The photo is already saved, so leaving keeps it. Retake deletes it. */
export function ReviewStep({ photo }: { photo: GalleryPhoto }) {
  const deletion = useDeleteProgressPhotoMutation();
  const isRefused = Boolean(photo.queued?.refusal);
  const needsRetake = isRefused || Boolean(photo.check?.advice);

  return (
    <Screen
      header={<ScreenHeader title="Your photo" navigation={{ type: 'close', onPress: goBack }} />}
      footer={
        <>
          {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
          <View className="flex-row gap-2">
            <Button
              label="Retake"
              variant={needsRetake ? 'primary' : 'secondary'}
              className="flex-1"
              loading={deletion.isPending}
              onPress={() => deletion.mutate(photo.id)}
            />
            {!isRefused && (
              <Button
                label={needsRetake ? 'Keep anyway' : 'Keep'}
                variant={needsRetake ? 'secondary' : 'primary'}
                className="flex-1"
                disabled={deletion.isPending}
                onPress={goBack}
              />
            )}
          </View>
        </>
      }
    >
      <PhotoDetails photo={photo} />
    </Screen>
  );
}
