import { splitIntoWords } from './split-into-words.ts';

/** Splits each word of `text` alone, so that no two neighbours are taken for a phrase. */
export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.split(/\s+/).flatMap(splitIntoWords));
}

/** Descriptors that select another row for every alias of a food: "cooked penne" is cooked pasta. */
export const STATE_WORDS = createWordSet(
  'cooked canned dried ground lowfat nonfat light lean unsweetened sweetened',
);

export const COLOR_WORDS = createWordSet('red green yellow white black brown purple golden pink');

/**
 * Words that add no ingredient. They are ignored, unless a name in the table has them ("green
 * bean"); there they match in any order. A word that can hide an ingredient must not be listed.
 */
export const DESCRIPTORS = createWordSet(`
  ${[...STATE_WORDS, ...COLOR_WORDS].join(' ')}

  chopped diced minced sliced grated shredded crushed cubed halved quartered julienned torn shaved
  crumbled flaked slivered mashed pureed puree beaten whisked sifted melted softened peeled unpeeled
  seeded deseeded pitted stoned cored stemmed destemmed hulled shelled husked shucked trimmed cleaned
  washed rinsed drained undrained scrubbed deveined debearded gutted scaled boned deboned skinned
  filleted butterflied pounded cracked broken smashed bruised snipped picked squeezed pressed zested
  juiced separated divided packed cut split soaked rehydrated thawed defrosted chilled cooled warmed
  blanched toasted roasted grilled broiled baked poached charred seared wilted smoked unsmoked cured
  uncooked raw boiling sprouted rolled milled granulated powdered desiccated prepared reserved removed
  strained filtered salted unsalted fire sun freeze stone steel oven pan air pre par parboiled
  parcooked unbaked uncured unroasted unshelled unblanched spiralized spiralised riced segmented
  scored tenderized spatchcocked frenched jointed podded sieved blended brewed rubbed unwrapped
  crystallized brined blistered steeped simmered fermented ripened spooned leveled
  levelled dissolved concentrated condensed expeller hand

  finely roughly coarsely thinly thickly freshly lightly firmly loosely well very slightly fully
  small medium large big jumbo extra mini baby little giant size sized bite thin thick fine coarse
  long short heaped heaping level generous scant whole half inch cm mm
  fresh frozen jarred bottled ripe overripe unripe young mature aged stale day old new cold warm hot
  lukewarm room temperature soft hard firm semi tender crunchy chunky smooth runny flaky crusty
  plain natural organic pure regular standard classic traditional homemade good best quality
  mild sharp strong sweet dark pale virgin refined unrefined unbleached bleached enriched
  unflavored unwaxed unseasoned pasteurized boneless skinless seedless wild farmed caught instant quick
  mixed assorted any optional neutral flat curly waxy floury starchy heirloom liquid edible
  cool tepid real original favorite favourite premium high grade fancy super superfine wide juicy
  clear colored coloured rainbow multicolored blond blonde unfiltered unsulphured unsulfured pouring
  flavored flavor flavour flavorless tasting fruity loose leafy refrigerated ready made additional
  other some each total just only approximately double single active winter summer garden field
  temp rendered fleshed boxed packaged pastured pasture raised wheel variety
  tiny petite hearty culinary infused weight flavourless table australian argentine
  solid bulk shaped freshwater grown local seasonal undyed uncut your choice preferred
  bio plump slender untoasted unsifted tightly imported sturdy

  italian french spanish german japanese korean chinese brazilian mexican greek thai english
  american asian indian turkish portuguese european atlantic pacific style british irish scottish
  dutch belgian swiss danish norwegian polish hungarian austrian bavarian sicilian calabrian tuscan
  basque mediterranean moroccan lebanese persian vietnamese cantonese shanghai taiwanese hawaiian
  alaskan california peruvian madagascar

  slice piece chunk cube strip wedge sprig leaf stalk stem floret spear head bunch bulb root pod
  kernel flake shaving segment sheet stick block fillet tip thread strand pinch dash handful
  section ribbon matchstick baton dice rectangle quarter portion part cap top bud tendril
  flesh bit sliver crown needle nub brick granule
  of the a but for to into as at about plus more taste needed serving serve garnish dusting greasing
  drizzling brushing sprinkling frying deep cooking
`);

/** Words that join the foods in a name. */
export const CONNECTORS = createWordSet(', and or with in on');

/** After an animal's name these name a part of it, not a second food: "tuna steak" has no beef. */
export const CUT_WORDS = createWordSet(`
  steak meat breast thigh leg wing drumstick chop cutlet escalope loin tenderloin sirloin shoulder
  shank rib rack roast joint neck cheek belly tail claw bone liver heart kidney tongue mince skin
  medallion tentacle ring tube rump round top eye center saddle foot feet carcass
`);
