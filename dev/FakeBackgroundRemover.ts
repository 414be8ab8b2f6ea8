import type { BackgroundRemover } from '../src/features/diary/application/services';

/** Returns its input, or throws. */
export class FakeBackgroundRemover implements BackgroundRemover {
  mode: 'succeed' | 'fail' | 'unsupported' = 'succeed';

  isSupported(): boolean {
    return this.mode !== 'unsupported';
  }

  removeBackground(photoUri: string): Promise<string> {
    return this.mode === 'succeed'
      ? Promise.resolve(photoUri)
      : Promise.reject(new Error('No foreground was found'));
  }
}
