import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '@/adapters/camera';
import { Button, EmptyState, IconButton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { usePermission } from '@/hooks/usePermission';

interface ViewfinderProps extends Omit<CameraPreviewProps, 'isTorchOn' | 'onError'> {
  /** Drawn over the picture. */
  children?: ReactNode;
  /** Offered when the camera is denied or fails. */
  fallback: { label: string; onPress: () => void };
}

/** The camera's picture with a torch button. It asks for the permission, and fills its parent. */
export function Viewfinder({ children, fallback, ...previewProps }: ViewfinderProps) {
  const { camera } = useServices();
  const { state, request } = usePermission('camera');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (state === 'undetermined' && !hasFailed) request().catch(() => setHasFailed(true));
  }, [state, hasFailed, request]);

  if (state === 'denied') {
    return (
      <CameraNotice
        tone="neutral"
        title="The camera is off"
        message="To use it, allow the camera in your phone’s settings."
        action={fallback}
        remedy={{ label: 'Open settings', onPress: () => void camera.openSettings() }}
      />
    );
  }

  if (hasFailed) {
    return (
      <CameraNotice
        tone="warning"
        title="The camera didn’t start"
        message="Another app may be using it."
        action={fallback}
        remedy={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <View className="min-h-64 grow overflow-hidden rounded-sheet bg-overlay">
      {state === 'granted' && isFocused && isForeground && (
        <camera.Preview
          {...previewProps}
          isTorchOn={isTorchOn}
          onError={() => setHasFailed(true)}
        />
      )}
      {children}
      {previewProps.facing !== 'front' && (
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          variant={isTorchOn ? 'primary' : 'secondary'}
          className="absolute right-3 top-3"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </View>
  );
}

interface CameraNoticeProps extends Omit<ComponentProps<typeof EmptyState>, 'icon'> {
  remedy: { label: string; onPress: () => void };
}

function CameraNotice({ remedy, ...props }: CameraNoticeProps) {
  return (
    <View className="grow justify-center">
      <View>
        <EmptyState icon="videocam-off-outline" {...props} />
      </View>
      <Button variant="ghost" size="medium" className="-mt-6" {...remedy} />
    </View>
  );
}
