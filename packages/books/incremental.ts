import {splitIntoChunks} from './collections';

/** A computation that yields wherever a caller on the UI thread may pause it. */
export type Incremental<Result> = Generator<void, Result>;

const CHUNK_SIZE = 250;

export function runToCompletion<Result>(computation: Incremental<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

export function* forEachIncrementally<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Incremental<void> {
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    chunk.forEach(visit);
    yield;
  }
}

/** Maps the items, leaving out those for which `transform` returns null. */
export function* collectIncrementally<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result | null,
): Incremental<Result[]> {
  const results: Result[] = [];
  yield* forEachIncrementally(items, item => {
    const result = transform(item);
    if (result !== null) results.push(result);
  });
  return results;
}

/** Like memoizeByIdentity. `prepare` fills the cache incrementally, and `get` at once. */
export function memoizeIncremental<Input extends object, Output>(
  compute: (input: Input) => Incremental<Output>,
) {
  const cache = new WeakMap<Input, Output>();
  function* prepare(input: Input): Incremental<Output> {
    const output = cache.get(input) ?? (yield* compute(input));
    cache.set(input, output);
    return output;
  }
  return {prepare, get: (input: Input) => cache.get(input) ?? runToCompletion(prepare(input))};
}
