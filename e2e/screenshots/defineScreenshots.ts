import { test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FaultName } from '../../dev/faultFlags';
import type { ScenarioName } from '../../dev/scenarios/namedScenarios';
import { createLocalization } from '../../src/shared/i18n/createLocalization';
import { isRtlLanguage, resolveLanguage } from '../../src/shared/i18n/languages';
import type en from '../../src/shared/i18n/locales/en';
import { findLayoutProblems } from './findLayoutProblems';
import { scaleText } from './scaleText';

const environment = process.env as Record<string, string | undefined>;
const locale = environment.SCREENSHOT_LOCALE ?? 'en-US';
const width = Number(environment.SCREENSHOT_WIDTH ?? 390);
const fontScale = Number(environment.SCREENSHOT_FONT_SCALE ?? 1);
const themes = (environment.SCREENSHOT_THEMES ?? 'light,dark').split(',') as ('light' | 'dark')[];

const isSmallPhone = width < 360;
const viewport = { width, height: isSmallPhone ? 568 : Math.round((width * 844) / 390) };
const insets = isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
const language = resolveLanguage([locale]);
const OUTPUT_DIRECTORY = `screenshots/${language}-${width}${fontScale === 1 ? '' : `-text${fontScale}`}`;
const ANIMATION_MS = 500;

type Namespace = keyof typeof en;

export interface ScreenshotContext {
  page: Page;
  /** Steps find controls by translated name, so that they work in every language. */
  t: TFunction<['common', ...Namespace[]]>;
  /** Presses the last visible control whose accessible name contains `name`. */
  press: (name: string | RegExp, role?: 'button' | 'tab' | 'radio' | 'switch') => Promise<void>;
  /** Writes `<name>-<theme>.png`, and prints the layout problems that it can measure. */
  capture: (name: string) => Promise<void>;
  /** Scrolls the screen's content down by most of its height. */
  scrollDown: () => Promise<void>;
}

interface StartOptions {
  scenario: ScenarioName;
  faults?: FaultName[];
  parameters?: Record<string, string>;
}

function createContext(page: Page): ScreenshotContext {
  const deviceLocale = {
    languageTags: [locale],
    firstWeekday: 0 as const,
    uses24HourClock: false,
    usesOunces: false,
  };
  return {
    page,
    t: createLocalization(language, deviceLocale).i18n.t,
    press: (name, role = 'button') => page.getByRole(role, { name }).last().click(),
    async capture(name) {
      for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
      }
      for (const problem of await page.evaluate(findLayoutProblems)) console.warn(`${name}: ${problem}`);
    },
    async scrollDown() {
      await page.mouse.move(width / 2, viewport.height / 2);
      await page.mouse.wheel(0, viewport.height * 0.7);
    },
  };
}

/** Opens the preview on a Wednesday afternoon and runs `captureStates`. */
export function defineScreenshots(
  title: string,
  { scenario, faults = [], parameters }: StartOptions,
  captureStates: (context: ScreenshotContext) => Promise<void>,
): void {
  test.describe(() => {
    test.use({ locale, viewport });
    test(title, async ({ page, context }) => {
      const query = new URLSearchParams({ scenario, fontScale: String(fontScale), ...parameters });
      for (const fault of faults) query.append('fault', fault);
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.clock.install({ time: new Date('2027-01-13T15:20:00Z') });
      // Closing Metro's sockets keeps a file change from reloading the page midway.
      await page.routeWebSocket(/.*/, () => undefined);
      if (isRtlLanguage(language)) await page.addInitScript(() => localStorage.setItem('direction', 'rtl'));
      await page.goto(`/?${query.toString()}`);
      await scaleText(page, fontScale);
      await page.locator('#root [role]').first().waitFor({ timeout: 60_000 });
      await captureStates(createContext(page));
    });
  });
}
