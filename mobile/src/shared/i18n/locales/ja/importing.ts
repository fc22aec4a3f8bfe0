import { joinPhrases } from '../../join-phrases';

export const importing = {
  title: '動画を取り込む',
  heading: joinPhrases('気になる料理は', 'ありましたか？'),
  link: 'Instagramのリンク',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'ペースト',
  clipboardEmpty: 'ペーストする内容がありません。先にInstagramでリンクをコピーしてください。',
  submit: 'レシピにする',
  submitAgain: 'もう一度取り込む',
  alreadyImported: 'この動画は取り込み済みです',
  openExisting: 'レシピを開く',
  tryAnother: '別のリンクを試す',
  queued: '準備しています',
  offline: 'オフラインです。取り込みは続いており、接続が戻ると下書きが届きます。',
  canLeave: 'この画面を離れても大丈夫です。できたレシピは「下書き」に入ります。',
  shareWaiting: '接続を待っています',
  shareReady: '取り込みできます',
  hint: {
    title: 'Instagramから直接シェアするには',
    open: 'リールを開く',
    share: 'シェア',
    choose: 'Tamarindoを選ぶ',
  },
  linkProblems: {
    no_link: 'Instagramのリールか動画投稿のリンクを貼り付けてください。',
    not_https: 'https://で始まるリンクを入力してください。',
    other_site: 'Instagramのリンクではありません。リールか動画投稿のリンクを貼り付けてください。',
    profile: 'プロフィールのリンクです。動画を開いて、そのリンクをコピーしてください。',
    story: 'ストーリーズのリンクは取り込めません。リールか動画投稿を使ってください。',
    audio: '音源のリンクです。リールを開いて、そのリンクをコピーしてください。',
    not_a_post: 'このInstagramのリンクは、リールや動画投稿ではありません。',
  },
  stages: {
    fetching: {
      name: '取得',
      heading: '動画を取得しています',
      task: '動画とキャプションを取得',
      result: '投稿が見つかりました',
    },
    listening: {
      name: '聞き取り',
      heading: '説明を聞いています',
      task: '話している内容を書き起こし',
    },
    watching: {
      name: '映像の確認',
      heading: '動画を見ています',
      task: '場面やテロップをチェック',
      result: '確認しました',
    },
    writing: {
      name: '作成',
      heading: 'レシピを書いています',
      task: '分量、手順、タイマー',
      result: '下書きができました',
    },
  },
  speech: {
    heard: '説明を聞き取りました',
    none: 'この動画に話し声はありません',
    failed: '今回は聞き取れませんでした',
  },
  failures: {
    private: {
      reason: 'この投稿は非公開です',
      advice:
        '取り込めるのは公開投稿のみです。レシピが見られる場合は、その内容をリクエストしてみてください。',
    },
    removed: {
      reason: 'この投稿は表示できません',
      advice:
        '削除されたか、非公開になった可能性があります。Instagramでリンクが開けるか確認してください。',
    },
    restricted: {
      reason: joinPhrases('この投稿には', '閲覧制限が', 'あります'),
      advice: 'Instagramにログインした一部の人にしか表示されないため、取り込めません。',
    },
    not_a_post: {
      reason: '動画のリンクではありません',
      advice: 'Instagramでリールを開いてリンクをコピーし、もう一度お試しください。',
    },
    unreadable_video: {
      reason: '動画を再生できませんでした',
      advice: 'ファイルが壊れているようです。もう一度試すか、別の動画を使ってください。',
    },
    too_long: {
      reason: '動画が長すぎます',
      advice: '取り込めるのは10分までの動画です。もっと短い動画でお試しください。',
    },
    too_large: {
      reason: '動画のサイズが大きすぎます',
      advice: 'ファイルサイズが上限を超えています。もっと短い動画でお試しください。',
    },
    no_recipe: {
      reason: joinPhrases('レシピが', '見つかりません', 'でした'),
      advice:
        'この投稿には作れる料理が見つかりませんでした。別の動画を試すか、自分でレシピを書いてみてください。',
    },
    instagram_blocked: {
      reason: joinPhrases('Instagramに', 'アクセス', 'できません'),
      advice: '現在Instagram側でアクセスが制限されています。数分後にもう一度お試しください。',
    },
    download_failed: {
      reason: joinPhrases('動画を', 'ダウンロード', 'できませんでした'),
      advice: 'Instagramへの接続に失敗しました。もう一度お試しください。',
    },
    ai_unavailable: {
      reason: joinPhrases('アシスタントを', '利用できません'),
      advice:
        '投稿は取得できましたが、レシピを作成できませんでした。しばらくしてからお試しください。',
    },
    timeout: {
      reason: '時間がかかりすぎました',
      advice: '取り込みを中止しました。もう一度お試しください。',
    },
    server_error: {
      reason: '取り込みが中断されました',
      advice: 'サービス側で問題が発生しました。もう一度お試しください。',
    },
  },
};

export const evidence = {
  caption: { tag: '投稿文', explanation: '投稿者がキャプションかコメントに書いている内容です。' },
  heard: { tag: '音声 {{time}}', explanation: '動画の{{time}}ごろに話している内容です。' },
  seen: { tag: '映像 {{time}}', explanation: '動画の{{time}}に映っている内容です。' },
  estimated: {
    tag: '推定',
    explanation:
      '投稿に分量が見つからなかったため、推定しています。味見をしながら調整してください。',
  },
  frame: '動画の{{time}}の場面',
};
