import type { VoiceLocale } from '../voice-locale';

export const es: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'Tamarindo',
  spokenName: 'Tamarindo',
  pronunciation: 'ta-ma-RIN-do',
  otherNames: [
    { name: 'Tamarindos', hint: 'tamarindos' },
    { name: 'Recetas Tamarindo', hint: 'recetas tamarindo' },
    { name: 'Cocina Tamarindo', hint: 'cocina tamarindo' },
  ],
  phrases: {
    open: ['Abre {app}', 'Abrir {app}', 'Inicia {app}'],
    startRecipe: [
      'Empieza una receta en {app}',
      'Empezar una receta en {app}',
      'Nueva receta en {app}',
      'Crea una receta con {app}',
    ],
    describeDish: [
      'Describir un plato en {app}',
      'Pídele una receta a {app}',
      'Dile a {app} qué quiero comer',
    ],
    useIngredients: [
      'Usa mis ingredientes en {app}',
      'Pregúntale a {app} qué puedo cocinar',
      'Aprovecha las sobras con {app}',
    ],
    importLink: [
      'Importa un enlace en {app}',
      'Importa una receta a {app}',
      'Importa un vídeo con {app}',
    ],
    search: ['Busca en {app}', 'Busca una receta en {app}', 'Busca entre mis recetas de {app}'],
    openRecipe: [
      'Abre {recipe} en {app}',
      'Muéstrame {recipe} en {app}',
      'Abre una receta en {app}',
    ],
    cookRecipe: [
      'Cocinar {recipe} con {app}',
      'Preparar {recipe} con {app}',
      'Empezar a cocinar con {app}',
    ],
  },
  titles: {
    startRecipe: 'Empezar una receta',
    describeDish: 'Describir un plato',
    useIngredients: 'Usar mis ingredientes',
    importLink: 'Importar un enlace',
    search: 'Buscar recetas',
    openRecipe: 'Abrir una receta',
    cookRecipe: 'Cocinar una receta',
  },
  parameterLabels: {
    dish: 'Plato',
    ingredients: 'Ingredientes',
    link: 'Enlace',
    query: 'Búsqueda',
    recipe: 'Receta',
  },
  questions: {
    dish: '¿Qué quieres cocinar?',
    ingredients: '¿Qué ingredientes tienes?',
    query: '¿Qué estás buscando?',
    recipe: '¿Qué receta?',
  },
  shortLabels: {
    startRecipe: 'Nueva receta',
    useIngredients: 'Ingredientes',
    importLink: 'Pegar enlace',
  },
  recipeUnavailable: 'Esta receta ya no está en este teléfono',
  appActions: {
    featureNames: {
      startRecipe: ['nueva receta', 'empezar una receta', 'crear una receta', 'describir un plato'],
      useIngredients: ['mis ingredientes', 'usar mis ingredientes', 'ingredientes', 'sobras'],
      importLink: ['importación', 'importar un enlace', 'pegar enlace', 'importar vídeo'],
    },
    examples: {
      startRecipe: 'Abre nueva receta de {app}',
      useIngredients: 'Abre mis ingredientes de {app}',
      importLink: 'Abre la importación de {app}',
    },
  },
};
