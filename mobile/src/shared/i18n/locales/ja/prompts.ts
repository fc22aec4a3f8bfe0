export const prompts = {
  ideas: {
    noodleSoup: 'あったかスープ麺',
    tacos: 'お手軽タコス',
    salad: '彩りサラダ',
    lemonCake: 'レモンケーキ',
  },
  suggestions: {
    vegetarian: 'ベジタリアン向けに',
    vegan: 'ヴィーガン向けに',
    glutenFree: 'グルテンフリーに',
    double: '分量を2倍に',
    lessSpicy: '辛さ控えめに',
    freeze: '冷凍できる？',
  },
};
