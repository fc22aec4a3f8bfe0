export const prompts = {
  ideas: {
    noodleSoup: 'Sopa de macarrão',
    tacos: 'Tacos rápidos',
    salad: 'Salada crocante',
    lemonCake: 'Bolo de limão',
  },
  suggestions: {
    vegetarian: 'Deixe vegetariana',
    vegan: 'Deixe vegana',
    glutenFree: 'Deixe sem glúten',
    double: 'Dobre a receita',
    lessSpicy: 'Menos picante',
    freeze: 'Posso congelar?',
  },
};
