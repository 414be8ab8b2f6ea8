import type { DeviceLocale, SystemService } from '../src/shared/system/SystemService';

let createdIdCount = 0;

export class FakeSystem implements SystemService {
  readonly appVersion = '1.0.0';
  locale: DeviceLocale = {
    languageTags: ['en-US'],
    firstWeekday: 0,
    uses24HourClock: false,
    usesOunces: true,
  };
  isLaidOutRtl = false;
  isRtlRequested = false;
  reloadCount = 0;
  openSettingsCount = 0;

  /** Shaped like a UUID, so that stored sizes are realistic, and unique among all fake devices. */
  createId(): string {
    return `00000000-0000-4000-8000-${String(++createdIdCount).padStart(12, '0')}`;
  }

  getLocale(): DeviceLocale {
    return this.locale;
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }

  isRtl(): boolean {
    return this.isLaidOutRtl;
  }

  setRtl(isRtl: boolean): void {
    this.isRtlRequested = isRtl;
  }

  reloadApp(): Promise<void> {
    this.reloadCount += 1;
    this.isLaidOutRtl = this.isRtlRequested;
    return Promise.resolve();
  }
}
