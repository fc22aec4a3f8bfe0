import { joinPhrases } from '../../join-phrases';

export const signIn = {
  tagline: '見つけて、シェアして、作るだけ。料理のリールが、そのまま作れるレシピになります。',
  email: 'メールアドレス',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'you@example.comのような形式で入力してください。',
  submit: 'ログイン',
  codeHint: '6桁のコードをメールでお送りします。パスワードは不要です。',
  aiConsent:
    'ログインすると、リクエストと取り込んだ動画が外部のAIサービスに送られることに同意したものとみなされます。',
  openIntro: '使い方を見る',
  checkEmail: joinPhrases('メールを', 'ご確認ください'),
  codeSent: '{{email}}にコードを送信しました。有効期限は10分です。',
  code: '6桁のコード',
  incompleteCode: 'メールに記載された6桁の数字を入力してください。',
  wrongCode: '最新のメールに記載されたコードをご確認ください。',
  verify: '続ける',
  resend: 'コードを再送信',
  codeResent: '新しいコードを送信しました。',
  changeEmail: 'アドレスを変更',
};

export const intro = {
  skip: 'スキップ',
  start: 'はじめる',
  share: {
    title: 'リールをシェア、\nそのままレシピに',
    message:
      'Tamarindoが音声と映像からレシピを書き起こします。分量の根拠もひとつずつ確認できます。',
  },
  chat: {
    title: 'リクエストして、\n自分好みに',
    message:
      '食べたいものや残り物からレシピを作れます。ベジタリアン向け、2倍の量、辛さ控えめも頼むだけ。',
  },
  cook: {
    title: '1ステップずつ、\n迷わず調理',
    message:
      '大きな文字で、必要な分量もひと目でわかります。タイマーはアプリを閉じていても鳴ります。',
  },
};

export const settings = {
  title: '設定',
  theme: 'テーマ',
  themes: { fresh: 'さわやか', warm: 'ぬくもり', mono: 'モノクロ', ocean: '海' },
  mode: '外観モード',
  modes: { light: 'ライト', dark: 'ダーク', system: 'システム' },
  language: '言語',
  notifications: '通知',
  notificationStates: {
    granted: '許可済み',
    denied: 'オフ',
    undetermined: '未設定',
    inexact: '遅れる場合あり',
  },
  export: 'レシピを書き出す',
};

export const account = {
  title: 'アカウント',
  displayName: '表示名',
  signedInAs: '{{email}}でログイン中',
  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutMessage:
    'レシピはアカウントに保存されています。この端末からはレシピとタイマーが削除されます。',
  unsyncedChanges_other:
    '{{count}}件の変更がまだアカウントに同期されていません。今ログアウトすると失われます。',
  delete: 'アカウントを削除',
  deleteTitle: joinPhrases('アカウントを', '削除しますか？'),
  deleteMessage:
    'レシピ、下書き、チャット、画像、利用データがすべて削除され、すべての端末からログアウトします。この操作は取り消せません。',
  deleteConfirm: 'すべて削除',
};

export const voice = {
  title: '音声ショートカット',
  headings: { ios: 'SiriでTamarindoを使う', android: '音声アシスタントでTamarindoを使う' },
  pronunciation: '読み方は「{{pronunciation}}」です。',
  otherNames: 'Siriには「{{first}}」「{{second}}」「{{third}}」でも通じます。',
  try: '試す',
  tryLabel: '試す：{{text}}',
  results: {
    open: 'マイレシピを開きます',
    startRecipe: '「リクエストから作る」を開きます',
    describeDish: '食べたいものから作ります',
    useIngredients: '手持ちの食材から作ります',
    importLink: '「動画を取り込む」を開きます',
    search: 'レシピを検索します',
    openRecipe: 'レシピを開きます',
    cookRecipe: '調理モードで開きます',
  },
  notes: {
    ios: 'Siriはアプリの言語にかかわらず、Siriに設定された言語で聞き取ります。',
    android:
      'アプリを開く以外の操作にはGoogle アシスタントが必要で、Geminiでは動作しない場合があります。アプリのアイコンを長押ししてレシピを作成することもできます。',
  },
};

export const privacy = {
  title: '使用状況と診断情報',
  switch: joinPhrases('使用状況と', 'クラッシュ', 'レポートを', '共有'),
  topics: {
    usage: {
      title: 'オンにすると共有される情報',
      text: '使った機能と、アプリがクラッシュした箇所です。レシピやチャットは含まれません。情報はアカウントに関連付けられ、Tamarindoのサーバーにのみ送信され、90日後に削除されます。',
    },
    account: {
      title: 'アカウントに保存される情報',
      text: 'メールアドレス、名前、設定、レシピとそのチャットや画像、取り込んだリンクです。',
    },
    ai: {
      title: 'AIサービスに送られる情報',
      text: 'リクエストの内容と、表示中の下書き、その最近のチャットです。取り込みの際は、動画の音声、一部の場面の画像、キャプション、投稿者のコメントが送られます。メールアドレスや名前は送られません。',
    },
    control: {
      title: 'データはご自身で管理できます',
      text: '広告やトラッカーはありません。レシピの書き出しやアカウントの削除は、いつでも「設定」から行えます。',
    },
  },
};

export const about = {
  title: 'このアプリについて',
  version: 'バージョン {{version}}',
  licenses: 'ライセンス',
  nutritionCredit:
    '栄養成分は推定値です。食品データはUSDA National Nutrient Database for Standard Reference, Release 28と照合しています。',
};
