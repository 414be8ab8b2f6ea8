export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Two decimals are about 1 km. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}
