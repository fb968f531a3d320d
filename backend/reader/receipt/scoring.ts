/** Adds up the weights of the conditions that hold. */
export function sumWeights(signals: readonly [condition: boolean, weight: number][]): number {
  return signals.reduce((sum, [condition, weight]) => (condition ? sum + weight : sum), 0);
}
