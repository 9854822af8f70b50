export interface Random {
  /** Returns a number from 0 to 1, excluding 1. */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return { getFraction, pickItem: (items) => items[Math.floor(getFraction() * items.length)]! };
}
