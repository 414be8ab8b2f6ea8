import type { PhotoPicker, PickResult } from '../src/features/diary/application/services';

export class FakePhotoPicker implements PhotoPicker {
  result: PickResult = { status: 'picked', uri: 'sample:library' };

  pickPhoto(): Promise<PickResult> {
    return Promise.resolve(this.result);
  }
}
