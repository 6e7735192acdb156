import { Camera as ExpoCamera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { BARCODE_FORMATS, type Camera, type CameraPreviewProps } from './camera';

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

  function handleBarcode({ data, type }: BarcodeScanningResult) {
    const format = BARCODE_FORMATS.find((name) => name === type);
    if (format) onBarcode?.({ digits: data, format });
  }

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...BARCODE_FORMATS] }}
      onBarcodeScanned={onBarcode && handleBarcode}
      onCameraReady={onReady}
      onMountError={({ message }) => {
        console.warn(`Starting the camera failed: ${message}`);
        onError();
      }}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Preview: NativeCameraPreview,
};
