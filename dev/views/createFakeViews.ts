import type { NativeViews } from '../../src/app/Services';
import { createFakeCameraView } from './createFakeCameraView';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakePager } from './FakePager';

export function createFakeViews(cameraPhotoUri: string | null): NativeViews {
  return {
    CameraView: createFakeCameraView(cameraPhotoUri),
    DateTimePicker: FakeDateTimePicker,
    Pager: FakePager,
  };
}
