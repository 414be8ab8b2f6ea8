import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves with the URI of a file in the cache. */
  takePhoto(): Promise<string>;
}

/** A live preview that fills its parent. It holds the camera while it is mounted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  onReady: () => void;
  onUnavailable: () => void;
}
