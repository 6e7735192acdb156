import { Camera as ExpoCamera, CameraView, type BarcodeType } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { reportError } from '@/crashReports/reportError';

import type { Camera, CameraPreviewProps } from './camera';
import { createPermissionSource } from './permission';

const BARCODE_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];
const JPEG_QUALITY = 0.8;

function NativeCameraPreview({
  ref,
  facing = 'back',
  isTorchOn = false,
  onReady,
  onError,
  onBarcode,
}: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) throw new Error('takePicture was called while CameraView is not mounted.');
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={({ message }) => {
        reportError('Starting the camera failed', new Error(message));
        onError();
      }}
    />
  );
}

export const nativeCamera: Camera = {
  ...createPermissionSource(
    () => ExpoCamera.getCameraPermissionsAsync(),
    () => ExpoCamera.requestCameraPermissionsAsync(),
  ),
  Preview: NativeCameraPreview,
  openSettings: () => Linking.openSettings(),
};
