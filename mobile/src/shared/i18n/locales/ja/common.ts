export const common = {
  back: '戻る',
  backToRecipes: 'マイレシピに戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  dismiss: '非表示',
  done: '完了',
  loading: '読み込み中',
  next: '次へ',
  off: 'オフ',
  on: 'オン',
  quoted: '「{{text}}」',
  retry: '再試行',
  tooLong: '長すぎます。{{limit}}文字以内で入力してください。',
};

export const errors = {
  network: 'Tamarindoに接続できませんでした。通信環境を確認して、もう一度お試しください。',
  storage_failed: 'この端末に保存できませんでした。空き容量を増やして、もう一度お試しください。',
  draft_changed: '途中で下書きが変更されたため、返信の内容は反映されませんでした。',
  invalid_request:
    'リクエストを受け付けられませんでした。入力内容を確認して、もう一度お試しください。',
  invalid_link: 'Instagramの動画のリンクではありません。',
  invalid_code:
    'コードが間違っているか、有効期限が切れています。入力し直すか、コードを再送信してください。',
  unauthorized: 'セッションが終了しました。もう一度ログインしてください。',
  not_found: 'この項目はもうありません。',
  recipe_deleted: 'このレシピは削除されました。',
  payload_too_large: '大きすぎて送信できません。短くして、もう一度お試しください。',
  rate_limited: '試行回数が上限に達しました。',
  daily_limit: '本日のリクエスト回数を使い切りました。',
  service_limit: 'アシスタントの本日の受付は終了しました。',
  recipe_limit: 'レシピ帳がいっぱいです。新しいレシピを同期するには、いくつか削除してください。',
  import_limit: 'すでに複数の動画を取り込み中です。どれかが終わるまでお待ちください。',
  mail_unavailable: 'メールを送信できませんでした。しばらくしてからお試しください。',
  ai_unavailable: '現在アシスタントを利用できません。しばらくしてからお試しください。',
  ai_timeout: 'アシスタントが時間内に応答しませんでした。もう一度お試しください。',
  ai_refused: 'アシスタントはこの内容にお応えできません。言い方を変えてお試しください。',
  ai_invalid_reply: 'レシピをうまく作成できませんでした。もう一度お試しください。',
  wishes_not_met:
    '食事スタイルや避けたい食材の条件に合わなかったため、レシピの提案を見送りました。もう一度お試しください。',
  service_unavailable: '現在Tamarindoが応答していません。しばらくしてからお試しください。',
  internal_error: 'サービス側で問題が発生しました。もう一度お試しください。',
};

export const time = {
  hours: '{{value}}時間',
  minutes: '{{value}}分',
  seconds: '{{value}}秒',
  separator: '',
  resetsToday: '上限は今日の{{time}}にリセットされます。',
  resetsTomorrow: '上限は明日の{{time}}にリセットされます。',
};

export const crash = {
  title: '吹きこぼれてしまいました',
  message: 'アプリで問題が発生しました。レシピと下書きは残っています。',
};
