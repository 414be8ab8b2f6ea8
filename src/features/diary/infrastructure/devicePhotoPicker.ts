import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../application/services';

/** The system picker needs no permission, but a device policy can still refuse it. */
export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    try {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0] ? { status: 'picked', uri: assets[0].uri } : { status: 'cancelled' };
    } catch (error) {
      if (/permission/i.test(String(error))) return { status: 'denied' };
      throw error;
    }
  },
};
