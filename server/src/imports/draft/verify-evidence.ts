import type { Evidence } from '@tamarindo/core';

import type { ImportedRecipe } from '../../writer/index.ts';
import type { PostContent, SpeechSegment } from '../import-runner.ts';
import type { Frame } from '../media/index.ts';
import { isAmountStated } from './stated-amount.ts';
import { findSequence, tokenizeText } from './tokenize.ts';

type ImportedIngredient = ImportedRecipe['ingredients'][number];
type VerifiedEvidence = Omit<Evidence, 'imageUrl'> & { frame?: Frame };

/** Returns the frame that the model knows as `frameNumber`. Those numbers count from 1. */
export function getFrame(content: PostContent, frameNumber: number | null): Frame | undefined {
  return frameNumber === null ? undefined : content.video?.frames[frameNumber - 1];
}

function findInTexts(quote: string, texts: string[]): VerifiedEvidence | undefined {
  const sequence = tokenizeText(quote);
  const isFound = texts.some((text) => findSequence(tokenizeText(text), sequence) !== -1);
  return isFound ? { source: 'caption', quote, timeSec: null } : undefined;
}

/** The recogniser gives no word times, so a segment's tokens are spread evenly over it. */
function listTimedTokens({
  text,
  startSec,
  endSec,
}: SpeechSegment): { token: string; timeSec: number }[] {
  const tokens = tokenizeText(text);
  const secondsPerToken = (endSec - startSec) / tokens.length;
  return tokens.map((token, index) => ({ token, timeSec: startSec + index * secondsPerToken }));
}

/** Searches all segments as one text, because a cut can fall inside the quote. */
function findInSpeech(quote: string, segments: SpeechSegment[]): VerifiedEvidence | undefined {
  const timedTokens = segments.flatMap(listTimedTokens);
  const tokens = timedTokens.map(({ token }) => token);
  const firstToken = timedTokens[findSequence(tokens, tokenizeText(quote))];
  return firstToken && { source: 'heard', quote, timeSec: firstToken.timeSec };
}

/** Finds the quote in the source that the model named, else in the other one. */
function findQuote(
  { source, quote }: ImportedIngredient['evidence'],
  content: PostContent,
): VerifiedEvidence | undefined {
  if (!quote) return undefined;
  const written = findInTexts(quote, [content.caption, ...content.comments]);
  const heard = findInSpeech(quote, content.video?.speech.segments ?? []);
  return source === 'heard' ? (heard ?? written) : (written ?? heard);
}

/**
 * Checks the model's claim about where an amount came from, and marks the amount as estimated
 * when the claim does not hold. The server cannot read a frame, so the cook gets to see it.
 */
export function verifyEvidence(
  ingredient: ImportedIngredient,
  content: PostContent,
): VerifiedEvidence {
  const { source, quote } = ingredient.evidence;
  // Without words to go by, a frame can show a count but no measure.
  const isSupported = quote
    ? isAmountStated(quote, ingredient)
    : ingredient.quantity === null || ingredient.unit === null;

  const frame = getFrame(content, ingredient.evidence.frame);
  if (source === 'seen' && frame && isSupported) {
    return { source, quote: quote || null, timeSec: frame.timeSec, frame };
  }
  const found = findQuote(ingredient.evidence, content);
  if (!found) return { source: 'estimated', quote: null, timeSec: null };
  return isSupported && source !== 'estimated' ? found : { ...found, source: 'estimated' };
}
