const BYTES_PER_TENTH_MEGABYTE = 100_000;
const MEGABYTES_PER_GIGABYTE = 1000;

/** In decimal units, as the system settings show them. Rounds up to 0.1 MB, so that a small file is not 0. */
export function toStorageSize(byteCount: number): { unit: 'megabytes' | 'gigabytes'; value: number } {
  const megabytes = Math.ceil(byteCount / BYTES_PER_TENTH_MEGABYTE) / 10;
  return megabytes < MEGABYTES_PER_GIGABYTE
    ? { unit: 'megabytes', value: megabytes }
    : { unit: 'gigabytes', value: megabytes / MEGABYTES_PER_GIGABYTE };
}
