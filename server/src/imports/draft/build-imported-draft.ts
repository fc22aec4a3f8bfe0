import { buildPictureUrl, DEFAULT_LANGUAGE, findLanguage, type Recipe } from '@tamarindo/core';

import type { Picture } from '../../pictures/pictures.ts';
import { appendMessages, buildDraft } from '../../writer/index.ts';
import { createPicture, encodeFramePicture } from '../encode-picture.ts';
import type { ImportResult } from '../import-runner.ts';
import type { Frame } from '../media/index.ts';
import { REPLY_TEXTS } from './reply-texts.ts';
import { getFrame, verifyEvidence } from './verify-evidence.ts';

export interface ImportedDraft {
  recipe: Recipe;
  /** Exactly the pictures that `recipe` shows. */
  pictures: Picture[];
}

interface DraftOptions {
  ownerId: string;
  language: string;
  publicUrl: string;
}

function buildReplyText({ reply, content }: ImportResult, language: string): string {
  const texts = REPLY_TEXTS[findLanguage(language) ?? DEFAULT_LANGUAGE];
  const sentences = [reply || texts.defaultReply];
  if (content.video === null) sentences.push(texts.captionOnly);
  if (content.video?.speech.outcome === 'failed') sentences.push(texts.speechFailed);
  return sentences.join(' ');
}

async function createFramePictures(frames: (Frame | undefined)[]): Promise<Map<Frame, Picture>> {
  const distinctFrames = [...new Set(frames)].filter((frame) => frame !== undefined);
  const entries = distinctFrames.map(
    async (frame) => [frame, createPicture(await encodeFramePicture(frame))] as const,
  );
  return new Map(await Promise.all(entries));
}

/** Builds the draft, with verified evidence, its pictures, and the reply as its first message. */
export async function buildImportedDraft(
  result: ImportResult,
  { ownerId, language, publicUrl }: DraftOptions,
): Promise<ImportedDraft> {
  const { content, recipe } = result;
  const evidenceList = recipe.ingredients.map((ingredient) => verifyEvidence(ingredient, content));
  const stepFrames = recipe.steps.map((step) => getFrame(content, step.frame));
  const coverFrame = getFrame(content, recipe.coverFrame);

  const evidenceFrames = evidenceList.map(({ frame }) => frame);
  const pictureByFrame = await createFramePictures([coverFrame, ...stepFrames, ...evidenceFrames]);
  const fallbackCover = !coverFrame && content.thumbnail ? createPicture(content.thumbnail) : null;
  const getPictureUrl = (picture?: Picture | null): string | null =>
    picture ? buildPictureUrl(publicUrl, picture.id) : null;
  const getFrameUrl = (frame?: Frame): string | null =>
    getPictureUrl(frame && pictureByFrame.get(frame));
  const storedEvidence = evidenceList.map(({ frame, ...evidence }) => ({
    ...evidence,
    imageUrl: getFrameUrl(frame),
  }));

  const draft = buildDraft(recipe, ownerId);
  const importedDraft: Recipe = {
    ...draft,
    origin: 'imported',
    sourceUrl: content.url,
    creatorHandle: content.creatorHandle,
    imageUrl: getFrameUrl(coverFrame) ?? getPictureUrl(fallbackCover),
    ingredients: draft.ingredients.map((ingredient, index) => ({
      ...ingredient,
      evidence: storedEvidence[index] ?? null,
    })),
    steps: draft.steps.map((step, index) => ({
      ...step,
      imageUrl: getFrameUrl(stepFrames[index]),
    })),
  };
  const text = buildReplyText(result, language);
  return {
    recipe: appendMessages(importedDraft, [{ role: 'assistant', text }]),
    pictures: [...pictureByFrame.values(), fallbackCover].filter((picture) => picture !== null),
  };
}
