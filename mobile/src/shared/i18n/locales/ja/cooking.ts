import { joinPhrases } from '../../join-phrases';

export const cooking = {
  start: '調理を始める',
  resume: '調理を続ける',
  close: '調理モードを終了',
  progress: '手順 {{number}}/{{total}}',
  previous: '前へ',
  finish: 'できあがり',
  allDone: 'すべての手順が完了',
  finishedTitle: 'どうぞ召し上がれ！',
  finishedMessage: '{{title}}のできあがりです。',
};

export const timers = {
  title: 'タイマー',
  step: '手順{{number}}',
  start: '{{duration}}のタイマーを開始',
  set: 'タイマーをセット',
  showAll: 'すべてのタイマー（{{total}}）',
  pause: '一時停止',
  resume: '再開',
  cancel: 'タイマーをキャンセル',
  dismiss: 'タイマーを消す',
  addMinute: '+1分',
  addMinuteLabel: '1分増やす',
  removeMinuteLabel: '1分減らす',
  paused: '一時停止中',
  done: '終了',
  pillLabel: 'タイマー：{{status}}',
  finished: '時間になりました：{{title}}',
  limitReached:
    '同時に使えるタイマーは{{limit}}個までです。どれかをキャンセルしてから開始してください。',
  emptyTitle: joinPhrases('作動中の', 'タイマーは', 'ありません'),
  emptyMessage: 'レシピのどの手順からでも開始できます。',
  channelName: 'キッチンタイマー',
  notificationsOff: '通知がオフのため、タイマーはアプリ内でのみ鳴ります。',
  exactAlarmsOff:
    '「アラームとリマインダー」を許可してください。許可しないと、アプリを閉じている間はタイマーが遅れる場合があります。',
  openSettings: '設定',
};
