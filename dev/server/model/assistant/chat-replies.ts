import type { Brief } from '@tamarindo/server/assistant/brief';
import {
  convertToWrittenRecipe,
  type DraftView,
} from '@tamarindo/server/assistant/chat/draft-view';
import type { ChatReply } from '@tamarindo/server/assistant/reply-formats';
import { resolveWishes, type StatedWishes } from '@tamarindo/server/assistant/wishes';
import type { WrittenRecipe } from '@tamarindo/server/writer/index';

import { type Adaptation, adaptRecipe, describeChanges } from './adapt-recipe.ts';
import { translateAppText } from './app-texts.ts';
import { buildDescribeReply, namesSample, scaleIngredient } from './draft-replies.ts';
import { clampServings, parseWishes } from './parse-wishes.ts';

const NEW_REQUEST =
  /^((now|next|actually|instead|please|make|give|me|i want|i.d like|how about|what about),? )*(an?|some|another) (?!bit|little)/;
const LESS_SPICY = /less (spicy|hot|heat)|milder|too (spicy|hot)/;
const HOT_FOOD = /chill?i|cayenne|jalape|harissa|sriracha|gochu|chipotle|pepper flakes/;
const FREEZING_ANSWER =
  'Soups, stews and bakes freeze well for up to three months: cool them quickly and pack them in portions. Salads, eggs and creamy sauces are better fresh.';
const HELP_ANSWER =
  'I’m the stand-in model, so I know only a few requests. Try “make it vegan”, “for 6”, “without the garlic” or “now a lemon cake”.';

const EMPTY_REPLY = { recipe: null, scaleToServings: null, outdatedPictures: [] };

interface EditRequest {
  wishes: StatedWishes;
  scaleToServings: number | null;
  isLessSpicy: boolean;
}

function buildAnswer(reply: string): ChatReply {
  return { kind: 'answer', ...EMPTY_REPLY, reply };
}

function parseScaledServings(text: string, servings: number): number | null {
  if (/\b(double|twice)\b(?! cream)/.test(text)) return clampServings(servings * 2);
  return /\b(halve|half the (portions|recipe))\b/.test(text) ? clampServings(servings / 2) : null;
}

function parseEditRequest(text: string, draft: DraftView): EditRequest | null {
  const wishes = parseWishes(text);
  const scaleToServings = wishes.servings ?? parseScaledServings(text, draft.servings);
  const isLessSpicy = LESS_SPICY.test(text);
  const hasFoodWish = wishes.diets.length + wishes.excludedFoods.length > 0;
  return hasFoodWish || scaleToServings || isLessSpicy
    ? { wishes, scaleToServings, isLessSpicy }
    : null;
}

function fillInFoods(recipe: WrittenRecipe): WrittenRecipe {
  const ingredients = recipe.ingredients.map((row) => ({
    ...row,
    food: row.food || row.name.toLowerCase(),
  }));
  return { ...recipe, ingredients };
}

function fillInSteps(recipe: WrittenRecipe): WrittenRecipe {
  if (recipe.steps.length > 0) return recipe;
  const uses = recipe.ingredients.map(({ id }) => ({ id, share: 1 }));
  const text = 'Prepare and combine the ingredients.';
  return { ...recipe, steps: [{ id: 'first', text, label: null, durationSec: null, uses }] };
}

function reduceHeat({ recipe, changes }: Adaptation): Adaptation {
  const hotIngredients = recipe.ingredients.filter(
    ({ food, quantity }) => quantity && HOT_FOOD.test(food),
  );
  const ingredients = recipe.ingredients.map((row) =>
    hotIngredients.includes(row) ? scaleIngredient(row, 0.5) : row,
  );
  return {
    recipe: { ...recipe, ingredients },
    changes: [...changes, ...hotIngredients.map(({ name }) => `halved the ${name}`)],
  };
}

function buildEditReply(
  { wishes, scaleToServings, isLessSpicy }: EditRequest,
  draft: DraftView,
  brief: Brief,
): ChatReply {
  const original = fillInFoods(convertToWrittenRecipe(draft));
  const adaptation = adaptRecipe(original, resolveWishes(brief.standingWishes, wishes));
  const { recipe, changes } = isLessSpicy ? reduceHeat(adaptation) : adaptation;
  const scalingChanges = scaleToServings ? [`scaled it to serve ${scaleToServings}`] : [];

  const isOnlyScaled = scaleToServings && changes.length + wishes.diets.length === 0;
  if (!isOnlyScaled && recipe.ingredients.length === 0) {
    return buildAnswer('That would leave nothing to cook. Add a few ingredients first.');
  }
  return {
    kind: 'edit',
    ...EMPTY_REPLY,
    recipe: isOnlyScaled ? null : { ...fillInSteps(recipe), wishes },
    scaleToServings,
    reply:
      describeChanges([...changes, ...scalingChanges]) ||
      'It already suits that, so nothing had to change.',
  };
}

export function buildChatReply(brief: Brief): ChatReply {
  const text = translateAppText(brief.request ?? '');
  const { draft } = brief;
  if (/\bfreez/.test(text)) return buildAnswer(FREEZING_ANSWER);

  if (draft && !NEW_REQUEST.test(text)) {
    const editRequest = parseEditRequest(text, draft);
    if (editRequest) return buildEditReply(editRequest, draft, brief);
    if (!namesSample(text) || /\?$|\b(add|more|less|it)\b/.test(text)) {
      return buildAnswer(HELP_ANSWER);
    }
  }
  const standingWishes = { ...brief.standingWishes, maxTotalMin: null };
  const { kind, recipe, reply } = buildDescribeReply({ ...brief, standingWishes });
  return { kind, ...EMPTY_REPLY, recipe, reply };
}
