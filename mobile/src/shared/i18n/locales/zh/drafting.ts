export const create = {
  newRecipe: '新建食谱',
  actions: {
    import: { title: '粘贴链接', hint: '从 Instagram 视频导入' },
    describe: { title: '描述一道菜', hint: '说说你想吃什么' },
    ingredients: { title: '用我的食材', hint: '家里有什么就做什么' },
  },
  submit: '生成食谱',
  writeMyself: '自己写',
  requestsLeft: '今天还可请求 {{remaining}} 次（共 {{limit}} 次）',
  offline: '你已离线。导入和助手需要联网才能使用。',
};

export const describe = {
  heading: '你想吃点什么？',
  placeholder: '孩子也爱吃的柠檬奶油意面，不要坚果',
  emptyPrompt: '请说说你想做什么菜。',
  ideas: '需要点灵感？',
};

export const pantry = {
  heading: '你有哪些食材？',
  placeholder: '鸡蛋、菠菜、菲达奶酪',
  hint: '输入或粘贴食材清单。我们只默认你有盐、胡椒、油等基础调料，其他需要的食材都会标出来。',
  add: '添加到清单',
  remove: '移除{{name}}',
  emptyList: '请至少添加一种食材。',
  tooMany: '食材太多了，最多 {{limit}} 种。',
  itemTooLong: '有一种食材超过了 {{limit}} 个字符。请用逗号或顿号分隔。',
};

export const wishes = {
  diet: '饮食偏好',
  diets: {
    vegetarian: '素食',
    vegan: '纯素',
    'gluten-free': '无麸质',
    'dairy-free': '无乳制品',
    'nut-free': '无坚果',
  },
  readyIn: '用时',
  anyServings: '不限',
};

export const editor = {
  title: '草稿',
  untitled: '我的私房菜',
  preview: '草稿预览',
  expand: '展开预览',
  collapse: '收起预览',
  editHint: '打开以编辑',
  saving: '保存中…',
  autosaved: '已自动保存',
  save: '存入食谱本',
  replaceTitle: '要替换较新的版本吗？',
  replaceMessage: '你开始这份草稿后，已保存的菜谱有过改动。保存会覆盖那些改动。',
  replaceConfirm: '替换',
  unsavedChanges: '有未保存的修改',
  undo: '撤销上次更改',
  discard: '放弃',
  discardTitle: '要放弃这份草稿吗？',
  discardMessage: '草稿及其对话将被删除。',
  discardEditMessage: '你的更改将不会保留，已保存的食谱保持不变。',
  discardConfirm: '放弃草稿',
  add: { ingredients: '添加食材', steps: '添加步骤' },
  changes: { added: '新增', removed: '已移除', changed: '已修改' },
  toBuy: '需购买',
};

export const chat = {
  thread: '对话',
  message: '消息',
  placeholder: '说说想怎么改…',
  placeholderWithoutDraft: '说说想做什么菜…',
  send: '发送',
  greeting: '告诉我想改哪里，也可以点按任意一行自己编辑。',
  thinking: '思考中…',
  writing: '正在写食谱…',
  stillWriting: '还在编写中，写好的食谱会放在“草稿”里。',
  notWritten: '食谱未能生成',
  slow: '这次比平时慢一些。',
  undone: '已撤销上一次修改。',
  showEarlier: '查看更早的消息',
  keepQuestion: '要保留这份草稿吗？',
  nextEitherWay: '无论怎么选，接下来都会打开“{{title}}”。',
  keepDraft: '保留草稿',
};

export const forms = {
  editDetails: '编辑基本信息',
  editIngredient: '编辑食材',
  editStep: '编辑步骤',
  title: '菜名',
  prepMinutes: '备菜（分钟）',
  cookMinutes: '烹饪（分钟）',
  scaleAmounts: '按比例调整用量',
  name: '食材',
  amount: '用量',
  unit: '单位',
  note: '备注',
  instruction: '做法',
  timerMinutes: '计时（分钟）',
  stepIngredients: '这一步用到的食材',
  removeIngredient: '移除食材',
  removeStep: '移除步骤',
  required: '此项不能为空。',
  numberProblems: {
    not_a_number: '请输入数字，例如 2、1.5 或 1 1/2。',
    ambiguous: '这个数字有两种读法，请写成 1500 或 1.5 这样的形式。',
    out_of_range: '这个数字太小或太大了。',
  },
};
