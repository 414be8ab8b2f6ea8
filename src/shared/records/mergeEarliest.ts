type Timestamps = Record<string, string>;

/** The union of two maps of ISO timestamps. A key in both keeps the earlier one. */
export function mergeEarliest(first: Timestamps, second: Timestamps): Timestamps {
  const merged = { ...first };
  for (const [key, timestamp] of Object.entries(second)) {
    const existingTimestamp = merged[key];
    if (existingTimestamp === undefined || timestamp < existingTimestamp) merged[key] = timestamp;
  }
  return merged;
}
