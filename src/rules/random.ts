/** Returns a number in [0, 1). */
export type Random = () => number;

// Parameters of the Park-Miller generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a generator whose sequence depends only on `seed`. */
export function createSeededRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) {
    state = ((state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS || 1;
  }
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickRandomItem<Item>(items: readonly Item[], random: Random): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new Error('pickRandomItem: items is empty');
  }
  return item;
}
