import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { getBackgroundRemoverModule } from '../../../../modules/background-remover';
import type { BackgroundRemover } from '../application/services';

export const deviceBackgroundRemover: BackgroundRemover = {
  isSupported: () => getBackgroundRemoverModule()?.isSupported() ?? false,

  async removeBackground(photoUri) {
    const nativeModule = getBackgroundRemoverModule();
    if (nativeModule === null) {
      throw new Error('The background-remover native module is not part of this build');
    }

    const outputDirectory = new Directory(Paths.cache, 'BackgroundRemover');
    outputDirectory.create({ idempotent: true });
    const outputUri = new File(outputDirectory, `${randomUUID()}.png`).uri;
    await nativeModule.removeBackground(photoUri, outputUri);
    return outputUri;
  },
};
