import type { ComponentType } from 'react';
import type { BackupFileService } from '../features/backup/application/services';
import type { PagerProps } from '../features/calendar/ui/Pager';
import type {
  BackgroundRemover,
  LocationProvider,
  PhotoPicker,
  PhotoStorage,
} from '../features/diary/application/services';
import type { CameraViewProps } from '../features/diary/ui/CameraView';
import type { BillingService } from '../features/plus/application/BillingService';
import type { ReminderScheduler } from '../features/reminders/application/ReminderScheduler';
import type { KeyValueStorage } from '../shared/storage/KeyValueStorage';
import type { PermissionService } from '../shared/system/PermissionService';
import type { SystemService } from '../shared/system/SystemService';
import type { DateTimePickerProps } from '../shared/ui/DateTimePicker';

/** The services that the store needs. None of their interfaces involves React. */
export interface CoreServices {
  system: SystemService;
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  cameraPermission: PermissionService;
  backgroundRemover: BackgroundRemover;
  locationProvider: LocationProvider;
  reminderScheduler: ReminderScheduler;
  billing: BillingService;
  backupFiles: BackupFileService;
}

/** Views that exist only on a phone. */
export interface NativeViews {
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
}

/** Everything that the device provides. The entry point hands it to `App`. */
export type Services = CoreServices & NativeViews;
