/** Returns `items` ordered by their cost vectors, lowest first; a later cost only breaks ties in the earlier ones. */
export function sortByCosts<Item>(items: readonly Item[], getCosts: (item: Item) => number[]): Item[] {
  return items
    .map((item) => ({ item, costs: getCosts(item) }))
    .sort((first, second) => {
      const index = first.costs.findIndex((cost, costIndex) => cost !== second.costs[costIndex]);
      return (first.costs[index] ?? 0) - (second.costs[index] ?? 0);
    })
    .map(({ item }) => item);
}
