import type { VoiceLocale } from '../voice-locale';

export const ja: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: 'タマリンド',
  spokenName: 'タマリンド',
  pronunciation: 'タマリンド',
  otherNames: [
    { name: 'タマリンド', hint: 'たまりんど' },
    { name: 'タマリンドレシピ', hint: 'たまりんどれしぴ' },
    { name: 'タマリンドー', hint: 'たまりんどう' },
  ],
  phrases: {
    open: ['{app}を開いて', '{app}を開く', '{app}を起動して'],
    startRecipe: [
      '{app}でレシピを作って',
      '{app}でレシピを始めて',
      '{app}で新しいレシピを作って',
      '{app}でレシピを作成',
    ],
    describeDish: [
      '{app}で料理をリクエスト',
      '{app}にレシピを聞いて',
      '{app}に食べたいものを伝える',
    ],
    useIngredients: [
      '{app}で食材からレシピを作って',
      '{app}に何が作れるか聞いて',
      '{app}で手持ちの食材を使って',
    ],
    importLink: [
      '{app}でリンクを取り込んで',
      '{app}にレシピを取り込んで',
      '{app}で動画を取り込んで',
    ],
    search: ['{app}で検索', '{app}でレシピを探して', '{app}でマイレシピを検索'],
    openRecipe: ['{app}で{recipe}を開いて', '{app}で{recipe}を見せて', '{app}でレシピを開いて'],
    cookRecipe: ['{app}で{recipe}を作る', '{app}で{recipe}の作り方を教えて', '{app}で料理を始める'],
  },
  titles: {
    startRecipe: 'レシピを作成',
    describeDish: '料理をリクエスト',
    useIngredients: '手持ちの食材を使う',
    importLink: 'リンクを取り込む',
    search: 'レシピを検索',
    openRecipe: 'レシピを開く',
    cookRecipe: '調理を始める',
  },
  parameterLabels: {
    dish: '料理',
    ingredients: '食材',
    link: 'リンク',
    query: 'キーワード',
    recipe: 'レシピ',
  },
  questions: {
    dish: '何を作りたいですか？',
    ingredients: 'どんな食材がありますか？',
    query: '何をお探しですか？',
    recipe: 'どのレシピですか？',
  },
  shortLabels: {
    startRecipe: '新しいレシピ',
    useIngredients: '食材から',
    importLink: 'リンクから',
  },
  recipeUnavailable: 'このレシピはもうこの端末にありません',
};
