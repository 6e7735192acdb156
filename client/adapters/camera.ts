import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from './permission';

/** UPC-E and EAN-8 both have eight digits, so the digits alone do not identify a product. */
export const BARCODE_FORMATS = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

export interface ScannedBarcode {
  digits: string;
  format: (typeof BARCODE_FORMATS)[number];
}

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
  onBarcode?: (barcode: ScannedBarcode) => void;
}

export interface Camera extends PermissionSource {
  /** Fills its parent. It needs the permission, and only one may be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
}
