import type { dispatch as english } from '../en/dispatch';

export const dispatch: typeof english = {
  sendTo: '发送到 {{machine}}',
  chooseMachine: '请选择切割机',
  anotherMachine: '换一台切割机',
  sendAgain: '重新发送',
  backToJob: '返回任务',
  retryUnavailable: '{{machine}} 恢复在线后即可重试。',
  machine: {
    online: '在线',
    offline: '离线',
    yourDefault: '默认切割机',
    needs: {
      plasma: '本任务需用等离子',
      flame: '本任务需用火焰',
      laser: '本任务需用激光',
    },
    wrongControl: '数控系统为 {{has}}，本程序适用于 {{needs}}',
    offlineSince: '{{time}} 起离线',
    neverSeen: '从未连接',
    noneTitle: '目前没有可用的切割机',
    noneText: '请确认切割机和网关电脑已开机。若用 U 盘拷贝程序，仍可照常切割报工。',
  },
  hold: {
    operatorsOnly: '只有本车间的切割工可以发送任务。',
    plateUnsynced: '钢板信息正在同步，同步完成后即可发送。',
    plateRefused: '服务器拒绝了您填写的钢板信息，请先处理再发送。',
  },
  steps: {
    queued: '已排队',
    sent: '已发送',
    acknowledged: '已确认接收',
    failed: '发送失败',
    pickedUp: '车间网关已接单',
    verified: '已回读并校验一致',
  },
  waiting: {
    title: '正在发送到 {{machine}}',
    secondsLeft: '剩余 {{seconds}} 秒',
    timeLeft: '剩余时间',
    mayLeave: '离开此页面不会中断发送。',
    timeUp: '时间已到，正在向服务器查询结果。',
    offline: '手机当前离线，网络恢复后显示结果。',
  },
  stored: {
    title: '已存入 {{machine}}，文件名\n{{fileName}}',
    text: '请到切割机上调入程序并启动。',
  },
  notPickedUp: '车间网关没有接单。请确认网关电脑已开机，然后重试。',
  failure: {
    noAnswer: {
      title: '切割机未确认接收',
      advice: '请确认 {{machine}} 已开机并联网，然后重试。',
    },
    linkLost: {
      title: '与切割机的连接中断',
      advice: '请确认 {{machine}} 已开机、网线已插好，然后重试。',
    },
    storageFull: {
      title: '切割机存储空间已满',
      advice: '请删除 {{machine}} 上的旧程序，然后重试。',
    },
    writeDenied: {
      title: '切割机拒绝写入',
      advice: '{{machine}} 的程序文件夹只读或已满，请处理后重试。',
    },
    corrupted: {
      title: '文件在传输中损坏',
      advice: '损坏的文件没有存入。请重试；若再次出现，请联系 IT 人员。',
    },
    nameTaken: {
      title: '文件名已被占用',
      advice: '{{machine}} 上已有内容不同的 {{fileName}}，请勿运行。将其改名或删除后重试。',
    },
    programUnavailable: {
      title: '未能获取程序',
      advice: '没有存入任何文件。请重试；若再次出现，请联系办公室。',
    },
  },
  resend: {
    title: '再次发送此任务？',
    accept: '仍要发送到 {{machine}}',
    isOn: '{{machineCode}} 上已有 {{fileName}}。',
    mayBeOn: '{{machineCode}} 上可能已有 {{fileName}}。',
    elsewhere: '请将其删除，以免重复切割。',
    sameMachine: '若文件已被删除，再次发送会重新存入。',
  },
  held: {
    title: '程序文件',
    verified: '已存入',
    unverified: '可能已存入',
    cutOnce: '此任务只能在一台切割机上切割，请删除其余副本。',
  },
};

export const dispatchRefusals = {
  confirmBeforeSending: '请先确认信息移植。',
  nothingToSend: '此任务已切割完成或已关闭。',
  alreadySending: '{{name}} 正在将此任务发送到 {{machine}}。',
  machineElsewhere: '{{machine}} 不在此任务所属的车间。',
  wrongMachineType: '{{machine}} 的切割方式与此任务不符。',
  wrongControl: '{{machine}} 的数控系统与此程序不符。',
  machineOffline: '{{machine}} 已离线。',
  resendUnconfirmed: '{{machine}} 上可能已有 {{fileName}}，请再次发送以确认。',
};
