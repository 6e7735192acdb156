import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPreviewProps } from '@/adapters/camera';
import type { PermissionState } from '@/adapters/permission';

import { FakePermission } from './FakePermission';

export class FakeCamera extends FakePermission implements Camera {
  /** The props of the mounted preview. */
  previewProps: CameraPreviewProps | null = null;

  readonly Preview = createPreview((props) => (this.previewProps = props));

  readonly openSettings = jest.fn(async () => {});

  constructor(permission: PermissionState = 'granted') {
    super(permission);
  }

  emitBarcode(digits: string): void {
    this.previewProps?.onBarcode?.(digits);
  }
}

function createPreview(setProps: (props: CameraPreviewProps | null) => void) {
  return function FakeCameraPreview({ ref, ...props }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({
      takePicture: async () => ({ uri: 'file:///cache/picture.jpg', width: 1200, height: 1600 }),
    }));
    useEffect(() => {
      setProps(props);
      return () => setProps(null);
    });
    return null;
  };
}
