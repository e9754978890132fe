/** Returns `items[index]`, and throws when `index` is out of bounds. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be in 0..${items.length - 1}, received ${index}`);
  }
  return item;
}

/** Returns `value` modulo `length` in 0..length-1, also for a negative `value`. */
export function wrapIndex(value: number, length: number): number {
  return ((value % length) + length) % length;
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItemAt(items, wrapIndex(index, items.length));
}

/** Splits `items` into consecutive rows of at most `rowLength` items. */
export function splitIntoRows<Item>(items: readonly Item[], rowLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / rowLength) }, (_, rowIndex) =>
    items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}

export function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}
