/** A seeded Lehmer generator, so that sample data is the same on every run. */
export function createRandom(seed: number) {
  const modulus = 2_147_483_647;
  let state = seed;

  /** An integer from 0 to `limit` - 1. */
  function pickIndex(limit: number): number {
    state = (state * 48_271) % modulus;
    return state % limit;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[pickIndex(items.length)] as Item;
  }

  return { pickIndex, pickItem };
}

export type Random = ReturnType<typeof createRandom>;
