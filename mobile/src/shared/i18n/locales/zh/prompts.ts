export const prompts = {
  ideas: {
    noodleSoup: '暖心汤面',
    tacos: '快手塔可',
    salad: '爽脆沙拉',
    lemonCake: '柠檬蛋糕',
  },
  suggestions: {
    vegetarian: '改成素食',
    vegan: '改成纯素',
    glutenFree: '改成无麸质',
    double: '分量加倍',
    lessSpicy: '少点辣',
    freeze: '可以冷冻吗？',
  },
};
