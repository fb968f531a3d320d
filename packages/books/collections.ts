export function addToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Map.groupBy, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, getKey(item), item);
  return groups;
}

/** Caches a function of one immutable object for as long as that object is reachable. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return input => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input) as Output;
  };
}

/** Caches every result for as long as the returned function is reachable. */
export function memoizeByKey<Key, Output>(compute: (key: Key) => Output): (key: Key) => Output {
  const cache = new Map<Key, Output>();
  return key => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Output;
  };
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
