export const create = {
  newRecipe: '새 레시피',
  actions: {
    import: { title: '링크 붙여넣기', hint: 'Instagram 영상에서 가져와요' },
    describe: { title: '요리 설명하기', hint: '먹고 싶은 음식을 알려 주세요' },
    ingredients: { title: '내 재료 사용하기', hint: '집에 있는 재료로 요리해요' },
  },
  submit: '레시피 만들기',
  writeMyself: '직접 쓰기',
  requestsLeft: '오늘 요청 {{limit}}회 중 {{remaining}}회 남음',
  offline: '오프라인 상태예요. 가져오기와 어시스턴트는 인터넷 연결이 필요해요.',
};

export const describe = {
  heading: '어떤 음식이 당기세요?',
  placeholder: '아이들도 잘 먹는 레몬 크림 파스타, 견과류 없이',
  emptyPrompt: '만들고 싶은 요리를 입력해 주세요.',
  ideas: '이런 요리는 어때요?',
};

export const pantry = {
  heading: '어떤 재료가 있나요?',
  placeholder: '달걀, 시금치, 페타 치즈',
  hint: '재료를 입력하거나 목록을 붙여넣어 주세요. 소금, 후추, 식용유 같은 기본 재료만 있다고 보고, 더 필요한 재료는 따로 표시해 드려요.',
  add: '목록에 추가',
  remove: '{{name}} 삭제',
  emptyList: '재료를 하나 이상 추가해 주세요.',
  tooMany: '재료가 너무 많아요. {{limit}}개까지 넣을 수 있어요.',
  itemTooLong: '{{limit}}자가 넘는 재료가 있어요. 재료는 쉼표로 구분해 주세요.',
};

export const wishes = {
  diet: '식단',
  diets: {
    vegetarian: '채식',
    vegan: '비건',
    'gluten-free': '글루텐 프리',
    'dairy-free': '유제품 제외',
    'nut-free': '견과류 제외',
  },
  readyIn: '조리 시간',
  anyServings: '상관없음',
};

export const editor = {
  title: '초안',
  untitled: '나의 레시피',
  preview: '초안 미리보기',
  expand: '미리보기 펼치기',
  collapse: '미리보기 접기',
  editHint: '수정 화면을 열어요',
  saving: '저장 중…',
  autosaved: '자동 저장됨',
  save: '레시피북에 저장',
  replaceTitle: '최신 버전을 덮어쓸까요?',
  replaceMessage:
    '이 초안을 시작한 뒤에 저장된 레시피가 바뀌었어요. 저장하면 그 변경 내용을 덮어써요.',
  replaceConfirm: '덮어쓰기',
  unsavedChanges: '저장 안 된 변경',
  undo: '마지막 변경 되돌리기',
  discard: '버리기',
  discardTitle: '이 초안을 버릴까요?',
  discardMessage: '초안과 채팅이 삭제돼요.',
  discardEditMessage: '변경 사항이 사라져요. 저장된 레시피는 그대로 유지돼요.',
  discardConfirm: '초안 버리기',
  add: { ingredients: '재료 추가', steps: '단계 추가' },
  changes: { added: '추가', removed: '삭제', changed: '변경' },
  toBuy: '구매 필요',
};

export const chat = {
  thread: '채팅',
  message: '메시지',
  placeholder: '어떻게 바꿔 볼까요?',
  placeholderWithoutDraft: '어떤 레시피가 필요하세요?',
  send: '보내기',
  greeting: '바꾸고 싶은 점을 알려 주세요. 원하는 줄을 눌러 직접 수정할 수도 있어요.',
  thinking: '생각하는 중…',
  writing: '레시피 쓰는 중…',
  stillWriting: '계속 작성하고 있어요. 완성되면 초안에 넣어 둘게요.',
  notWritten: '레시피를 작성하지 못했어요',
  slow: '평소보다 오래 걸리고 있어요.',
  undone: '마지막 변경을 되돌렸어요.',
  showEarlier: '이전 메시지 보기',
  keepQuestion: '이 초안을 보관할까요?',
  nextEitherWay: '어느 쪽을 골라도 ‘{{title}}’ 레시피로 넘어가요.',
  keepDraft: '초안 보관',
};

export const forms = {
  editDetails: '기본 정보 수정',
  editIngredient: '재료 수정',
  editStep: '단계 수정',
  title: '요리 이름',
  prepMinutes: '준비(분)',
  cookMinutes: '조리(분)',
  scaleAmounts: '분량도 함께 조절',
  name: '재료',
  amount: '분량',
  unit: '단위',
  note: '메모',
  instruction: '조리 방법',
  timerMinutes: '타이머(분)',
  stepIngredients: '이 단계에 쓰는 재료',
  removeIngredient: '재료 삭제',
  removeStep: '단계 삭제',
  required: '꼭 입력해야 하는 항목이에요.',
  numberProblems: {
    not_a_number: '2, 1.5, 1 1/2처럼 숫자로 입력해 주세요.',
    ambiguous: '두 가지로 읽힐 수 있는 숫자예요. 1500이나 1.5처럼 입력해 주세요.',
    out_of_range: '숫자가 너무 작거나 너무 커요.',
  },
};
