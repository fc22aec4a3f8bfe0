import type { FoodTag } from '../food-tags.ts';

/** Foods that have the same diet tags and no nutrition figures. */
export interface NameGroup {
  /** What the usual product or recipe contains. */
  tags?: readonly FoodTag[];
  /** What a substantial share of brands or recipes contain, so that the name alone cannot tell. */
  possibleTags?: readonly FoodTag[];
  /** The name of a more general row of the food table: rohu is a kind of fish. */
  kindOf?: string;
  /** The last word of every name, for varieties whose first words alone mean something else. */
  ending?: string;
  /** Comma-separated names. The words of a name match only when adjacent and in order. */
  names: string;
}

export function listNames({ names, ending = '' }: NameGroup): string[] {
  return names.split(',').map((name) => `${name} ${ending}`.trim());
}
