export interface Random {
  /** Uniform in [0, 1). */
  nextFloat: () => number
  /** Uniform over the integers in [0, `bound`). */
  nextInteger: (bound: number) => number
  pickItem: <TItem>(items: ReadonlyArray<TItem>) => TItem
}

const LEHMER_MODULUS = 2 ** 31 - 1
const LEHMER_MULTIPLIER = 48_271

/** A Lehmer generator, since `Math.random` takes no seed. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed
  function nextFloat() {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS
    return state / LEHMER_MODULUS
  }
  const nextInteger = (bound: number) => Math.floor(nextFloat() * bound)
  return {
    nextFloat,
    nextInteger,
    pickItem(items) {
      const item = items[nextInteger(items.length)]
      if (item === undefined) throw new RangeError('items must not be empty')
      return item
    },
  }
}
