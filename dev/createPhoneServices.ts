import { DevSettings } from 'react-native';
import { createDeviceServices } from '../src/app/createDeviceServices';
import type { Services } from '../src/app/Services';
import { createFakeServices } from './createFakeServices';
import { FAULTS } from './faultFlags';
import { restoreFakePurchase } from './restoreFakePurchase';
import { loadSamplePhotos } from './samplePhotos/loadSamplePhotos';
import { SCENARIOS } from './scenarios/namedScenarios';
import { seedScenario, type Scenario } from './scenarios/seedScenario';

/** The other faults belong to services that are real on a phone, where the system settings produce them. */
const PHONE_FAULT_PREFIX = /^(billing|cutout)-/;

/** The device's own services, with fake billing and background removal, and entries in the developer menu. */
export async function createPhoneServices(): Promise<Services> {
  const fakes = createFakeServices();
  const services = {
    ...createDeviceServices(),
    billing: fakes.billing,
    backgroundRemover: fakes.backgroundRemover,
  };

  async function replaceData(scenario: Scenario | null) {
    for (const key of await services.storage.getAllKeys()) await services.storage.removeItem(key);
    await services.photoStorage.deleteAllPhotos();
    if (scenario) await seedScenario(services, scenario, await loadSamplePhotos());
    await services.system.reloadApp();
  }

  for (const [name, createScenario] of Object.entries(SCENARIOS)) {
    DevSettings.addMenuItem(`Scenario: ${name}`, () => void replaceData(createScenario()));
  }
  for (const [name, applyFault] of Object.entries(FAULTS)) {
    if (PHONE_FAULT_PREFIX.test(name)) {
      DevSettings.addMenuItem(`Fault: ${name}`, () => void applyFault(fakes));
    }
  }
  await restoreFakePurchase(services);
  return services;
}
