export const prompts = {
  ideas: {
    noodleSoup: 'Zuppa di noodle',
    tacos: 'Tacos veloci',
    salad: 'Insalata croccante',
    lemonCake: 'Torta al limone',
  },
  suggestions: {
    vegetarian: 'Falla vegetariana',
    vegan: 'Falla vegana',
    glutenFree: 'Falla senza glutine',
    double: 'Raddoppia le dosi',
    lessSpicy: 'Meno piccante',
    freeze: 'Si può congelare?',
  },
};
