import { Image, type ImageContentFit, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaPathQuery } from '@/api/media';
import { Icon } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useQueuedPhoto } from '@/media/hooks';
import { joinClassNames } from '@/utils/joinClassNames';

interface PhotoProps {
  storageKey: string;
  /** For screen readers. */
  label: string;
  /** With "contain", a blurred copy fills the rest of the frame. */
  contentFit?: ImageContentFit;
  /** Sets the size and the corners. */
  className?: string;
}

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'blurRadius'> {
  storageKey: string;
}

const FADE_DURATION_MS = 150;
const BACKDROP_BLUR_RADIUS = 40;

/** One of the user's photos: the phone's copy while it is queued, and the server's afterwards. */
export function Photo({ storageKey, label, contentFit = 'cover', className }: PhotoProps) {
  const isQueued = useQueuedPhoto(storageKey) !== undefined;
  const PhotoImage = isQueued ? QueuedImage : UploadedImage;

  return (
    <View
      key={storageKey}
      accessible
      role="img"
      aria-label={label}
      className={joinClassNames('items-center justify-center overflow-hidden bg-inset', className)}
    >
      {contentFit === 'contain' && (
        <View className="absolute inset-0 items-center justify-center opacity-40">
          <PhotoImage storageKey={storageKey} blurRadius={BACKDROP_BLUR_RADIUS} />
        </View>
      )}
      <PhotoImage storageKey={storageKey} contentFit={contentFit} />
    </View>
  );
}

function QueuedImage({ storageKey, ...imageProps }: PhotoImageProps) {
  const { photos } = useServices();
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: photos.getPhotoUri(storageKey) }}
      cachePolicy="none"
      {...imageProps}
      style={StyleSheet.absoluteFill}
    />
  );
}

function UploadedImage({ storageKey, ...imageProps }: PhotoImageProps) {
  const { apiBaseUrl } = useServices();
  const query = useMediaPathQuery(storageKey);
  const [hasFailed, setHasFailed] = useState(false);
  // Offline there is no signed path, and any URL finds a downloaded photo by its `cacheKey`.
  const path = query.data ?? (query.isError ? `/media/${storageKey}` : null);

  function handleError() {
    // The URL may have expired. One that was signed again and still fails is not retried.
    if (!hasFailed) void query.refetch();
    setHasFailed(true);
  }

  return (
    <>
      {hasFailed && (
        <View className="absolute">
          <Icon name="cloud-offline-outline" size={24} color="muted" />
        </View>
      )}
      {path && (
        <Image
          accessibilityLabel=""
          testID="uploaded-image"
          source={{ uri: apiBaseUrl + path, cacheKey: storageKey }}
          cachePolicy="memory-disk"
          {...imageProps}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onLoad={() => setHasFailed(false)}
          onError={handleError}
        />
      )}
    </>
  );
}
