import type { LocalDate, LocalTime } from '../date/localDate';

const DATE_STYLES = {
  /** Wednesday, January 13 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 13 */
  monthDay: { month: 'long', day: 'numeric' },
  /** Jan 13 */
  shortMonthDay: { month: 'short', day: 'numeric' },
  /** Jan 13, 2027 */
  shortMonthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Wed */
  shortWeekday: { weekday: 'short' },
  /** W */
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** These stand alone as titles, but many languages write weekdays and months in lower case. */
const TITLE_STYLES: readonly DateStyle[] = ['weekdayMonthDay', 'monthYear', 'shortWeekday'];

/** Stored dates and times have no zone. They are formatted as UTC, so the device's zone cannot shift them. */
export function createFormatters(formatLocale: string, uses24HourClock: boolean) {
  const dateLocale = `${formatLocale}-u-ca-gregory`;
  const numberFormat = new Intl.NumberFormat(formatLocale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(formatLocale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(dateLocale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  // Constructing a DateTimeFormat is a native call on Hermes, and a calendar page formats dozens of dates.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    formatPercent: (percent: number) => percentFormat.format(percent / 100),
    formatTime: (localTime: LocalTime) => timeFormat.format(new Date(`2000-01-01T${localTime}:00Z`)),
    formatDate: (localDate: LocalDate, style: DateStyle) => {
      dateFormats[style] ??= new Intl.DateTimeFormat(dateLocale, { ...DATE_STYLES[style], timeZone: 'UTC' });
      const text = dateFormats[style].format(new Date(`${localDate}T12:00:00Z`));
      return TITLE_STYLES.includes(style) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
    },
  };
}
