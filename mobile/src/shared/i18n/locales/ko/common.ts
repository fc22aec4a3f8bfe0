export const common = {
  back: '뒤로',
  backToRecipes: '내 레시피로 돌아가기',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  dismiss: '숨기기',
  done: '완료',
  loading: '불러오는 중',
  next: '다음',
  off: '꺼짐',
  on: '켜짐',
  quoted: '“{{text}}”',
  retry: '다시 시도',
  tooLong: '너무 길어요. {{limit}}자 이내로 입력해 주세요.',
};

export const errors = {
  network: 'Tamarindo에 연결하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  storage_failed: '이 기기에 저장하지 못했어요. 저장 공간을 확보하고 다시 시도해 주세요.',
  draft_changed: '그사이 초안이 바뀌어서 답변을 반영하지 않았어요.',
  invalid_request: '요청을 처리하지 못했어요. 입력한 내용을 확인하고 다시 시도해 주세요.',
  invalid_link: 'Instagram 영상 링크가 아니에요.',
  invalid_code: '코드가 틀렸거나 만료됐어요. 다시 입력하거나 새 코드를 받아 주세요.',
  unauthorized: '세션이 만료됐어요. 다시 로그인해 주세요.',
  not_found: '더 이상 없는 항목이에요.',
  recipe_deleted: '삭제된 레시피예요.',
  payload_too_large: '내용이 너무 많아 보낼 수 없어요. 줄여서 다시 시도해 주세요.',
  rate_limited: '시도 횟수가 너무 많아요.',
  daily_limit: '오늘 요청 횟수를 모두 썼어요.',
  service_limit: '오늘은 어시스턴트 이용이 마감됐어요.',
  recipe_limit: '레시피북이 가득 찼어요. 새 레시피를 동기화하려면 몇 개를 삭제해 주세요.',
  import_limit: '이미 여러 영상을 가져오고 있어요. 하나가 끝날 때까지 기다려 주세요.',
  mail_unavailable: '이메일을 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
  ai_unavailable: '지금은 어시스턴트를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
  ai_timeout: '어시스턴트의 답변이 너무 오래 걸렸어요. 다시 시도해 주세요.',
  ai_refused: '어시스턴트가 도와드릴 수 없는 내용이에요. 다르게 표현해 보세요.',
  ai_invalid_reply: '레시피가 제대로 만들어지지 않았어요. 다시 시도해 주세요.',
  wishes_not_met:
    '식단에 맞지 않거나 피하는 재료가 들어 있어서 레시피를 제외했어요. 다시 시도해 주세요.',
  service_unavailable: '지금 Tamarindo가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
  internal_error: '서비스에 문제가 생겼어요. 다시 시도해 주세요.',
};

export const time = {
  hours: '{{value}}시간',
  minutes: '{{value}}분',
  seconds: '{{value}}초',
  separator: ' ',
  resetsToday: '한도는 오늘 {{time}}에 초기화돼요.',
  resetsTomorrow: '한도는 내일 {{time}}에 초기화돼요.',
};

export const crash = {
  title: '앗, 냄비가 끓어 넘쳤어요',
  message: '앱에 문제가 생겼어요. 레시피와 초안은 그대로 있어요.',
};
