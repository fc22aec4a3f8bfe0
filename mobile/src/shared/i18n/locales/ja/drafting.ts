import { joinPhrases } from '../../join-phrases';

export const create = {
  newRecipe: '新しいレシピ',
  actions: {
    import: { title: joinPhrases('リンクから', '作る'), hint: 'Instagramの動画を取り込む' },
    describe: { title: joinPhrases('リクエスト', 'から作る'), hint: '食べたい料理を伝える' },
    ingredients: { title: joinPhrases('ある食材で', '作る'), hint: '手持ちの食材を使う' },
  },
  submit: 'レシピを作成',
  writeMyself: '自分で書く',
  requestsLeft: '本日のリクエスト：残り{{remaining}}回（{{limit}}回中）',
  offline: 'オフラインです。取り込みとアシスタントにはインターネット接続が必要です。',
};

export const describe = {
  heading: '何が食べたいですか？',
  placeholder: '子どもが喜ぶレモンクリームパスタ、ナッツなしで',
  emptyPrompt: '作りたい料理を入力してください。',
  ideas: '迷ったらこちら',
};

export const pantry = {
  heading: 'どんな食材がありますか？',
  placeholder: '卵、ほうれん草、フェタチーズ',
  hint: '食材を入力するか、リストを貼り付けてください。塩、こしょう、油などの基本の調味料以外に必要なものがあれば、印を付けてお知らせします。',
  add: 'リストに追加',
  remove: '{{name}}を削除',
  emptyList: '食材を1つ以上追加してください。',
  tooMany: '食材が多すぎます。{{limit}}個以内にしてください。',
  itemTooLong: '{{limit}}文字を超える食材があります。食材は「、」で区切ってください。',
};

export const wishes = {
  diet: '食事スタイル',
  diets: {
    vegetarian: 'ベジタリアン',
    vegan: 'ヴィーガン',
    'gluten-free': 'グルテンフリー',
    'dairy-free': '乳製品なし',
    'nut-free': 'ナッツなし',
  },
  readyIn: '調理時間',
  anyServings: 'おまかせ',
};

export const editor = {
  title: '下書き',
  untitled: 'わたしのレシピ',
  preview: '下書きのプレビュー',
  expand: 'プレビューを広げる',
  collapse: 'プレビューをたたむ',
  editHint: '編集画面を開きます',
  saving: '保存中…',
  autosaved: '自動保存済み',
  save: 'レシピ帳に保存',
  replaceTitle: joinPhrases('新しい内容を', '上書きしますか？'),
  replaceMessage:
    'この下書きを作ったあとに、保存済みのレシピが変更されました。保存するとその変更は上書きされます。',
  replaceConfirm: '上書きする',
  unsavedChanges: '未保存の変更',
  undo: '直前の変更を取り消す',
  discard: '破棄',
  discardTitle: joinPhrases('この下書きを', '破棄しますか？'),
  discardMessage: '下書きとそのチャットが削除されます。',
  discardEditMessage: '変更内容は破棄されます。保存済みのレシピはそのまま残ります。',
  discardConfirm: '下書きを破棄',
  add: { ingredients: '材料を追加', steps: '手順を追加' },
  changes: { added: '追加', removed: '削除', changed: '変更' },
  toBuy: '買い足し',
};

export const chat = {
  thread: 'チャット',
  message: 'メッセージ',
  placeholder: '変えたいところを入力…',
  placeholderWithoutDraft: '作りたい料理を入力…',
  send: '送信',
  greeting: '変えたいところを教えてください。行をタップして直接編集することもできます。',
  thinking: '考え中…',
  writing: 'レシピを作成中…',
  stillWriting: '作成を続けています。できたレシピは「下書き」に入ります。',
  notWritten: 'レシピを作成できませんでした',
  slow: 'いつもより時間がかかっています。',
  undone: '直前の変更を取り消しました。',
  showEarlier: '以前のメッセージを表示',
  keepQuestion: 'この下書きを残しますか？',
  nextEitherWay: 'どちらを選んでも、次は「{{title}}」に進みます。',
  keepDraft: '下書きを残す',
};

export const forms = {
  editDetails: '基本情報を編集',
  editIngredient: '材料を編集',
  editStep: '手順を編集',
  title: '料理名',
  prepMinutes: '下準備（分）',
  cookMinutes: '調理（分）',
  scaleAmounts: '分量も合わせて調整',
  name: '材料名',
  amount: '分量',
  unit: '単位',
  note: 'メモ',
  instruction: '手順の内容',
  timerMinutes: 'タイマー（分）',
  stepIngredients: 'この手順で使う材料',
  removeIngredient: '材料を削除',
  removeStep: '手順を削除',
  required: 'この項目は必須です。',
  numberProblems: {
    not_a_number: '2、1.5、1 1/2のように数値を入力してください。',
    ambiguous: '2通りに読める数値です。1500や1.5のように入力してください。',
    out_of_range: '数値が小さすぎるか、大きすぎます。',
  },
};
