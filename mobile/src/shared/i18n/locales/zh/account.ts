export const signIn = {
  tagline: '刷到、分享、开做。任何美食视频，都能变成照着就能做的食谱。',
  email: '邮箱',
  emailPlaceholder: 'you@example.com',
  invalidEmail: '请输入邮箱地址，例如 you@example.com。',
  submit: '登录',
  codeHint: '我们会通过邮件发送 6 位验证码，无需密码。',
  aiConsent: '登录即表示你同意将请求内容和导入的视频发送给第三方 AI 服务。',
  openIntro: '看看怎么用',
  checkEmail: '请查收邮件',
  codeSent: '验证码已发送至 {{email}}，10 分钟内有效。',
  code: '6 位验证码',
  incompleteCode: '请输入邮件中的 6 位数字。',
  wrongCode: '请核对数字，并使用最新邮件中的验证码。',
  verify: '继续',
  resend: '重发验证码',
  codeResent: '新的验证码已发送。',
  changeEmail: '更换邮箱',
};

export const intro = {
  skip: '跳过',
  start: '开始使用',
  share: {
    title: '分享视频，收获食谱',
    message: 'Tamarindo 边听边看边记录，还会标出每项用量的出处。',
  },
  chat: {
    title: '说说想吃啥，再改成你的口味',
    message: '从馋的那一口或剩余食材开始。改成素食、分量加倍、少点辣，一句话就行。',
  },
  cook: { title: '一步一步跟着做', message: '字大好读，用量清楚，关闭应用后计时器也照样会响。' },
};

export const settings = {
  title: '设置',
  theme: '主题',
  themes: { fresh: '清新', warm: '暖色', mono: '黑白', ocean: '海洋' },
  mode: '浅色或深色',
  modes: { light: '浅色', dark: '深色', system: '跟随系统' },
  language: '语言',
  notifications: '通知',
  notificationStates: {
    granted: '已允许',
    denied: '已关闭',
    undetermined: '未设置',
    inexact: '可能延迟',
  },
  export: '导出我的食谱',
};

export const account = {
  title: '账号',
  displayName: '昵称',
  signedInAs: '当前账号：{{email}}',
  signOut: '退出登录',
  signOutTitle: '要退出登录吗？',
  signOutMessage: '你的食谱仍会保存在账号中。这台设备上的食谱和计时器将被移除。',
  unsyncedChanges_other: '有 {{count}} 项更改尚未同步到你的账号，现在退出登录将会丢失。',
  delete: '删除账号',
  deleteTitle: '要删除账号吗？',
  deleteMessage:
    '你的所有食谱、草稿、对话、图片和使用数据都将被删除，所有设备都将退出登录。此操作无法撤销。',
  deleteConfirm: '全部删除',
};

export const voice = {
  title: '语音快捷指令',
  headings: { ios: '通过 Siri 使用 Tamarindo', android: '通过语音助手使用 Tamarindo' },
  pronunciation: '读作{{pronunciation}}。',
  otherNames: 'Siri 也能听懂“{{first}}”“{{second}}”和“{{third}}”。',
  try: '试试',
  tryLabel: '试试：{{text}}',
  results: {
    open: '打开“我的食谱”',
    startRecipe: '打开“描述一道菜”',
    describeDish: '从你想吃的开始',
    useIngredients: '从现有食材开始',
    importLink: '打开“导入视频”',
    search: '搜索你的食谱',
    openRecipe: '打开这个食谱',
    cookRecipe: '在烹饪模式中打开',
  },
  notes: {
    ios: '无论应用使用哪种语言，Siri 都按它自己设置的语言来识别。',
    android:
      '除打开应用外，其他操作需要 Google 助理，在 Gemini 中可能无法使用。你也可以长按应用图标来新建食谱。',
  },
};

export const privacy = {
  title: '使用情况和诊断',
  switch: '共享使用情况和崩溃报告',
  topics: {
    usage: {
      title: '开启后会共享什么',
      text: '你使用了哪些功能，以及应用在哪里崩溃，绝不包含食谱或对话。这些数据会与你的账号关联，只发送到我们自己的服务器，并在 90 天后删除。',
    },
    account: {
      title: '账号中保存了什么',
      text: '你的邮箱地址、昵称和设置，你的食谱及其对话和图片，以及你导入的链接。',
    },
    ai: {
      title: 'AI 服务能看到什么',
      text: '你提出的要求，以及屏幕上的草稿和它最近的对话。导入时则是视频的声音、部分画面、文案和作者的评论。绝不包含你的邮箱地址或昵称。',
    },
    control: {
      title: '一切由你掌控',
      text: '没有广告，也没有跟踪器。你可以随时在“设置”中导出食谱或删除账号。',
    },
  },
};

export const about = {
  title: '关于',
  version: '版本 {{version}}',
  licenses: '许可',
  nutritionCredit:
    '营养数据为估算值。我们的食物成分表已对照 USDA National Nutrient Database for Standard Reference, Release 28 核对。',
};
