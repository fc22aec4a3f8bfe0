export const signIn = {
  tagline: '보고, 공유하고, 요리하세요. 어떤 요리 릴스든 따라 하기 쉬운 레시피가 돼요.',
  email: '이메일',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'you@example.com 형식으로 이메일 주소를 입력해 주세요.',
  submit: '로그인',
  codeHint: '이메일로 6자리 코드를 보내 드려요. 비밀번호는 필요 없어요.',
  aiConsent: '로그인하면 요청 내용과 가져온 영상을 외부 AI 서비스에 전달하는 데 동의하게 돼요.',
  openIntro: '사용 방법 보기',
  checkEmail: '이메일을 확인해 주세요',
  codeSent: '{{email}} 주소로 코드를 보냈어요. 10분 동안 쓸 수 있어요.',
  code: '6자리 코드',
  incompleteCode: '이메일로 받은 숫자 6자리를 입력해 주세요.',
  wrongCode: '가장 최근에 받은 이메일의 코드가 맞는지 확인해 주세요.',
  verify: '계속',
  resend: '코드 다시 받기',
  codeResent: '새 코드를 보냈어요.',
  changeEmail: '이메일 변경',
};

export const intro = {
  skip: '건너뛰기',
  start: '시작하기',
  share: {
    title: '릴스를 공유하면 레시피 완성',
    message: 'Tamarindo가 영상을 듣고 보며 받아 적고, 각 분량이 어디서 나왔는지도 알려 줘요.',
  },
  chat: {
    title: '설명만 하면 내 입맛대로',
    message:
      '먹고 싶은 음식이나 남은 재료로 시작하세요. 채식으로, 두 배로, 덜 맵게도 바꿀 수 있어요.',
  },
  cook: {
    title: '한 단계씩 차근차근 요리해요',
    message: '큰 글씨와 딱 맞는 분량, 앱을 닫아도 울리는 타이머가 함께해요.',
  },
};

export const settings = {
  title: '설정',
  theme: '테마',
  themes: { fresh: '산뜻', warm: '포근', mono: '모노', ocean: '바다' },
  mode: '화면 모드',
  modes: { light: '라이트', dark: '다크', system: '시스템' },
  language: '언어',
  notifications: '알림',
  notificationStates: {
    granted: '허용됨',
    denied: '꺼짐',
    undetermined: '설정 안 됨',
    inexact: '늦을 수 있음',
  },
  export: '내 레시피 내보내기',
};

export const account = {
  title: '계정',
  displayName: '표시 이름',
  signedInAs: '{{email}} 계정으로 로그인됨',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutMessage: '레시피는 계정에 안전하게 보관돼요. 이 기기에서는 레시피와 타이머가 삭제돼요.',
  unsyncedChanges_other:
    '변경 사항 {{count}}개가 아직 계정에 동기화되지 않았어요. 지금 로그아웃하면 사라져요.',
  delete: '계정 삭제',
  deleteTitle: '계정을 삭제할까요?',
  deleteMessage:
    '레시피, 초안, 채팅, 사진, 사용 데이터가 모두 삭제되고 모든 기기에서 로그아웃돼요. 삭제하면 되돌릴 수 없어요.',
  deleteConfirm: '모두 삭제',
};

export const voice = {
  title: '음성 단축어',
  headings: { ios: 'Siri로 Tamarindo 사용하기', android: '음성 비서로 Tamarindo 사용하기' },
  pronunciation: '‘{{pronunciation}}’라고 발음해요.',
  otherNames: 'Siri는 ‘{{first}}’, ‘{{second}}’, ‘{{third}}’도 알아들어요.',
  try: '해 보기',
  tryLabel: '해 보기: {{text}}',
  results: {
    open: '‘내 레시피’를 열어요',
    startRecipe: '‘요리 설명하기’를 열어요',
    describeDish: '먹고 싶은 음식으로 시작해요',
    useIngredients: '가지고 있는 재료로 시작해요',
    importLink: '‘영상 가져오기’를 열어요',
    search: '내 레시피를 검색해요',
    openRecipe: '레시피를 열어요',
    cookRecipe: '요리 모드로 열어요',
  },
  notes: {
    ios: 'Siri는 앱 언어와 상관없이 Siri에 설정된 언어로 알아들어요.',
    android:
      '앱 열기 외의 기능에는 Google 어시스턴트가 필요하고, Gemini에서는 작동하지 않을 수 있어요. 앱 아이콘을 길게 터치해 레시피를 시작할 수도 있어요.',
  },
};

export const privacy = {
  title: '사용 및 진단',
  switch: '사용 데이터 및 오류 보고서 공유',
  topics: {
    usage: {
      title: '켜면 공유되는 정보',
      text: '어떤 기능을 썼는지와 앱이 어디서 멈췄는지만 공유하고, 레시피나 채팅은 공유하지 않아요. 이 정보는 계정에 연결되며, Tamarindo 서버로만 전송되고 90일 뒤에 삭제돼요.',
    },
    account: {
      title: '계정에 보관되는 정보',
      text: '이메일 주소, 이름, 설정, 레시피와 그 채팅 및 사진, 가져온 링크가 보관돼요.',
    },
    ai: {
      title: 'AI 서비스에 전달되는 정보',
      text: '요청한 내용과 화면에 열린 초안, 그 초안의 최근 채팅이 전달돼요. 영상을 가져올 때는 소리, 일부 장면, 캡션, 작성자의 댓글이 전달돼요. 이메일 주소와 이름은 전달되지 않아요.',
    },
    control: {
      title: '내 정보는 내가 관리해요',
      text: '광고도 추적기도 없어요. 언제든지 설정에서 레시피를 내보내거나 계정을 삭제할 수 있어요.',
    },
  },
};

export const about = {
  title: '앱 정보',
  version: '버전 {{version}}',
  licenses: '라이선스',
  nutritionCredit:
    '영양 정보는 추정치예요. 식품 데이터는 USDA National Nutrient Database for Standard Reference, Release 28 자료와 대조했어요.',
};
