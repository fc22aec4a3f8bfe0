export const prompts = {
  ideas: {
    noodleSoup: 'Wärmende Nudelsuppe',
    tacos: 'Schnelle Tacos',
    salad: 'Knackiger Salat',
    lemonCake: 'Kuchen mit Zitrone',
  },
  suggestions: {
    vegetarian: 'Mach es vegetarisch',
    vegan: 'Mach es vegan',
    glutenFree: 'Mach es glutenfrei',
    double: 'Doppelte Menge',
    lessSpicy: 'Weniger scharf',
    freeze: 'Kann ich es einfrieren?',
  },
};
