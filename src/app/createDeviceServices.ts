import { deviceBackupFiles } from '../features/backup/infrastructure/deviceBackupFiles';
import { DevicePager } from '../features/calendar/infrastructure/DevicePager';
import { deviceBackgroundRemover } from '../features/diary/infrastructure/deviceBackgroundRemover';
import { deviceCameraPermission } from '../features/diary/infrastructure/deviceCameraPermission';
import { DeviceCameraView } from '../features/diary/infrastructure/DeviceCameraView';
import { deviceLocationProvider } from '../features/diary/infrastructure/deviceLocationProvider';
import { devicePhotoPicker } from '../features/diary/infrastructure/devicePhotoPicker';
import { devicePhotoStorage } from '../features/diary/infrastructure/devicePhotoStorage';
import { createStoreBillingService } from '../features/plus/infrastructure/createStoreBillingService';
import { createDeviceReminderScheduler } from '../features/reminders/infrastructure/createDeviceReminderScheduler';
import { deviceStorage } from '../shared/storage/infrastructure/deviceStorage';
import { deviceSystem } from '../shared/system/infrastructure/deviceSystem';
import { DeviceDateTimePicker } from '../shared/ui/infrastructure/DeviceDateTimePicker';
import type { Services } from './Services';

export function createDeviceServices(): Services {
  return {
    system: deviceSystem,
    storage: deviceStorage,
    photoStorage: devicePhotoStorage,
    photoPicker: devicePhotoPicker,
    cameraPermission: deviceCameraPermission,
    backgroundRemover: deviceBackgroundRemover,
    locationProvider: deviceLocationProvider,
    reminderScheduler: createDeviceReminderScheduler(),
    billing: createStoreBillingService(deviceStorage),
    backupFiles: deviceBackupFiles,
    CameraView: DeviceCameraView,
    DateTimePicker: DeviceDateTimePicker,
    Pager: DevicePager,
  };
}
