/** A repeatable sequence, uniform in 0..1 (Park–Miller). `seed` must be a positive integer. */
export function createRandom(seed: number): () => number {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
