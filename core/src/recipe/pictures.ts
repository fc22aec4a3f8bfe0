import type { Recipe } from './recipe.ts';

const PICTURE_PATH = /\/pictures\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function buildPictureUrl(baseUrl: string, pictureId: string): string {
  return `${baseUrl.replace(/\/$/, '')}/pictures/${pictureId}`;
}

/**
 * Returns the id in a picture URL of ours, else null. Clients load pictures by id from their own
 * API address, so stored URLs survive a change of host and the token never goes to another one.
 */
export function getPictureId(imageUrl: string | null | undefined): string | null {
  return imageUrl?.match(PICTURE_PATH)?.[1] ?? null;
}

/** Returns the distinct ids of a recipe's cover, step and evidence pictures. */
export function listPictureIds(
  recipe: Pick<Recipe, 'imageUrl' | 'steps' | 'ingredients'>,
): string[] {
  const imageUrls = [
    recipe.imageUrl,
    ...recipe.steps.map((step) => step.imageUrl),
    ...recipe.ingredients.map((ingredient) => ingredient.evidence?.imageUrl),
  ];
  return [...new Set(imageUrls.map(getPictureId).filter((pictureId) => pictureId !== null))];
}
