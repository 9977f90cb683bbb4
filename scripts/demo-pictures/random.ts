// A Park-Miller generator, so that an unchanged scene renders to an unchanged file.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const SEED = 20_250_321;

let state = SEED;

export function resetRandom(): void {
  state = SEED;
}

export function getRandom(min: number, max: number): number {
  state = (state * MULTIPLIER) % MODULUS;
  return min + (state / MODULUS) * (max - min);
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function getRandomItem<Item>(items: readonly Item[]): Item {
  return getCyclicItem(items, Math.floor(getRandom(0, items.length)));
}
