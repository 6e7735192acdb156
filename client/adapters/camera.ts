import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from './permission';

export interface Picture {
  /** A JPEG file in the cache directory. */
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Rejects if it is called before `onReady`. */
  takePicture(): Promise<Picture>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  facing?: 'back' | 'front';
  isTorchOn?: boolean;
  onReady?: () => void;
  /** Called if the camera cannot start. */
  onError: () => void;
  /** Enables scanning. It is called repeatedly for as long as a barcode is in view. */
  onBarcode?: (digits: string) => void;
}

export interface Camera extends PermissionSource {
  /** Fills its parent. It needs the permission, and only one may be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Opens the system's settings for the app, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
