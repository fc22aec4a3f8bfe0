import type { VoiceLocale } from '../voice-locale';

export const fr: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'Tamarindo',
  spokenName: 'tamarine do',
  pronunciation: 'ta-ma-rinn-do',
  otherNames: [
    { name: 'Tamarin', hint: 'tamarin' },
    { name: 'Recettes Tamarindo', hint: 'recettes tamarine do' },
    { name: 'Tamarin Do', hint: 'tamarin dos' },
  ],
  phrases: {
    open: ['Ouvre {app}', 'Ouvrir {app}', 'Lance {app}'],
    startRecipe: [
      'Commence une recette dans {app}',
      'Commencer une recette avec {app}',
      'Nouvelle recette dans {app}',
      'Crée une recette avec {app}',
    ],
    describeDish: [
      'Décrire un plat dans {app}',
      'Demande une recette à {app}',
      'Dis à {app} ce que je veux manger',
    ],
    useIngredients: [
      'Utilise mes ingrédients dans {app}',
      'Demande à {app} ce que je peux cuisiner',
      'Accommoder les restes avec {app}',
    ],
    importLink: [
      'Importe un lien dans {app}',
      'Importe une recette dans {app}',
      'Importe une vidéo avec {app}',
    ],
    search: [
      'Cherche dans {app}',
      'Trouve une recette dans {app}',
      'Cherche parmi mes recettes dans {app}',
    ],
    openRecipe: [
      'Ouvre {recipe} dans {app}',
      'Affiche {recipe} dans {app}',
      'Ouvre une recette dans {app}',
    ],
    cookRecipe: [
      'Préparer {recipe} avec {app}',
      'Cuisiner {recipe} avec {app}',
      'Commencer à cuisiner avec {app}',
    ],
  },
  titles: {
    startRecipe: 'Commencer une recette',
    describeDish: 'Décrire un plat',
    useIngredients: 'Utiliser mes ingrédients',
    importLink: 'Importer un lien',
    search: 'Chercher une recette',
    openRecipe: 'Ouvrir une recette',
    cookRecipe: 'Préparer une recette',
  },
  parameterLabels: {
    dish: 'Plat',
    ingredients: 'Ingrédients',
    link: 'Lien',
    query: 'Recherche',
    recipe: 'Recette',
  },
  questions: {
    dish: 'Que voulez-vous cuisiner\u00a0?',
    ingredients: 'Quels ingrédients avez-vous\u00a0?',
    query: 'Que cherchez-vous\u00a0?',
    recipe: 'Quelle recette\u00a0?',
  },
  shortLabels: { startRecipe: 'Créer', useIngredients: 'Ingrédients', importLink: 'Importer' },
  recipeUnavailable: 'Cette recette n’est plus sur ce téléphone',
};
