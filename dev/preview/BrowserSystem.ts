import { DAYS_PER_WEEK, type Weekday } from '../../src/shared/date/localDate';
import { deviceSystem } from '../../src/shared/system/infrastructure/deviceSystem';
import { FakeSystem } from '../FakeSystem';

const DIRECTION_KEY = 'direction';
const RELOAD_DELAY_MS = 200;

/** The browser's locale, and a layout direction that changes on reload as React Native's does. */
export class BrowserSystem extends FakeSystem {
  override locale = {
    ...deviceSystem.getLocale(),
    firstWeekday: (new Intl.Locale(navigator.language).getWeekInfo().firstDay % DAYS_PER_WEEK) as Weekday,
    uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    usesOunces: navigator.language.endsWith('-US'),
  };
  override isLaidOutRtl = localStorage.getItem(DIRECTION_KEY) === 'rtl';

  override createId(): string {
    return deviceSystem.createId();
  }

  override setRtl(isRtl: boolean): void {
    localStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr');
  }

  override reloadApp(): Promise<void> {
    // The delay lets IndexedDB commit the last write.
    return new Promise(() => setTimeout(() => location.reload(), RELOAD_DELAY_MS));
  }
}
