import { randomUUID } from 'node:crypto';

import {
  type ChatMessage,
  type Ingredient,
  LIMITS,
  NO_WISHES,
  type Recipe,
  type Step,
} from '@tamarindo/core';

import { verifyNutrition } from '../nutrition/index.ts';
import type { WrittenIngredient, WrittenRecipe, WrittenStep } from './written-recipe.ts';

function buildIngredient(written: WrittenIngredient, position: number): Ingredient {
  const { name, quantity, unit, note, group, food, grams } = written;
  return {
    id: randomUUID(),
    position,
    name,
    quantity,
    unit,
    note,
    group,
    food: food || null,
    grams,
    evidence: null,
    toBuy: false,
  };
}

function buildStep(
  { text, label, durationSec, uses }: WrittenStep,
  position: number,
  ingredientsByLocalId: Map<string, Ingredient | undefined>,
): Step {
  const ingredients = uses.flatMap(({ id, share }) => {
    const ingredient = ingredientsByLocalId.get(id);
    return ingredient ? [{ ingredientId: ingredient.id, share }] : [];
  });
  return { id: randomUUID(), position, text, label, durationSec, imageUrl: null, ingredients };
}

/**
 * Builds version 1 of a generated draft, with new ids and verified nutrition. Its ingredients and
 * steps have the same indexes as those of `written`.
 */
export function buildDraft(written: WrittenRecipe, ownerId: string): Recipe {
  const { title, description, cover, servings, prepMin, cookMin, difficulty, language } = written;
  const ingredients = written.ingredients.map(buildIngredient);
  const ingredientsByLocalId = new Map(
    written.ingredients.map(({ id }, index) => [id, ingredients[index]]),
  );
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    ownerId,
    title,
    description,
    imageUrl: null,
    cover,
    origin: 'generated',
    status: 'draft',
    sourceUrl: null,
    creatorHandle: null,
    originalId: null,
    originalVersion: null,
    draftVersion: 1,
    servings,
    prepMin,
    cookMin,
    difficulty,
    language,
    wishes: NO_WISHES,
    ingredients,
    steps: written.steps.map((step, index) => buildStep(step, index, ingredientsByLocalId)),
    nutrition: verifyNutrition(written.nutrition, { servings, ingredients }),
    messages: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Adds `messages` at the draft's version, and drops the oldest beyond `LIMITS.messageCount`. */
export function appendMessages(
  draft: Recipe,
  messages: Pick<ChatMessage, 'role' | 'text'>[],
): Recipe {
  const { draftVersion } = draft;
  const createdAt = new Date().toISOString();
  const newMessages = messages.map((message) => ({
    ...message,
    id: randomUUID(),
    draftVersion,
    createdAt,
  }));
  return { ...draft, messages: [...draft.messages, ...newMessages].slice(-LIMITS.messageCount) };
}
