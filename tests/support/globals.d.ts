/** Sets the device's IANA time zone until the end of the test. Defined in environment.js. */
declare function setTimeZone(timeZone: string): void;
