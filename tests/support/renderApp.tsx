import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { seedScenario, type Scenario } from '../../dev/scenarios/seedScenario';
import { createFakeViews } from '../../dev/views/createFakeViews';
import { App } from '../../src/app/App';
import type { NativeViews } from '../../src/app/Services';

interface RenderOptions {
  services?: FakeServices;
  /** Defaults to an onboarded, empty app. Null stores nothing: a fresh install, or the data already on `services`. */
  scenario?: Scenario | null;
  views?: Partial<NativeViews>;
}

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Advances the clock and lets the app react. */
export async function advanceClock(durationMs = 20): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the real app on a fake device. */
export async function renderApp({
  services = createFakeServices(),
  scenario = {},
  views,
}: RenderOptions = {}) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  if (scenario) await seedScenario(services, scenario);
  render(<App services={{ ...services, ...createFakeViews('sample:camera'), ...views }} />);
  await advanceClock();
  await advanceClock();
  return services;
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp({ services, scenario: null });
}

/** Returns to the foreground, at `time` if it is given. Timers do not run in between, as in the background. */
export async function resumeApp(time?: string): Promise<void> {
  if (time) jest.setSystemTime(new Date(time));
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceClock();
}

/** Presses the visible, enabled control that has this role and accessible name. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  await advanceClock();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock();
}
