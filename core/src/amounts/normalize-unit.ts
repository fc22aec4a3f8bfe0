import { type Unit, UNITS } from './units.ts';

/** Spellings in the app's nine languages. A plural that only adds "s" needs no entry. */
// prettier-ignore
const SPELLINGS_BY_UNIT: Record<Unit, string[]> = {
  g: ['gr', 'gram', 'gramme', 'gramo', 'gramm', 'grammo', 'grammi', 'grama', 'グラム', '그램', '克'],
  kg: ['kilo', 'kilogram', 'kilogramme', 'kilogramo', 'kilogramm', 'quilo', 'キロ', '킬로그램', '千克', '公斤'],
  oz: ['ounce', 'onza'],
  lb: ['pound', 'libra'],
  ml: ['cc', 'milliliter', 'millilitre', 'mililitro', 'millilitri', 'ミリリットル', '밀리리터', '毫升'],
  l: ['liter', 'litre', 'litro', 'litri', 'リットル', '리터', '升'],
  floz: ['fluid ounce'],
  cup: ['taza', 'tasse', 'tassen', 'tazza', 'tazze', 'xícara', 'xícara de chá', 'カップ', '컵', '杯'],
  tbsp: [
    'tbs', 'tablespoon', 'cucharada', 'cda', 'cuillère à soupe', 'c. à soupe', 'c. à s.', 'el',
    'esslöffel', 'cucchiaio', 'cucchiai', 'colher de sopa', 'colheres de sopa', 'colher (sopa)',
    'colheres (sopa)', '大さじ', '큰술', '汤匙', '大勺',
  ],
  tsp: [
    'teaspoon', 'cucharadita', 'cdta', 'cuillère à café', 'c. à café', 'c. à c.', 'tl', 'teelöffel',
    'cucchiaino', 'cucchiaini', 'colher de chá', 'colheres de chá', 'colher (chá)',
    'colheres (chá)', '小さじ', '작은술', '茶匙', '小勺',
  ],
  pinch: ['pinches', 'pizca', 'pincée', 'prise', 'prisen', 'pizzico', 'pizzichi', 'pitada', 'つまみ', '꼬집', '撮'],
  clove: ['diente', 'gousse', 'zehe', 'zehen', 'spicchio', 'spicchi', 'dente', 'かけ', '쪽', '瓣'],
  slice: ['rebanada', 'loncha', 'tranche', 'scheibe', 'scheiben', 'fetta', 'fette', 'fatia'],
  can: ['tin', 'lata', 'boîte', 'dose', 'dosen', 'lattina', 'lattine', '缶', '캔', '罐'],
  bunch: ['bunches', 'manojo', 'botte', 'bund', 'mazzo', 'mazzetto', 'maço', '束', '단'],
  sprig: ['ramita', 'brin', 'zweig', 'zweige', 'rametto', 'rametti', 'ramo', '枝'],
  stalk: ['tallo', 'branche', 'stange', 'stangen', 'gambo', 'gambi', 'talo', '줄기'],
  handful: ['puñado', 'poignée', 'handvoll', 'manciata', 'manciate', 'punhado', 'つかみ', '줌'],
  sheet: ['lámina', 'foglio', 'fogli', '张'],
  package: ['pack', 'packet', 'pkg', 'paquete', 'paquet', 'packung', 'päckchen', 'confezione', 'pacote', 'パック', '팩', '包'],
};

/** A count is stored without a unit. */
// prettier-ignore
const COUNT_SPELLINGS = ['', 'piece', 'pc', 'whole', 'each', 'unit', 'unidad', 'unidade', 'pièce', 'stück', 'pezzo', 'pezzi'];

/** A second measure, as in "cup (240 ml)", which would go stale when the recipe is scaled. */
const BRACKETED_MEASURE = /\s*[(（][^)）]*\d[^)）]*[)）]$/;
/** In "can (400 g)" the brackets give the size of one container, which stays true. */
const CONTAINER_UNITS = new Set<Unit | undefined>(['can', 'package']);

function foldSpelling(spelling: string): string {
  return spelling
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\p{L}{2})s(?!\p{L})/gu, '')
    .replace(/[\s.]/g, '');
}

const UNIT_BY_SPELLING = new Map(
  UNITS.flatMap((unit) =>
    [unit, ...SPELLINGS_BY_UNIT[unit]].map((spelling) => [foldSpelling(spelling), unit] as const),
  ),
);

/** Returns the `Unit` key of a known unit, null for a plain count, and any other unit as written. */
export function normalizeUnit(unit: string | null): string | null {
  if (unit === null || COUNT_SPELLINGS.includes(foldSpelling(unit))) return null;
  const knownUnit = UNIT_BY_SPELLING.get(foldSpelling(unit.replace(BRACKETED_MEASURE, '')));
  const hasContainerSize = CONTAINER_UNITS.has(knownUnit) && BRACKETED_MEASURE.test(unit);
  return knownUnit && !hasContainerSize ? knownUnit : unit;
}
