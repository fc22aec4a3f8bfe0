/** A comma between two digits is a decimal comma ("1,5 kg"), not a separator. */
const SEPARATOR = /[\n\r\t;；、•·●▪◦]|(?<!\d)[,，]|[,，](?!\d)/;
const LIST_MARKER = /^(?:[-–—*・☐☑✓✔]\s*|\[[ x]?\]\s*|\d+[.)]\s+)+/i;
const TRAILING_FULL_STOP = /[.。]$/;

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
  for (const item of texts.flatMap((text) => text.split(SEPARATOR)).map(cleanItem)) {
    const key = item.normalize('NFKC').toLowerCase();
    if (item !== '' && !itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
