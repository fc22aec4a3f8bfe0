import {
  type Contents,
  DAIRY_TAGS,
  type FoodTag,
  hasAnyTag,
  MEAT_AND_SEAFOOD_TAGS,
  MEAT_TAGS,
  NON_VEGAN_TAGS,
  NON_VEGETARIAN_TAGS,
  NUT_TAGS,
} from '../food-tags.ts';

interface Modifier {
  adds?: readonly FoodTag[];
  mayAdd?: readonly FoodTag[];
  removes?: readonly FoodTag[];
}

/** Words that change what any food contains, as `splitIntoWords` spells them. */
export const MODIFIERS: ReadonlyMap<string, Modifier> = new Map(
  Object.entries<Modifier>({
    vegan: { removes: NON_VEGAN_TAGS },
    vegetarian: { removes: NON_VEGETARIAN_TAGS },
    glutenfree: { removes: ['gluten'] },
    dairyfree: { removes: [...DAIRY_TAGS, 'animalRennet'] },
    nutfree: { removes: NUT_TAGS },
    peanutfree: { removes: ['peanut'] },
    eggfree: { removes: ['egg'] },
    soyfree: { removes: ['soy'] },
    alcoholfree: { removes: ['alcohol'] },
    wholegrain: { mayAdd: ['gluten'] },
    breaded: { adds: ['gluten', 'egg'], mayAdd: ['dairy'] },
    battered: { adds: ['gluten'], mayAdd: ['egg', 'dairy'] },
    fried: { mayAdd: ['gluten', 'egg'] },
    sauteed: { mayAdd: ['dairy'] },
    whipped: { mayAdd: ['dairy'] },
    caramelized: { mayAdd: ['dairy'] },
    candied: { mayAdd: ['dairy', 'egg', 'honey'] },
    glazed: { mayAdd: ['dairy', 'honey', 'gluten', 'soy'] },
    seasoned: { mayAdd: ['gluten', 'dairy', 'soy', 'onion', 'garlic'] },
    marinated: { mayAdd: ['gluten', 'soy', 'honey', 'fish', 'sesame', 'garlic'] },
    crispy: { mayAdd: ['gluten'] },
    malted: { adds: ['gluten'] },
    meaty: { mayAdd: MEAT_TAGS },
    buttery: { mayAdd: ['dairy'] },
    buttered: { adds: ['dairy'] },
    creamed: { adds: ['dairy'], mayAdd: ['gluten'] },
    creamy: { mayAdd: ['dairy'] },
    cheesy: { adds: DAIRY_TAGS },
    herbed: { mayAdd: ['garlic', 'onion'] },
    herby: { mayAdd: ['garlic', 'onion'] },
    garlicky: { adds: ['garlic'] },
    spicy: { adds: ['chili'] },
    pickled: { mayAdd: ['mustard', 'garlic'] },
  }),
);

/** What a substitute for the `removedTags` is often made of: vegan cheese may be cashews. */
function getSubstituteTags(removedTags: readonly FoodTag[]): FoodTag[] {
  const substituteTags: FoodTag[] = [];
  if (hasAnyTag(removedTags, DAIRY_TAGS)) substituteTags.push('treeNut', 'soy', 'coconut');
  if (hasAnyTag(removedTags, MEAT_AND_SEAFOOD_TAGS)) {
    substituteTags.push('gluten', 'soy', 'egg', 'mushroom');
  }
  if (hasAnyTag(removedTags, MEAT_TAGS)) substituteTags.push('dairy');
  return substituteTags;
}

/** Applies those of `words` that are modifiers. A removal wins over an addition. */
export function applyModifiers(contents: Contents, words: readonly string[]): Contents {
  const modifiers = words.flatMap((word) => MODIFIERS.get(word) ?? []);
  const absentTags = modifiers.flatMap((modifier) => modifier.removes ?? []);
  const tags = [...contents.tags, ...modifiers.flatMap((modifier) => modifier.adds ?? [])];
  const possibleTags = [
    ...contents.possibleTags,
    ...modifiers.flatMap((modifier) => modifier.mayAdd ?? []),
    ...getSubstituteTags(tags.filter((tag) => absentTags.includes(tag))),
  ];
  return {
    tags: tags.filter((tag) => !absentTags.includes(tag)),
    possibleTags: possibleTags.filter((tag) => !absentTags.includes(tag)),
  };
}
