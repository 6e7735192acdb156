import { useState } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { ADULT_AGE, useIsAdult } from '@/hooks/useIsAdult';
import { goBack } from '@/utils/goBack';

import { CameraStep, type CameraOptions } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { useGallery } from './useGallery';

export function CaptureScreen() {
  const isAdult = useIsAdult();
  const { photos } = useGallery();
  // Kept here, so that a retake uses the same options.
  const [options, setOptions] = useState<CameraOptions>({ facing: 'front', timerSeconds: 10 });
  const [photoId, setPhotoId] = useState<string | null>(null);
  const photo = photos.find(({ id }) => id === photoId);

  if (!isAdult) return <AgeLimitScreen />;
  if (photo) return <ReviewStep photo={photo} />;
  return <CameraStep options={options} onOptionsChange={setOptions} onQueued={setPhotoId} />;
}

function AgeLimitScreen() {
  return (
    <Screen
      header={
        <ScreenHeader title="Progress photo" navigation={{ type: 'close', onPress: goBack }} />
      }
    >
      <EmptyState
        icon="body-outline"
        tone="neutral"
        title={`For ages ${ADULT_AGE} and over`}
        message="Until then, your lifts on the Progress tab show how far you’ve come."
      />
    </Screen>
  );
}
