import type { Weekday } from '../date/localDate';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  usesOunces: boolean;
}

/** What the operating system and the app's host provide. */
export interface SystemService {
  appVersion: string;
  createId(): string;
  getLocale(): DeviceLocale;
  openSettings(): Promise<void>;
  /** The direction in which the running app is laid out. */
  isRtl(): boolean;
  /** Takes effect at the next reload. */
  setRtl(isRtl: boolean): void;
  reloadApp(): Promise<void>;
}
