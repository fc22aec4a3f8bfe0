export const prompts = {
  ideas: {
    noodleSoup: 'Soupe de nouilles',
    tacos: 'Tacos express',
    salad: 'Salade croquante',
    lemonCake: 'Gâteau au citron',
  },
  suggestions: {
    vegetarian: 'Version végétarienne',
    vegan: 'Version végane',
    glutenFree: 'Version sans gluten',
    double: 'Doubler les quantités',
    lessSpicy: 'Moins épicé',
    freeze: 'Ça se congèle\u00a0?',
  },
};
