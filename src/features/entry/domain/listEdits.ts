export function updateAt<Item>(
  items: readonly Item[],
  index: number,
  fields: Partial<Item>,
): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? {...item, ...fields} : item));
}

export function removeAt<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}
