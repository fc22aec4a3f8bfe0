import type { VoiceLocale } from '../voice-locale';

export const en: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'Tamarindo',
  // "rind" would be read as in "lemon rind".
  spokenName: 'tahma rin doe',
  pronunciation: 'tah-mah-RIN-doh',
  otherNames: [
    { name: 'Tamarind', hint: 'tamma rinned' },
    { name: 'Tamarindo Recipes', hint: 'tahma rin doe recipes' },
    { name: 'Tamarindo Kitchen', hint: 'tahma rin doe kitchen' },
  ],
  phrases: {
    open: ['Open {app}', 'Launch {app}', 'Start {app}'],
    startRecipe: [
      'Start a recipe in {app}',
      'Start a recipe with {app}',
      'New recipe in {app}',
      'Create a recipe with {app}',
    ],
    describeDish: [
      'Describe a dish in {app}',
      'Ask {app} for a recipe',
      'Tell {app} what I want to eat',
    ],
    useIngredients: [
      'Use my ingredients in {app}',
      'Ask {app} what I can cook',
      'Use up my leftovers with {app}',
    ],
    importLink: [
      'Import a link in {app}',
      'Import a recipe into {app}',
      'Import a video with {app}',
    ],
    search: ['Search {app}', 'Find a recipe in {app}', 'Search my recipes in {app}'],
    openRecipe: ['Open {recipe} in {app}', 'Show {recipe} in {app}', 'Open a recipe in {app}'],
    cookRecipe: [
      'Cook {recipe} with {app}',
      'Start cooking {recipe} in {app}',
      'Start cooking with {app}',
    ],
  },
  titles: {
    startRecipe: 'Start a recipe',
    describeDish: 'Describe a dish',
    useIngredients: 'Use my ingredients',
    importLink: 'Import a link',
    search: 'Search recipes',
    openRecipe: 'Open a recipe',
    cookRecipe: 'Cook a recipe',
  },
  parameterLabels: {
    dish: 'Dish',
    ingredients: 'Ingredients',
    link: 'Link',
    query: 'Search term',
    recipe: 'Recipe',
  },
  questions: {
    dish: 'What would you like to cook?',
    ingredients: 'What ingredients do you have?',
    query: 'What are you looking for?',
    recipe: 'Which recipe?',
  },
  shortLabels: {
    startRecipe: 'New recipe',
    useIngredients: 'Ingredients',
    importLink: 'Paste link',
  },
  recipeUnavailable: 'This recipe is no longer on this phone',
  appActions: {
    featureNames: {
      startRecipe: ['new recipe', 'start a recipe', 'create a recipe', 'describe a dish'],
      useIngredients: ['my ingredients', 'use my ingredients', 'ingredients', 'leftovers'],
      importLink: ['import', 'import a link', 'paste link', 'video import'],
    },
    examples: {
      startRecipe: 'Open {app} new recipe',
      useIngredients: 'Show me my ingredients on {app}',
      importLink: 'Open {app} import',
      search: 'Search for pasta on {app}',
    },
  },
};
