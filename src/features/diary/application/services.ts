import type { PermissionService } from '../../../shared/system/PermissionService';
import type { Coordinates } from '../domain/coordinates';

export interface EncodeOptions {
  maxEdgePixels: number;
  format: 'jpg' | 'png';
}

/** Photo files. A `path` is relative to the documents directory. Writes can reject with `StorageFullError`. */
export interface PhotoStorage {
  getUri(path: string): string;
  hasPhoto(path: string): boolean;
  /** Writes an upright, resized copy without metadata to the cache, and returns its URI. */
  encodePhoto(sourceUri: string, options: EncodeOptions): Promise<string>;
  copyPhoto(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deletePhoto(path: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  /** Removes what the camera, the picker, the encoder and an export left in the cache. */
  clearCache(): Promise<void>;
  getUsedBytes(): Promise<number>;
}

export type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PickResult>;
}

export interface LocationProvider extends PermissionService {
  /** Rounded to 2 decimals. Null without permission or without a timely fix; never rejects or prompts. */
  getApproximateCoordinates(): Promise<Coordinates | null>;
}

export interface BackgroundRemover {
  isSupported(): boolean;
  /** Writes a transparent PNG to the cache and returns its URI. */
  removeBackground(photoUri: string): Promise<string>;
}
