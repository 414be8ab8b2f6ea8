import type { LocationProvider } from '../src/features/diary/application/services';
import type { Coordinates } from '../src/features/diary/domain/coordinates';
import { FakePermission } from './FakePermission';

export class FakeLocationProvider extends FakePermission implements LocationProvider {
  /** Set it to a pending promise for a slow fix. */
  coordinates: Promise<Coordinates | null> = Promise.resolve({ latitude: 52.52, longitude: 13.41 });

  async getApproximateCoordinates(): Promise<Coordinates | null> {
    return (await this.hasPermission()) ? this.coordinates : null;
  }
}
