import type { VoiceLocale } from '../voice-locale';

export const ko: VoiceLocale = {
  displayName: 'Tamarindo',
  androidLabel: '타마린도',
  spokenName: '타마린도',
  pronunciation: '타마린도',
  otherNames: [
    { name: '타마린도', hint: '타마린도' },
    { name: '타마린도 레시피', hint: '타마린도 레시피' },
    { name: '타마린드', hint: '타마린드' },
  ],
  phrases: {
    open: ['{app} 열어 줘', '{app} 열기', '{app} 실행해 줘'],
    startRecipe: [
      '{app}에서 레시피 만들어 줘',
      '{app}에서 레시피 시작해 줘',
      '{app}에서 새 레시피 만들기',
      '{app}로 레시피 만들어 줘',
    ],
    describeDish: [
      '{app}에서 요리 설명하기',
      '{app}에서 레시피 추천해 줘',
      '{app}에 먹고 싶은 음식 말하기',
    ],
    useIngredients: [
      '{app}에서 내 재료로 레시피 만들어 줘',
      '{app}에서 내 재료 사용해 줘',
      '{app}로 냉장고 파먹기',
    ],
    importLink: ['{app}에서 링크 가져와 줘', '{app}로 레시피 가져와 줘', '{app}로 영상 가져와 줘'],
    search: ['{app}에서 검색해 줘', '{app}에서 레시피 찾아 줘', '{app}에서 내 레시피 검색'],
    openRecipe: [
      '{app}에서 {recipe} 열어 줘',
      '{app}에서 {recipe} 보여 줘',
      '{app}에서 레시피 열어 줘',
    ],
    cookRecipe: [
      '{app}로 {recipe} 요리하기',
      '{app}에서 {recipe} 요리 시작해 줘',
      '{app}로 요리 시작해 줘',
    ],
  },
  titles: {
    startRecipe: '레시피 만들기',
    describeDish: '요리 설명하기',
    useIngredients: '내 재료 사용하기',
    importLink: '링크 가져오기',
    search: '레시피 검색',
    openRecipe: '레시피 열기',
    cookRecipe: '요리 시작',
  },
  parameterLabels: {
    dish: '요리',
    ingredients: '재료',
    link: '링크',
    query: '검색어',
    recipe: '레시피',
  },
  questions: {
    dish: '어떤 요리를 만들고 싶으세요?',
    ingredients: '어떤 재료가 있나요?',
    query: '무엇을 찾으세요?',
    recipe: '어떤 레시피를 열까요?',
  },
  shortLabels: { startRecipe: '새 레시피', useIngredients: '내 재료', importLink: '링크 붙여넣기' },
  recipeUnavailable: '이 레시피는 더 이상 이 기기에 없어요',
};
