import { Camera } from 'expo-camera';
import type { PermissionService } from '../../../shared/system/PermissionService';

export const deviceCameraPermission: PermissionService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
