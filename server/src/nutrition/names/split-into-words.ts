import { memoizeByName } from './memoize-by-name.ts';

/** Phrases that act as one word, or as none. They apply in order, to lower-case text. */
const PHRASE_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b(purpose|plain|raising|rising|wheat|bread|cake|almond|00) flower\b/g, '$1 flour'],
  // Canned chili is the dish, but canned chilies are peppers.
  [/\b(canned|tinned|leftover|homemade|prepared) chill?i(?= ?($|[,(]))/g, 'chili con carne'],
  [/\b(no (salt|sodium) added|no added salt|(low|lower|reduced|less|no) (sodium|salt))\b/g, ''],
  [
    /\b((salt|sodium|cage|lactose|calorie|alumini?um|nitrate) free|free range|(grass|corn) fed|(oil|water) packed)\b/g,
    '',
  ],
  [/\b(packed )?in (its own |their |100% |fruit |spring )?(juices?|water|brine)\b/g, ''],
  [
    /\b(bone in|in the shell|(skin|shell|tail|head) on|on the (vine|bone|cob)|(store|shop) bought|ready to eat)\b/g,
    '',
  ],
  [
    /\b((fine|coarse) grain(ed)?|easy cook|(all|multi) purpose|no boil|sodium reduced|center cut|low moisture|ready to (use|cook|bake|spread))\b/g,
    '',
  ],
  [
    /\b((sprinkle|dab) of|(walnut|pea) sized|wafer thin|grade b|(high|low) protein(?= flour)|trans fat free|deep dish(?= pie)|fat (skimmed|trimmed))\b/g,
    '',
  ],
  [/\bno\. ?\d+/g, ''],
  [/\b(sugar free|no sugar added|no added sugar)\b/g, 'unsweetened'],
  [/\b(low fat|(reduced|lower|half) (fat|calorie)|part skim|semi skimmed)\b/g, 'lowfat'],
  [/\b[12]%( fat)?/g, 'lowfat'],
  [/\b(non? fat|fat free)\b|\b0%( fat)?/g, 'nonfat'],
  [/\b[3-5]% fat\b|\b9[5-9]% lean\b/g, 'extra lean'],
  [/\b([6-9]|1[0-2])% fat\b|\b9[0-4]\/(10|[6-9])\b/g, 'lean'],
  [/\b[78]\d% lean\b/g, ''],
  [/\bfull fat\b|\b\d{1,3}%( fat| cocoa( solids)?| cacao)?/g, ''],
  [/\bm and ms?\b/g, 'mandm'],
  [/\bhalf (and|n) half\b/g, 'halfandhalf'],
  [/\bwhole ?(wheat|grain|meal)\b/g, 'wholegrain'],
  [/^ ?peppers ?$/, 'bell pepper'],
  [/\b(chil+[ie])( de arbol)? peppers?\b(?! flakes)/g, '$1$2'],
  [/\bchar (grilled|broiled)\b/g, '$1'],
  [/\bplant based\b/g, 'vegan'],
  [/\bnon ?dairy\b/g, 'dairyfree'],
  [/\bnon ?alcoholic\b/g, 'alcoholfree'],
  [/\b([a-z]+) free\b/g, '$1free'],
];

// prettier-ignore
const SYNONYMS = new Map(Object.entries({
  chilli: 'chili', chile: 'chili', chilly: 'chili', chily: 'chili', yoghurt: 'yogurt',
  tinned: 'canned', dry: 'dried', dehydrated: 'dried', boiled: 'cooked', steamed: 'cooked',
  leftover: 'cooked', precooked: 'cooked', prepared: 'cooked', miniature: 'mini', sundried: 'dried',
  skim: 'nonfat', skimmed: 'nonfat', lite: 'light',
  broth: 'stock', soya: 'soy', filet: 'fillet', bbq: 'barbecue', flavoured: 'flavored', caramelised: 'caramelized',
  microwave: 'cooked', barbeque: 'barbecue', flatleaf: 'flat', dessicated: 'desiccated',
  pasteurised: 'pasteurized', crystalized: 'crystallized', cornflour: 'cornstarch',
  flakey: 'flaky', unflavoured: 'unflavored', crystallised: 'crystallized', readymade: 'ready',
  meatless: 'vegetarian', meatfree: 'vegetarian', eggless: 'eggfree', gf: 'glutenfree',
  cooky: 'cookie', n: 'and', glaceed: 'glace',
}));

// prettier-ignore
const IRREGULAR_PLURALS = new Map(Object.entries({
  leaves: 'leaf', halves: 'half', loaves: 'loaf', cookies: 'cookie', brownies: 'brownie',
  veggies: 'veggie', pies: 'pie', quiches: 'quiche', brioches: 'brioche', smoothies: 'smoothie',
  hoagies: 'hoagie', blondies: 'blondie', pierogies: 'pierogi', sloes: 'sloe', aloes: 'aloe',
  roes: 'roe', ties: 'tie', geese: 'goose',
  // The singular of these means something else.
  greens: 'greens', bitters: 'bitters', crisps: 'crisps', mints: 'mints', sweets: 'sweets',
  jacks: 'jacks',
}));

function convertToSingular(word: string): string {
  return (
    IRREGULAR_PLURALS.get(word) ??
    word
      .replace(/ies$/, 'y')
      .replace(/(ch|sh|ss|x|o|us)es$/, '$1')
      .replace(/(?<=..)(?<![su])s$/, '')
  );
}

/**
 * Splits a food name into words that ignore case, accents, plurals and spelling variants.
 * Punctuation that separates phrases becomes the word ",", and digits are dropped.
 */
export const splitIntoWords = memoizeByName((name: string): string[] => {
  const plainText = name
    .replaceAll('™', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’`]/gu, '')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replace(/[&+]/g, ' and ')
    .replace(/[\s\p{Pd}_]+/gu, ' ');
  const text = PHRASE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
  const words = text.replace(/[;:/()[\]]/g, ',').match(/\p{L}+|,/gu) ?? [];
  return words.map(convertToSingular).map((word) => SYNONYMS.get(word) ?? word);
});
