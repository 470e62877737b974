import type { me as english } from '../en/me';

export const me: typeof english = {
  signIn: {
    tagline: '从套料到零件，就在切割机旁。',
    email: '公司邮箱',
    password: '密码',
    show: '显示输入内容',
    hide: '隐藏输入内容',
    submit: '登录',
    problems: {
      wrongCredentials: '账号或密码错误，请检查后重试。',
      accountDisabled: '账号已停用，请联系主管。',
      noNetwork: '没有网络，登录需要网络连接。',
      tooManyTries: '尝试次数过多，请几分钟后再试。',
      noUserRecord: '此账号尚未开通本应用，请联系主管。',
      expired: '本机已离线 7 天，请重新登录。未发送的记录仍然保留。',
      tokenLost: '请重新登录以继续同步。未发送的记录仍然保留。',
      other: '登录失败，请重试；如仍失败请联系办公室。',
    },
  },
  signOut: {
    action: '退出登录',
    question: '现在退出登录？',
    unsent_one: '还有 {{count}} 条记录未发送，将保留在本机，等您在本机再次登录后发送。',
    unsent_other: '还有 {{count}} 条记录未发送，将保留在本机，等您在本机再次登录后发送。',
    offline: '再次登录需要网络。',
    anyway: '仍然退出',
    stay: '保持登录',
  },
  profile: { employeeNo: '工号', roles: '角色', workplace: '所在车间', account: '账号' },
  phone: {
    title: '电话号码',
    none: '未填写',
    invalid: '最多 30 位数字，可含空格和 + ( ) -。',
    seenBy: '谁可以看到',
    supervisors: '仅主管',
    colleagues: '所有同事',
  },
  settings: {
    workshop: '默认车间',
    machine: '默认切割机',
    noMachine: '无',
    language: '语言',
    cacheLimit: '图纸缓存上限',
    cacheUse: '已用 {{size}}。最久未打开的图纸会先被清除。',
    scanSound: '扫码提示音',
  },
};
