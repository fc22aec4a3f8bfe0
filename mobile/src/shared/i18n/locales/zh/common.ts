export const common = {
  back: '返回',
  backToRecipes: '返回我的食谱',
  cancel: '取消',
  close: '关闭',
  delete: '删除',
  dismiss: '忽略',
  done: '完成',
  loading: '加载中',
  next: '下一步',
  off: '已关闭',
  on: '已开启',
  quoted: '“{{text}}”',
  retry: '重试',
  tooLong: '内容太长了，最多 {{limit}} 个字符。',
};

export const errors = {
  network: '无法连接到 Tamarindo，请检查网络后重试。',
  storage_failed: '无法保存到这台设备，请清理存储空间后重试。',
  draft_changed: '你在此期间修改了草稿，因此这条回复未被应用。',
  invalid_request: '请求未被接受，请检查输入的内容后重试。',
  invalid_link: '这不是 Instagram 视频链接。',
  invalid_code: '验证码错误或已过期，请重试或重新获取。',
  unauthorized: '登录已失效，请重新登录。',
  not_found: '该内容已不存在。',
  recipe_deleted: '该食谱已被删除。',
  payload_too_large: '内容过多，无法发送。请精简后重试。',
  rate_limited: '尝试次数过多。',
  daily_limit: '你今天的请求次数已用完。',
  service_limit: '助手今天的名额已满。',
  recipe_limit: '食谱本已满。请删除一些食谱，新食谱才能同步。',
  import_limit: '已有多个视频正在导入，请等其中一个完成。',
  mail_unavailable: '邮件发送失败，请稍后重试。',
  ai_unavailable: '助手暂时不可用，请稍后重试。',
  ai_timeout: '助手回复超时，请重试。',
  ai_refused: '助手无法处理这个请求，换个说法试试吧。',
  ai_invalid_reply: '食谱没能正确生成，请重试。',
  wishes_not_met: '这个食谱不符合你的饮食偏好或忌口，因此没有采用。请重试。',
  service_unavailable: 'Tamarindo 暂时没有响应，请稍后重试。',
  internal_error: '我们这边出了点问题，请重试。',
};

export const time = {
  hours: '{{value}} 小时',
  minutes: '{{value}} 分钟',
  seconds: '{{value}} 秒',
  separator: ' ',
  resetsToday: '次数将于今天 {{time}} 重置。',
  resetsTomorrow: '次数将于明天 {{time}} 重置。',
};

export const crash = {
  title: '哎呀，溢锅了',
  message: '应用出了点问题。你的食谱和草稿都还在。',
};
