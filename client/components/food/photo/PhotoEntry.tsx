import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CameraHandle, Picture } from '@/adapters/camera';
import { createMeal } from '@/api/meals';
import { ShutterButton } from '@/components/photos/ShutterButton';
import { Button, FieldError, IconButton, Screen } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';

import { Viewfinder } from '../entry/Viewfinder';
import { ViewfinderFrame } from '../entry/ViewfinderFrame';

interface PhotoEntryProps {
  header: ReactNode;
  date: string;
  /** Enables scanning, so that a barcode needs no change of mode. */
  onBarcode?: (digits: string) => void;
  onContinueAsText: () => void;
}

/** A photo becomes an empty draft at once, so that nothing is lost before its estimate arrives. */
export function PhotoEntry({ header, date, onBarcode, onContinueAsText }: PhotoEntryProps) {
  const navigation = useNavigation();
  const { outbox, photoOutbox } = useAccount();
  const { clock, haptics, photos } = useServices();
  const isCameraGranted = usePermission('camera').state === 'granted';
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  const createDraft = useMutation({
    async mutationFn(getPicture: () => Promise<Picture | null | undefined>) {
      const picture = await getPicture();
      if (!picture) return;
      haptics.play('impact');
      const { id } = await photoOutbox.addPhoto(picture, { purpose: 'meal', date });
      const draft = createMeal(
        { method: 'photo', status: 'draft', date, entries: [], photo_storage_key: id },
        clock.now(),
      );
      await outbox.saveMeal(draft);
      if (navigation.isFocused()) {
        router.replace({ pathname: '/meal/edit', params: { id: draft.id } });
      }
    },
  });
  const pickFromLibrary = () => createDraft.mutate(() => photos.pickFromLibrary());

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldError
            message={createDraft.isError ? 'We couldn’t save that photo. Try again.' : undefined}
          />
          {isCameraGranted ? (
            <View className="flex-row items-center justify-around">
              <IconButton
                icon="images-outline"
                label="Choose from library"
                disabled={createDraft.isPending}
                onPress={pickFromLibrary}
              />
              <ShutterButton
                disabled={!isCameraReady}
                loading={createDraft.isPending}
                onPress={() => createDraft.mutate(async () => cameraRef.current?.takePicture())}
              />
              <IconButton
                icon="create-outline"
                label="Type your meal"
                disabled={createDraft.isPending}
                onPress={onContinueAsText}
              />
            </View>
          ) : (
            <Button
              label="Choose from library"
              icon="images-outline"
              variant="secondary"
              loading={createDraft.isPending}
              onPress={pickFromLibrary}
            />
          )}
        </>
      }
    >
      <Viewfinder
        ref={cameraRef}
        onReady={() => setIsCameraReady(true)}
        onBarcode={onBarcode && ((digits) => !createDraft.isPending && onBarcode(digits))}
        fallback={{ label: 'Type your meal', onPress: onContinueAsText }}
      >
        <ViewfinderFrame
          hint={onBarcode ? 'Frame one dish, or a barcode' : 'Frame one dish'}
          className="aspect-square w-2/3"
        />
      </Viewfinder>
    </Screen>
  );
}
