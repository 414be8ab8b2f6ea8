import { Dimensions } from 'react-native';
import type { Services } from '../../src/app/Services';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { FAULTS, type FaultName } from '../faultFlags';
import { restoreFakePurchase } from '../restoreFakePurchase';
import { loadSamplePhotos } from '../samplePhotos/loadSamplePhotos';
import { SCENARIOS } from '../scenarios/namedScenarios';
import { seedScenario } from '../scenarios/seedScenario';
import { createFakeViews } from '../views/createFakeViews';
import { enableBrowserPhotos } from './browserPhotos';
import { BrowserSystem } from './BrowserSystem';
import { consumeScenarioName } from './consumeScenarioName';
import { IndexedDbMap } from './IndexedDbMap';

declare global {
  /** Lets the browser console and Playwright drive the fakes. */
  var fakeServices: FakeServices;
}

/** Reads the URL parameters `scenario`, `fault` (repeatable), `camera=unavailable` and `fontScale`. */
export async function createPreviewServices(): Promise<Services> {
  const url = new URL(location.href);
  const getPhotoUri = await loadSamplePhotos();
  const disk = {
    values: await new IndexedDbMap('values').load(),
    photoFiles: await new IndexedDbMap('photos').load(),
  };
  const services = { ...createFakeServices(disk), system: new BrowserSystem() };
  enableBrowserPhotos(services);

  const scenarioName = consumeScenarioName();
  if (scenarioName !== null) {
    disk.values.clear();
    disk.photoFiles.clear();
    const scenario = SCENARIOS[scenarioName]();
    if (scenario) await seedScenario(services, scenario, getPhotoUri);
  }
  await restoreFakePurchase(services);
  for (const faultName of url.searchParams.getAll('fault')) FAULTS[faultName as FaultName](services);

  document.documentElement.dir = services.system.isRtl() ? 'rtl' : 'ltr';
  // A phone draws no focus ring inside a field and no scroll bar beside the content.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>input, textarea { outline: 0 } * { scrollbar-width: none }</style>',
  );
  Dimensions.get('window').fontScale = Number(url.searchParams.get('fontScale') ?? 1);
  globalThis.fakeServices = services;
  const isCameraAvailable = url.searchParams.get('camera') !== 'unavailable';
  return { ...services, ...createFakeViews(isCameraAvailable ? getPhotoUri('cola') : null) };
}
