import type { VoiceLocale } from '../voice-locale';

export const pt: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'Tamarindo',
  spokenName: 'Tamarindo',
  pronunciation: 'ta-ma-RIN-du',
  otherNames: [
    { name: 'Tamarino', hint: 'tamarino' },
    { name: 'Receitas Tamarindo', hint: 'receitas tamarindo' },
    { name: 'Cozinha Tamarindo', hint: 'cozinha tamarindo' },
  ],
  phrases: {
    open: ['Abrir {app}', 'Abra o {app}', 'Abre o {app}'],
    startRecipe: [
      'Começar uma receita no {app}',
      'Cria uma receita no {app}',
      'Nova receita no {app}',
      'Criar uma receita com o {app}',
    ],
    describeDish: [
      'Descrever um prato no {app}',
      'Pedir uma receita ao {app}',
      'Dizer ao {app} o que eu quero comer',
    ],
    useIngredients: [
      'Usar meus ingredientes no {app}',
      'Perguntar ao {app} o que eu posso cozinhar',
      'Aproveitar as sobras com o {app}',
    ],
    importLink: [
      'Importar um link no {app}',
      'Importar uma receita para o {app}',
      'Importar um vídeo com o {app}',
    ],
    search: [
      'Buscar no {app}',
      'Procurar uma receita no {app}',
      'Pesquisar nas minhas receitas do {app}',
    ],
    openRecipe: [
      'Abrir {recipe} no {app}',
      'Mostrar {recipe} no {app}',
      'Abrir uma receita no {app}',
    ],
    cookRecipe: [
      'Preparar {recipe} com o {app}',
      'Cozinhar {recipe} com o {app}',
      'Começar a cozinhar com o {app}',
    ],
  },
  titles: {
    startRecipe: 'Começar uma receita',
    describeDish: 'Descrever um prato',
    useIngredients: 'Usar meus ingredientes',
    importLink: 'Importar um link',
    search: 'Buscar receitas',
    openRecipe: 'Abrir uma receita',
    cookRecipe: 'Preparar uma receita',
  },
  parameterLabels: {
    dish: 'Prato',
    ingredients: 'Ingredientes',
    link: 'Link',
    query: 'Busca',
    recipe: 'Receita',
  },
  questions: {
    dish: 'O que você quer cozinhar?',
    ingredients: 'Quais ingredientes você tem?',
    query: 'O que você está procurando?',
    recipe: 'Qual receita?',
  },
  shortLabels: {
    startRecipe: 'Nova receita',
    useIngredients: 'Ingredientes',
    importLink: 'Colar link',
  },
  recipeUnavailable: 'Esta receita não está mais neste celular',
  appActions: {
    featureNames: {
      startRecipe: [
        'nova receita',
        'começar uma receita',
        'criar uma receita',
        'descrever um prato',
      ],
      useIngredients: ['meus ingredientes', 'usar meus ingredientes', 'ingredientes', 'sobras'],
      importLink: ['importação', 'importar um link', 'colar link', 'importar vídeo'],
    },
    examples: {
      startRecipe: 'Abre nova receita do aplicativo {app}',
      useIngredients: 'Abre meus ingredientes do aplicativo {app}',
      importLink: 'Abre a importação do aplicativo {app}',
      search: 'Pesquisar macarrão no {app}',
    },
  },
};
