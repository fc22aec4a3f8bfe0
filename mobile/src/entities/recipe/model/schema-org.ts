import { type Diet, getTotalMinutes, type Nutrition, type Recipe } from '@tamarindo/core';
import type { TFunction } from 'i18next';

import { formatIngredientLine } from './format-recipe';

const DIET_URLS: Partial<Record<Diet, string>> = {
  vegetarian: 'https://schema.org/VegetarianDiet',
  vegan: 'https://schema.org/VeganDiet',
  'gluten-free': 'https://schema.org/GlutenFreeDiet',
};

function buildNutritionInformation(nutrition: Nutrition): object {
  return {
    '@type': 'NutritionInformation',
    calories: `${Math.round(nutrition.kcal)} kcal`,
    proteinContent: `${Math.round(nutrition.proteinG)} g`,
    carbohydrateContent: `${Math.round(nutrition.carbsG)} g`,
    fatContent: `${Math.round(nutrition.fatG)} g`,
  };
}

/** Builds a schema.org Recipe. Pictures are left out, since their URLs need the account's token. */
export function buildSchemaOrgRecipe(recipe: Recipe, t: TFunction): object {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: recipe.title,
    description: recipe.description,
    inLanguage: recipe.language,
    creativeWorkStatus: recipe.status === 'draft' ? 'Draft' : undefined,
    dateCreated: recipe.createdAt,
    dateModified: recipe.updatedAt,
    url: recipe.sourceUrl ?? undefined,
    author: recipe.creatorHandle
      ? { '@type': 'Person', name: `@${recipe.creatorHandle}` }
      : undefined,
    recipeYield: String(recipe.servings),
    prepTime: `PT${recipe.prepMin}M`,
    cookTime: `PT${recipe.cookMin}M`,
    totalTime: `PT${getTotalMinutes(recipe)}M`,
    suitableForDiet: recipe.wishes.diets.flatMap((diet) => DIET_URLS[diet] ?? []),
    recipeIngredient: recipe.ingredients.map((ingredient) =>
      formatIngredientLine({ ...ingredient, evidence: null }, 1, t),
    ),
    recipeInstructions: recipe.steps.map((step) => ({
      '@type': 'HowToStep',
      text: step.text,
      timeRequired: step.durationSec ? `PT${step.durationSec}S` : undefined,
    })),
    nutrition: recipe.nutrition ? buildNutritionInformation(recipe.nutrition) : undefined,
  };
}
