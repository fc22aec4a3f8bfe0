import type { VoiceLocale } from '../voice-locale';

export const de: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'Tamarindo',
  spokenName: 'Tamarindo',
  pronunciation: 'ta-ma-RIN-do',
  otherNames: [
    { name: 'Tamarinde', hint: 'tamarinde' },
    { name: 'Tamarindo Rezepte', hint: 'tamarindo rezepte' },
    { name: 'Tamarindo Küche', hint: 'tamarindo küche' },
  ],
  phrases: {
    open: ['Öffne {app}', '{app} öffnen', 'Starte {app}'],
    startRecipe: [
      'Erstelle ein Rezept in {app}',
      'Starte ein Rezept in {app}',
      'Neues Rezept in {app}',
      'Erstelle ein Rezept mit {app}',
    ],
    describeDish: [
      'Ein Gericht in {app} beschreiben',
      'Frag {app} nach einem Rezept',
      'Sag {app} was ich essen möchte',
    ],
    useIngredients: [
      'Verwende meine Zutaten in {app}',
      'Frag {app} was ich kochen kann',
      'Reste verwerten mit {app}',
    ],
    importLink: [
      'Importiere einen Link in {app}',
      'Importiere ein Rezept in {app}',
      'Importiere ein Video mit {app}',
    ],
    search: ['Suche in {app}', 'Finde ein Rezept in {app}', 'Durchsuche meine Rezepte in {app}'],
    openRecipe: [
      'Öffne {recipe} in {app}',
      'Zeig mir {recipe} in {app}',
      'Öffne ein Rezept in {app}',
    ],
    cookRecipe: [
      '{recipe} mit {app} kochen',
      'Koche {recipe} mit {app}',
      'Starte den Kochmodus in {app}',
    ],
  },
  titles: {
    startRecipe: 'Rezept erstellen',
    describeDish: 'Gericht beschreiben',
    useIngredients: 'Meine Zutaten verwenden',
    importLink: 'Link importieren',
    search: 'Rezepte suchen',
    openRecipe: 'Rezept öffnen',
    cookRecipe: 'Rezept kochen',
  },
  parameterLabels: {
    dish: 'Gericht',
    ingredients: 'Zutaten',
    link: 'Link',
    query: 'Suchbegriff',
    recipe: 'Rezept',
  },
  questions: {
    dish: 'Was möchtest du kochen?',
    ingredients: 'Welche Zutaten hast du?',
    query: 'Wonach suchst du?',
    recipe: 'Welches Rezept?',
  },
  shortLabels: {
    startRecipe: 'Neues Rezept',
    useIngredients: 'Zutaten',
    importLink: 'Importieren',
  },
  recipeUnavailable: 'Dieses Rezept ist nicht mehr auf diesem Gerät',
};
