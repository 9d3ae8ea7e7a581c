export type ItemGroup<Item> = [first: Item, ...others: Item[]]

/** Groups `items` by key, in the order in which each key first occurs. */
export function groupItems<Item>(items: Item[], getKey: (item: Item) => string): ItemGroup<Item>[] {
  const groups = new Map<string, ItemGroup<Item>>()
  for (const item of items) {
    const group = groups.get(getKey(item))
    if (group) group.push(item)
    else groups.set(getKey(item), [item])
  }
  return [...groups.values()]
}
