/** Texts that a tap sends to the assistant as the cook's own words. */
export const prompts = {
  ideas: {
    noodleSoup: 'Cosy noodle soup',
    tacos: 'Weeknight tacos',
    salad: 'Crunchy salad',
    lemonCake: 'Lemon cake',
  },
  suggestions: {
    vegetarian: 'Make it vegetarian',
    vegan: 'Make it vegan',
    glutenFree: 'Make it gluten-free',
    double: 'Double it',
    lessSpicy: 'Less spicy',
    freeze: 'Can I freeze it?',
  },
};
