import type { ScenarioName } from '../scenarios/namedScenarios';

/** Reads the `scenario` parameter and removes it from the address, so that a reload keeps what the user has added. */
export function consumeScenarioName(): ScenarioName | null {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('scenario') as ScenarioName | null;
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return scenarioName;
}
