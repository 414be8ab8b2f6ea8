import { StorageFullError } from '../src/shared/storage/storageErrors';
import type { FakeServices } from './createFakeServices';

const SLOW_READ_MS = 10_000;

type ApplyFault = (services: FakeServices) => unknown;

/** The failures that the preview's `fault` parameter and the phone's developer menu switch on. */
export const FAULTS = {
  'storage-full': ({ faults }) =>
    faults.failCalls(
      ({ operation }) => operation === 'setItem' || operation === 'copyPhoto',
      new StorageFullError(),
    ),
  'read-error': ({ faults }) => faults.failCalls(({ operation }) => operation === 'getItem'),
  'month-unreadable': ({ faults }) =>
    faults.failCalls(({ operation, target }) => operation === 'getItem' && target.startsWith('diary:month:')),
  'slow-read': ({ faults }) => {
    faults.onCall = ({ target }) =>
      target === 'slice:preferences'
        ? new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS))
        : undefined;
  },
  'photos-missing': ({ disk }) => disk.photoFiles.clear(),
  'camera-denied': ({ cameraPermission }) => (cameraPermission.answer = 'denied'),
  'photos-denied': ({ photoPicker }) => (photoPicker.result = { status: 'denied' }),
  'location-denied': ({ locationProvider }) => (locationProvider.answer = 'denied'),
  'notifications-denied': ({ reminderScheduler }) => (reminderScheduler.answer = 'denied'),
  'cutout-fails': ({ backgroundRemover }) => (backgroundRemover.mode = 'fail'),
  'cutout-unsupported': ({ backgroundRemover }) => (backgroundRemover.mode = 'unsupported'),
  'billing-slow': ({ billing }) => billing.setMode('slow'),
  'billing-timeout': ({ billing }) => billing.setMode('timeout'),
  'billing-unreachable': ({ billing }) => billing.setMode('unreachable'),
  'billing-refuse': ({ billing }) => billing.setMode('refuse'),
  'billing-cancel': ({ billing }) => billing.setMode('cancel'),
  'billing-pending': ({ billing }) => billing.setMode('pending'),
  'billing-expired': ({ billing }) => billing.expire(),
} satisfies Record<string, ApplyFault>;

export type FaultName = keyof typeof FAULTS;
