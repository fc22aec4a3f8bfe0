export const prompts = {
  ideas: {
    noodleSoup: 'Sopa de fideos',
    tacos: 'Tacos rápidos',
    salad: 'Ensalada crujiente',
    lemonCake: 'Bizcocho de limón',
  },
  suggestions: {
    vegetarian: 'Hazla vegetariana',
    vegan: 'Hazla vegana',
    glutenFree: 'Hazla sin gluten',
    double: 'El doble',
    lessSpicy: 'Menos picante',
    freeze: '¿Se puede congelar?',
  },
};
