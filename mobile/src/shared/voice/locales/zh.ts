import type { VoiceLocale } from '../voice-locale';

export const zh: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: '塔玛林多',
  spokenName: '塔玛林多',
  pronunciation: '塔玛林多（tǎ mǎ lín duō）',
  otherNames: [
    { name: '塔玛林多', hint: '塔玛林多' },
    { name: '塔玛林多食谱', hint: '塔玛林多食谱' },
    { name: '塔马林度', hint: '塔马林度' },
  ],
  phrases: {
    open: ['打开{app}', '启动{app}', '开启{app}'],
    startRecipe: ['用{app}新建食谱', '用{app}开始一个食谱', '在{app}里新建食谱', '用{app}创建菜谱'],
    describeDish: ['在{app}中描述一道菜', '让{app}推荐一个食谱', '告诉{app}我想吃什么'],
    useIngredients: ['用{app}按食材生成食谱', '问{app}我能做什么菜', '在{app}中使用我的食材'],
    importLink: ['在{app}中导入链接', '把食谱导入{app}', '用{app}导入视频'],
    search: ['在{app}中搜索', '用{app}找食谱', '用{app}搜索我的食谱'],
    openRecipe: ['在{app}中打开{recipe}', '用{app}查看{recipe}', '在{app}中打开食谱'],
    cookRecipe: ['用{app}做{recipe}', '跟着{app}做{recipe}', '用{app}开始做菜'],
  },
  titles: {
    startRecipe: '新建食谱',
    describeDish: '描述一道菜',
    useIngredients: '使用我的食材',
    importLink: '导入链接',
    search: '搜索食谱',
    openRecipe: '打开食谱',
    cookRecipe: '开始做菜',
  },
  parameterLabels: {
    dish: '菜品',
    ingredients: '食材',
    link: '链接',
    query: '关键词',
    recipe: '食谱',
  },
  questions: {
    dish: '你想做什么菜？',
    ingredients: '你有哪些食材？',
    query: '你想找什么？',
    recipe: '要打开哪个食谱？',
  },
  shortLabels: { startRecipe: '新建食谱', useIngredients: '我的食材', importLink: '粘贴链接' },
  recipeUnavailable: '这个食谱已不在这台设备上',
};
