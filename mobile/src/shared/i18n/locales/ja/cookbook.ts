import { joinPhrases } from '../../join-phrases';

export const cookbook = {
  title: 'マイレシピ',
  search: '料理名や材料で検索',
  clearSearch: '検索をクリア',
  tabs: { saved: '保存済み', created: '自作', drafts: '下書き' },
  matchesInTab_other: '「{{tab}}」に{{count}}件',
  conflictKept:
    '「{{title}}」は別の端末で変更されました。この端末で編集した内容は「下書き」にあります。',
  empty: {
    all: {
      title: joinPhrases('レシピは', 'まだありません'),
      message:
        '料理のリールをTamarindoにシェアするか、食べたいものや冷蔵庫の食材から作ってみましょう。',
    },
    saved: {
      title: joinPhrases('保存したレシピは', 'まだありません'),
      message: '下書きを開いて「レシピ帳に保存」をタップすると、ここに表示されます。',
    },
    created: {
      title: joinPhrases('自作のレシピは', 'まだありません'),
      message: 'リクエストしたレシピや自分で書いたレシピは、保存するとここに表示されます。',
    },
    drafts: { title: '下書きはありません', message: '作成途中のレシピがここに表示されます。' },
    search: {
      title: joinPhrases('ここには', '見つかりません', 'でした'),
      message: '別のキーワードや材料名で検索してみてください。',
    },
  },
};

export const recipe = {
  ingredients: '材料',
  steps: '作り方',
  servings_other: '{{count}}人分',
  fewerServings: '人数を減らす',
  moreServings: '人数を増やす',
  calories: '{{value}}kcal',
  facts: {
    prep: '下準備',
    cook: '調理',
    servings: '人数',
    difficulty: '難易度',
    kcal: 'kcal',
    protein: 'たんぱく質',
    carbs: '炭水化物',
    fat: '脂質',
  },
  difficulties: { easy: '簡単', medium: '普通', hard: '難しい' },
  perServing: '1人分あたり',
  estimated: '推定値',
  toTaste: '適量',
  ingredientLine: '{{name}} {{amount}}',
  lineWithNote: '{{line}}（{{note}}）',
  credit: 'Instagramの@{{handle}}さんの投稿より',
  edit: 'アシスタントで編集',
  openSource: '元の動画を開く',
  share: 'テキストで共有',
  moreActions: 'その他の操作',
  deleteTitle: joinPhrases('このレシピを', '削除しますか？'),
  deleteMessage: '「{{title}}」とそのチャットが、すべての端末から削除されます。',
  deleteConfirm: 'レシピを削除',
  wasDeleted: 'レシピは削除されました',
};

export const units = {
  g: '{{amount}}g',
  kg: '{{amount}}kg',
  oz: '{{amount}}オンス',
  lb: '{{amount}}ポンド',
  ml: '{{amount}}ml',
  l: '{{amount}}L',
  floz: '{{amount}}液量オンス',
  tbsp_other: '大さじ{{amount}}',
  tsp_other: '小さじ{{amount}}',
  cup_other: '{{amount}}カップ',
  pinch_other: '{{amount}}つまみ',
  clove_other: '{{amount}}かけ',
  slice_other: '{{amount}}枚',
  can_other: '{{amount}}缶',
  bunch_other: '{{amount}}束',
  sprig_other: '{{amount}}枝',
  stalk_other: '{{amount}}本',
  handful_other: '{{amount}}つかみ',
  sheet_other: '{{amount}}枚',
  package_other: '{{amount}}パック',
  custom: '{{amount}}{{unit}}',
};
