import type { CoreServices } from '../src/app/Services';
import { FakeBackgroundRemover } from './FakeBackgroundRemover';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeBillingService } from './FakeBillingService';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakePermission } from './FakePermission';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoStorage } from './FakePhotoStorage';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeSystem } from './FakeSystem';
import { FaultInjector } from './FaultInjector';

/** What survives a restart of the app. */
export interface FakeDisk {
  values: Map<string, string>;
  photoFiles: Map<string, string>;
}

/** A whole device in memory. It imports no React Native, so Node and the Hermes CLI can run it. */
export function createFakeServices(disk: FakeDisk = { values: new Map(), photoFiles: new Map() }) {
  const faults = new FaultInjector();
  const photoStorage = new FakePhotoStorage(faults, disk.photoFiles);
  const services = {
    system: new FakeSystem(),
    storage: new FakeKeyValueStorage(faults, disk.values),
    photoStorage,
    photoPicker: new FakePhotoPicker(),
    cameraPermission: new FakePermission(),
    backgroundRemover: new FakeBackgroundRemover(),
    locationProvider: new FakeLocationProvider(),
    reminderScheduler: new FakeReminderScheduler(),
    billing: new FakeBillingService(),
    backupFiles: new FakeBackupFiles(photoStorage, faults),
  } satisfies CoreServices;
  return { ...services, disk, faults };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
