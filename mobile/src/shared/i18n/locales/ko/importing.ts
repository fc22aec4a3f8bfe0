export const importing = {
  title: '영상 가져오기',
  heading: '맛있는 걸 발견하셨나요?',
  link: 'Instagram 링크',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: '붙여넣기',
  clipboardEmpty: '붙여넣을 내용이 없어요. 먼저 Instagram에서 링크를 복사해 주세요.',
  submit: '레시피 가져오기',
  submitAgain: '다시 가져오기',
  alreadyImported: '이미 가져온 영상이에요',
  openExisting: '레시피 열기',
  tryAnother: '다른 링크로 시도',
  queued: '준비하고 있어요',
  offline: '오프라인 상태예요. 가져오기는 계속되고, 다시 연결되면 초안이 도착해요.',
  canLeave: '화면을 나가도 괜찮아요. 완성되면 초안에 넣어 둘게요.',
  shareWaiting: '연결을 기다리는 중',
  shareReady: '가져올 준비 완료',
  hint: {
    title: 'Instagram에서 바로 공유해도 돼요',
    open: '릴스 열기',
    share: '공유 누르기',
    choose: 'Tamarindo 선택',
  },
  linkProblems: {
    no_link: 'Instagram 릴스나 영상 게시물의 링크를 붙여넣어 주세요.',
    not_https: '링크는 https://로 시작해야 해요.',
    other_site: 'Instagram 링크가 아니에요. 릴스나 영상 게시물의 링크를 붙여넣어 주세요.',
    profile: '프로필 링크예요. 영상을 하나 열고 그 링크를 복사해 주세요.',
    story: '스토리 링크는 가져올 수 없어요. 릴스나 영상 게시물을 이용해 주세요.',
    audio: '오디오 링크예요. 릴스를 하나 열고 그 링크를 복사해 주세요.',
    not_a_post: '이 Instagram 링크는 릴스나 영상 게시물이 아니에요.',
  },
  stages: {
    fetching: {
      name: '불러오기',
      heading: '영상을 불러오고 있어요',
      task: '영상과 캡션 받아 오기',
      result: '게시물을 찾았어요',
    },
    listening: { name: '듣기', heading: '설명을 듣고 있어요', task: '말하는 내용 받아 적기' },
    watching: {
      name: '보기',
      heading: '영상을 보고 있어요',
      task: '장면과 자막 살펴보기',
      result: '다 살펴봤어요',
    },
    writing: {
      name: '쓰기',
      heading: '레시피를 쓰고 있어요',
      task: '분량, 조리 순서, 타이머',
      result: '초안이 준비됐어요',
    },
  },
  speech: {
    heard: '설명을 들었어요',
    none: '말소리가 없는 영상이에요',
    failed: '이번에는 듣지 못했어요',
  },
  failures: {
    private: {
      reason: '비공개 게시물이에요',
      advice: '공개 게시물만 가져올 수 있어요. 레시피를 볼 수 있다면 요리를 직접 설명해 주세요.',
    },
    removed: {
      reason: '볼 수 없는 게시물이에요',
      advice:
        '삭제됐거나 비공개로 바뀌었을 수 있어요. Instagram에서 링크가 열리는지 확인해 주세요.',
    },
    restricted: {
      reason: '제한된 게시물이에요',
      advice: 'Instagram에 로그인한 일부 사용자에게만 보이는 게시물이라 가져올 수 없어요.',
    },
    not_a_post: {
      reason: '영상 링크가 아니에요',
      advice: 'Instagram에서 릴스를 열고 링크를 복사한 뒤 다시 시도해 주세요.',
    },
    unreadable_video: {
      reason: '영상을 재생하지 못했어요',
      advice: '파일이 손상된 것 같아요. 다시 시도하거나 다른 영상을 이용해 주세요.',
    },
    too_long: {
      reason: '영상이 너무 길어요',
      advice: '10분 이하의 영상만 가져올 수 있어요. 더 짧은 영상으로 시도해 주세요.',
    },
    too_large: {
      reason: '영상 용량이 너무 커요',
      advice: '처리할 수 있는 파일 크기를 넘었어요. 더 짧은 영상으로 시도해 주세요.',
    },
    no_recipe: {
      reason: '레시피를 찾지 못했어요',
      advice:
        '이 게시물에서는 만들 요리를 찾지 못했어요. 다른 영상으로 시도하거나 레시피를 직접 써 보세요.',
    },
    instagram_blocked: {
      reason: 'Instagram에 접근할 수 없어요',
      advice: '지금 Instagram이 요청을 제한하고 있어요. 몇 분 뒤에 다시 시도해 주세요.',
    },
    download_failed: {
      reason: '영상을 다운로드하지 못했어요',
      advice: 'Instagram에 연결하지 못했어요. 다시 시도해 주세요.',
    },
    ai_unavailable: {
      reason: '어시스턴트를 이용할 수 없어요',
      advice: '게시물은 불러왔지만 레시피를 쓰지 못했어요. 잠시 후 다시 시도해 주세요.',
    },
    timeout: {
      reason: '시간이 너무 오래 걸렸어요',
      advice: '가져오기를 멈췄어요. 다시 시도해 주세요.',
    },
    server_error: {
      reason: '가져오기가 중단됐어요',
      advice: '서비스에 문제가 생겼어요. 다시 시도해 주세요.',
    },
  },
};

export const evidence = {
  caption: { tag: '캡션', explanation: '작성자가 캡션이나 댓글에 쓴 내용이에요.' },
  heard: { tag: '음성 {{time}}', explanation: '영상 {{time}}쯤에 말하는 내용이에요.' },
  seen: { tag: '화면 {{time}}', explanation: '영상 {{time}}에 나오는 내용이에요.' },
  estimated: {
    tag: '추정',
    explanation: '게시물에서 분량을 찾지 못해 추정했어요. 맛을 보면서 조절해 주세요.',
  },
  frame: '영상 {{time}} 장면',
};
