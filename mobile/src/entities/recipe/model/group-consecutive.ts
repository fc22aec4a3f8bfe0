interface Group<Item> {
  name: string | null;
  items: Item[];
}

/** Splits `items` into runs that share a group name, keeping their order. */
export function groupConsecutive<Item>(
  items: Item[],
  getGroupName: (item: Item) => string | null,
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    const name = getGroupName(item) || null;
    const lastGroup = groups.at(-1);
    if (lastGroup?.name === name) lastGroup.items.push(item);
    else groups.push({ name, items: [item] });
  }
  return groups;
}
