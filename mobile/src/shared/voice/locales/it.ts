import type { VoiceLocale } from '../voice-locale';

export const it: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'Tamarindo',
  spokenName: 'Tamarindo',
  pronunciation: 'ta-ma-RIN-do',
  otherNames: [
    { name: 'Tamarindi', hint: 'tamarindi' },
    { name: 'Ricette Tamarindo', hint: 'ricette tamarindo' },
    { name: 'Cucina Tamarindo', hint: 'cucina tamarindo' },
  ],
  phrases: {
    open: ['Apri {app}', 'Avvia {app}', 'Lancia {app}'],
    startRecipe: [
      'Crea una ricetta su {app}',
      'Inizia una ricetta su {app}',
      'Nuova ricetta su {app}',
      'Crea una ricetta con {app}',
    ],
    describeDish: [
      'Descrivi un piatto su {app}',
      'Chiedi una ricetta a {app}',
      'Inventa un piatto con {app}',
    ],
    useIngredients: [
      'Usa i miei ingredienti su {app}',
      'Chiedi a {app} cosa posso cucinare',
      'Ricicla gli avanzi con {app}',
    ],
    importLink: [
      'Importa un link su {app}',
      'Importa una ricetta in {app}',
      'Importa un video con {app}',
    ],
    search: ['Cerca su {app}', 'Trova una ricetta su {app}', 'Cerca tra le mie ricette su {app}'],
    openRecipe: [
      'Apri {recipe} su {app}',
      'Mostrami {recipe} su {app}',
      'Apri una ricetta su {app}',
    ],
    cookRecipe: [
      'Prepara {recipe} con {app}',
      'Cucina {recipe} con {app}',
      'Inizia a cucinare con {app}',
    ],
  },
  titles: {
    startRecipe: 'Crea una ricetta',
    describeDish: 'Descrivi un piatto',
    useIngredients: 'Usa i miei ingredienti',
    importLink: 'Importa un link',
    search: 'Cerca ricette',
    openRecipe: 'Apri una ricetta',
    cookRecipe: 'Prepara una ricetta',
  },
  parameterLabels: {
    dish: 'Piatto',
    ingredients: 'Ingredienti',
    link: 'Link',
    query: 'Ricerca',
    recipe: 'Ricetta',
  },
  questions: {
    dish: 'Cosa vuoi cucinare?',
    ingredients: 'Quali ingredienti hai?',
    query: 'Cosa stai cercando?',
    recipe: 'Quale ricetta?',
  },
  shortLabels: {
    startRecipe: 'Crea ricetta',
    useIngredients: 'Ingredienti',
    importLink: 'Incolla link',
  },
  recipeUnavailable: 'Questa ricetta non è più su questo telefono',
};
