export function createTimestamp(): string {
  return new Date().toISOString();
}

/** The `updatedAt` of an edit. It exceeds the previous one even if the clock was set back, as merging needs. */
export function createLaterTimestamp(previousTimestamp: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)).toISOString();
}
