export const prompts = {
  ideas: {
    noodleSoup: '따끈한 국수',
    tacos: '간단 타코',
    salad: '아삭한 샐러드',
    lemonCake: '레몬 케이크',
  },
  suggestions: {
    vegetarian: '채식으로 바꿔 줘',
    vegan: '비건으로 바꿔 줘',
    glutenFree: '글루텐 없이 해 줘',
    double: '양을 두 배로',
    lessSpicy: '덜 맵게',
    freeze: '냉동해도 돼?',
  },
};
