import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/adapters/camera';

import { getDeviceSettings, subscribeToDeviceSettings } from './deviceSettings';
import { createFakePermission } from './fakePermission';
import { getSceneUri, renderPicture } from './scenes';

const SCAN_INTERVAL_MS = 500;

/** Draws what the simulated camera sees when it only scans: a blurred surface, brighter under the torch. */
function drawSurface(isTorchOn: boolean): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context.');
  const gradient = context.createRadialGradient(300, 360, 40, 300, 400, 520);
  gradient.addColorStop(0, isTorchOn ? 'silver' : 'slategray');
  gradient.addColorStop(1, 'black');
  context.fillStyle = gradient;
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

function FakeCameraPreview({
  ref,
  isTorchOn = false,
  onReady,
  onError,
  onBarcode,
}: CameraPreviewProps) {
  const sceneUri = useSyncExternalStore(subscribeToDeviceSettings, getSceneUri);
  useImperativeHandle(ref, () => ({ takePicture: () => renderPicture(sceneUri) }));

  const scanBarcode = useEffectEvent(() => {
    const digits = getDeviceSettings().barcode;
    if (digits) onBarcode?.(digits);
  });

  useEffect(() => {
    const interval = setInterval(scanBarcode, SCAN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Image
      aria-hidden
      source={{ uri: ref ? sceneUri : drawSurface(isTorchOn) }}
      style={StyleSheet.absoluteFill}
      onLoad={onReady}
      onError={onError}
    />
  );
}

/** Sees the scene, and scans the barcode, of the device settings. */
export const fakeCamera: Camera = {
  ...createFakePermission('cameraPermission'),
  Preview: FakeCameraPreview,
  openSettings: async () => {},
};
