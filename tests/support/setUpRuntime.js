// Node has these features and Hermes does not. Removing them makes a test fail where the phone would.
for (const featureName of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
]) {
  delete Intl[featureName];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete Object.groupBy;

let consoleMessages = [];

beforeEach(() => {
  // Every test starts on a Wednesday afternoon.
  jest.useFakeTimers({ now: new Date('2027-01-13T15:20:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  setTimeZone('UTC');
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
