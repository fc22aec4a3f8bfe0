/** A comma between two digits is a decimal comma ("1,5 kg"), not a separator. */
const SEPARATOR = /[\n\r\t;；、•·●▪◦]|(?<!\d)[,，]|[,，](?!\d)/;
const BRACKETED_TEXT = /[(（][^()（）\n]*[)）]/g;
/** A line such as "Shopping list:". */
const HEADING = /[:：]$/;
const LIST_MARKER = /^(?:[-–—*・☐☑✓✔]\s*|\[[ x]?\]\s*|\d+[.)]\s+)+/i;
const TRAILING_FULL_STOP = /[.。]$/;

/** Keeps "spinach (fresh, washed)" whole, by finding the separators in a copy whose brackets are masked. */
function splitOutsideBrackets(text: string): string[] {
  const maskedText = text.replace(BRACKETED_TEXT, (match) => '_'.repeat(match.length));
  const items: string[] = [];
  let startIndex = 0;
  for (const { length } of maskedText.split(SEPARATOR)) {
    items.push(text.slice(startIndex, startIndex + length));
    startIndex += length + 1;
  }
  return items;
}

function cleanItem(item: string): string {
  return item
    .trim()
    .replace(LIST_MARKER, '')
    .replace(TRAILING_FULL_STOP, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits typed or pasted ingredient lists into distinct items, in order of first appearance. */
export function parsePantryItems(texts: string[]): string[] {
  const itemsByKey = new Map<string, string>();
  for (const item of texts.flatMap(splitOutsideBrackets).map(cleanItem)) {
    const key = item.normalize('NFKC').toLowerCase();
    if (item !== '' && !HEADING.test(item) && !itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
