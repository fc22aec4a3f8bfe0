/** Scripts whose word spacing is absent or unreliable. Each of their characters is a token. */
const UNSPACED_CHARACTER = String.raw`(?=\p{L})[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]`;
const NUMBER = String.raw`(?:\d+[ -])?\d+/\d+|\d+(?:[.,]\d+)?`;
const WORD = String.raw`(?:(?!${UNSPACED_CHARACTER})\p{L}\p{M}*)+`;
const TOKEN = new RegExp([NUMBER, UNSPACED_CHARACTER, WORD].join('|'), 'gu');

/** Splits text into lower-case words and numbers, without punctuation or emoji. "1½" is one token. */
export function tokenizeText(text: string): string[] {
  const foldedText = text
    // NFKC expands "½" to "1⁄2", which would turn "1½" into eleven halves.
    .replace(/(?<=\d)(?=\p{No})/gu, ' ')
    .normalize('NFKC')
    .replaceAll('⁄', '/')
    // Keeps the "t" of "don't" from becoming a token, which is shorthand for a spoon.
    .replace(/['’](?=t\b)/gi, '')
    .toLowerCase();
  return foldedText.match(TOKEN) ?? [];
}

/** Returns the index at which `sequence` starts in `tokens`, or -1. An empty one is never found. */
export function findSequence(tokens: string[], sequence: string[]): number {
  if (sequence.length === 0) return -1;
  return tokens.findIndex((_, startIndex) =>
    sequence.every((token, offset) => tokens[startIndex + offset] === token),
  );
}
