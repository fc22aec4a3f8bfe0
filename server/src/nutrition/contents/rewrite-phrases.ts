type Replacement = readonly [RegExp, string];

const SYNONYM_REPLACEMENTS: readonly Replacement[] = [
  [/\bchill?i,? (without|no) beans?\b|\bno beans? chill?i\b/g, 'chili con carne'],
  [/\b(fat free|low fat|chunky|frozen) chill?i$/g, 'chili con carne'],
  [/\b(grated|shredded|sliced|crumbled) (swiss|american|blue)(?=$|,)/g, '$2 cheese'],
  [/\bwheat free (tamari|soy sauce)\b/g, 'tamari'],
  [/\b(and|finely|roughly) chop\b/g, '$1 chopped'],
  [/\bmeal ?\/ ?flour\b/g, 'flour'],
  [/\b(sliced|cut|chopped|shaved|pounded|paper) thin\b/g, 'sliced'],
  [/\b(3 in 1|three in one) coffee\b/g, 'coffee with creamer'],
  [/\bflour or plain$/g, 'flour or regular'],
  [/\b7 ?up\b/g, 'seven up'],
  [/\b(stock|broth) or (stock|broth)\b/g, 'stock'],
  [/\bsausage links?\b/g, 'sausage'],
  [/\b(bread|baguette|loaf) with (the )?crusts?\b/g, '$1'],
  [/\bin (their )?shells?(?=$|[,)])/g, 'shell'],
  // The first word of these would be skipped as a descriptor.
  [/\bdry fruits?\b/g, 'dryfruit'],
  [/^whole ?wheat$/g, 'wheat'],
  [/\bshort (bread|crust)/g, 'short$1'],
  [/\byard long\b/g, 'yardlong'],
  [/\bsweet breads\b/g, 'sweetbreads'],
  // `splitIntoWords` drops these, but an alternative needs a first word of its own.
  [/\bor ((store|shop) bought|all purpose|full fat|(low|reduced) sodium)\b/g, 'or regular'],
];

/** Phrases that add no ingredient, although one of their words may do so elsewhere. */
const NEUTRAL_PATTERNS = [
  /\bwithout (the |any |added )?[a-z]+(?=$|[,)])/g,
  /\bwith (live |active |and )+cultures\b/g,
  /\bto (sprinkle|drizzle|grease|brush|coat|cover|dust|decorate|(deep |shallow )?fry)(?=$|[,)])/g,
  /\binto [^,]{0,20}\b(round|ring|square|triangle|circle|length|finger|diamond|coin)s\b/g,
  /\d (cup|pound|gram|quart|pint)s?\b/g,
  /\b(sandwich|taco|fajita|burrito|slider|snack|fun|king|party|egg|lemon) sized?\b/g,
  /\b(star|heart|cone|ring|butterfly|animal|bear|ear|bell|egg|rice) shaped\b/g,
  /\b(sushi|sashimi|food) (grade|quality|safe)\b/g,
  /\b(olive oil|salt) (packed|cured)\b/g,
  /\b(low|lower|less|reduced|no) (acid|cholesterol|fodmap|glycemic|msg|pulp|sugar(?! added))\b/g,
  /\b(less|medium|high|percent) fat\b|\bcalorie wise\b/g,
  /\bno (stir|knead|cook|soak|stick)\b|\b(steam|boil) in (the )?bag\b|\bmake ahead\b/g,
  /\b(until|till) tender\b/g,
  /\bbread machine(?=.* yeast\b)|\bjell ?o(?=.* pudding\b)/g,
];

const REPLACEMENTS = [
  ...SYNONYM_REPLACEMENTS,
  ...NEUTRAL_PATTERNS.map((pattern): Replacement => [pattern, ' regular']),
];

/** Rewrites the phrases of `name` whose meaning for a diet is not that of their words. */
export function rewritePhrases(name: string): string {
  const plainText = name.toLowerCase().replace(/[\s\p{Pd}]+/gu, ' ');
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    plainText.trim(),
  );
}
