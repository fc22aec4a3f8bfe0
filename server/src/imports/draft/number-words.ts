/** Number words, and the parts of compound ones, in the app's nine languages. Articles count as 1. */
const WORDS_BY_VALUE: [number, string][] = [
  [1 / 8, 'eighth achtel'],
  [
    1 / 4,
    'quarter quarters fourth fourths cuarto cuartos quart quarts viertel quarto quarti quartos',
  ],
  [1 / 3, 'third thirds tercio tercios tiers drittel terzo terzi terço terços'],
  [
    1 / 2,
    'half medio media demi demie halb halbe halben halber halbes mezzo mezza meio meia 半 반',
  ],
  [1, 'a an one un una uno une ein eine einen einem einer um uma 一 한'],
  [1.5, 'anderthalb eineinhalb'],
  [2, 'two couple dos deux zwei due dois duas 二 两 두'],
  [3, 'three tres trois drei tre três 三 세'],
  [4, 'four cuatro quatre vier quattro quatro 四 네'],
  [5, 'five cinco cinq fünf cinque 五'],
  [6, 'six seis sechs sei 六'],
  [7, 'seven siete sept sieben sette sete 七'],
  [8, 'eight ocho huit acht otto oito 八'],
  [9, 'nine nueve neuf neun nove 九'],
  [10, 'ten diez dix zehn dieci dez 十'],
  [11, 'eleven onze elf undici'],
  [12, 'twelve dozen doce docena douze douzaine zwölf dutzend dodici dozzina doze dúzia'],
  [14, 'fourteen catorce quatorze vierzehn quattordici catorze'],
  [15, 'fifteen quince quinze fünfzehn quindici'],
  [16, 'sixteen dieciséis seize sechzehn sedici dezesseis'],
  [18, 'eighteen dieciocho achtzehn diciotto dezoito'],
  [20, 'twenty veinte vingt vingts zwanzig venti vinte'],
  [25, 'veinticinco'],
  [30, 'thirty treinta trente dreißig trenta trinta'],
  [40, 'forty cuarenta quarante vierzig quaranta quarenta'],
  [50, 'fifty cincuenta cinquante fünfzig cinquanta cinquenta'],
  [60, 'sixty sesenta soixante sechzig sessanta sessenta'],
  [70, 'seventy setenta siebzig settanta'],
  [80, 'eighty ochenta achtzig ottanta oitenta'],
  [90, 'ninety noventa neunzig novanta'],
  [100, 'hundred cien ciento cientos cent cents hundert cento centos cem 百'],
  [200, 'duzentos duzentas'],
  [300, 'trezentos trezentas'],
  [500, 'quinientos quinhentos quinhentas'],
  [1000, 'thousand mil mille tausend 千'],
];

export const VALUE_BY_NUMBER_WORD = new Map(
  WORDS_BY_VALUE.flatMap(([value, words]) => words.split(' ').map((word) => [word, value])),
);

/** Longest first, so that "fünfzig" is not read as "fünf". */
const COMPOUND_PARTS = [...VALUE_BY_NUMBER_WORD.keys(), 'und']
  .filter((word) => word.length > 2)
  .sort((left, right) => right.length - left.length);
const COMPOUND_PART = new RegExp(COMPOUND_PARTS.join('|'), 'g');

/** Splits "zweihundertfünfzig" or "duecento" into its parts, and leaves any other word whole. */
export function splitCompoundNumber(word: string): string[] {
  const parts = word.match(COMPOUND_PART);
  return parts?.join('') === word ? parts : [word];
}
