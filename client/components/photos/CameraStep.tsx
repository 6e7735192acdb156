import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { CameraHandle, Picture } from '@/adapters/camera';
import { Viewfinder } from '@/components/food/entry/Viewfinder';
import { Banner, Button, IconButton, Screen, ScreenHeader, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useToday } from '@/hooks/useToday';
import { goBack } from '@/utils/goBack';

import { PoseFigure } from './PoseFigure';
import { ShutterButton } from './ShutterButton';
import { useSelfTimer } from './useSelfTimer';

export interface CameraOptions {
  facing: 'front' | 'back';
  timerSeconds: 0 | 3 | 10;
}

interface CameraStepProps {
  options: CameraOptions;
  onOptionsChange: (options: CameraOptions) => void;
  onQueued: (photoId: string) => void;
}

const NEXT_TIMER_SECONDS = { 10: 3, 3: 0, 0: 10 } as const;
// A wider viewfinder would crop the head and the feet from the camera's picture.
const PICTURE_ASPECT_RATIO = 3 / 4;

export function CameraStep({ options, onOptionsChange, onQueued }: CameraStepProps) {
  const { facing, timerSeconds } = options;
  const { photos } = useServices();
  const { photoOutbox } = useAccount();
  const today = useToday();
  const isDenied = usePermission('camera').state === 'denied';
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [frameHeight, setFrameHeight] = useState(0);

  const capture = useMutation({
    mutationFn: async (getPicture: () => Promise<Picture | null> | undefined) => {
      const picture = await getPicture();
      if (!picture) return;
      onQueued((await photoOutbox.addPhoto(picture, { purpose: 'progress', date: today })).id);
    },
  });
  const timer = useSelfTimer(() => capture.mutate(() => cameraRef.current?.takePicture()));
  const isCountingDown = timer.remainingSeconds !== null;
  const isBusy = isCountingDown || capture.isPending;
  const pickFromLibrary = () => capture.mutate(() => photos.pickFromLibrary());

  const controls = (
    <View className="flex-row items-center justify-around">
      <IconButton
        icon="images-outline"
        label="Choose from library"
        disabled={isBusy}
        onPress={pickFromLibrary}
      />
      <ShutterButton
        isCountingDown={isCountingDown}
        loading={capture.isPending}
        disabled={!isReady}
        onPress={isCountingDown ? timer.cancel : () => timer.start(timerSeconds)}
      />
      <IconButton
        icon="sync-outline"
        label={facing === 'front' ? 'Use the back camera' : 'Use the front camera'}
        disabled={isBusy}
        onPress={() =>
          onOptionsChange({ ...options, facing: facing === 'front' ? 'back' : 'front' })
        }
      />
    </View>
  );

  const timerButton = (
    <Button
      label={timerSeconds ? `${timerSeconds} s` : 'Off'}
      aria-label={timerSeconds ? `Self-timer, ${timerSeconds} seconds` : 'Self-timer, off'}
      icon="timer-outline"
      variant="secondary"
      size="small"
      disabled={isBusy}
      onPress={() =>
        onOptionsChange({ ...options, timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] })
      }
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Progress photo"
          subtitle="Only you see it"
          navigation={{ type: 'close', onPress: goBack }}
          actions={!isDenied && timerButton}
        />
      }
      footer={!isDenied && controls}
    >
      {capture.isError && (
        <Banner tone="danger" message="We couldn’t save that photo. Try again, or pick another." />
      )}
      <View
        className="w-full grow self-center"
        style={frameHeight && !isDenied ? { maxWidth: frameHeight * PICTURE_ASPECT_RATIO } : null}
        onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
      >
        <Viewfinder
          ref={cameraRef}
          facing={facing}
          fallback={{ label: 'Choose a photo', onPress: pickFromLibrary }}
          onReady={() => setIsReady(true)}
        >
          <PoseGuide remainingSeconds={timer.remainingSeconds} />
        </Viewfinder>
      </View>
      {!isDenied && (
        <Text variant="caption" color="muted" className="text-center">
          Face the camera, arms out, head to feet in frame.
        </Text>
      )}
    </Screen>
  );
}

function PoseGuide({ remainingSeconds }: { remainingSeconds: number | null }) {
  return (
    <View className="pointer-events-none absolute inset-0">
      <PoseFigure color="overlayAccent" strokeWidth={5} />
      {remainingSeconds !== null && (
        <View className="absolute left-2 top-2 h-20 w-20 items-center justify-center rounded-full bg-overlay">
          <Text role="timer" aria-live="assertive" variant="hero" color="overlayText">
            {remainingSeconds}
          </Text>
        </View>
      )}
    </View>
  );
}
