import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  unsynced: '{{count}} 条未同步',
  allSynced: '已全部同步',
  about: '没有网络时保存的记录会留在这里，网络恢复后自动发送。',
  syncNow: '立即同步',
  stillWaiting: '服务器没有响应。记录已保留，稍后会自动发送。',
  kinds: {
    confirmDataTransfer: '信息移植',
    submitCutReport: '切割报工',
    submitProcessReport: '工序报工',
    submitInspection: '质量检验',
  },
  states: { pending: '待同步', failed: '失败', synced: '已同步' },
  plate: '炉号 {{heatNo}} · 钢板号 {{plateId}} · {{thickness}}',
  savedAt: '保存于 {{time}}',
  heldBack: '此记录依赖上面一条失败的记录，需先处理那一条。',
  inDoubt: '已发出但尚未收到回复。服务器可能已收到，因此不能修改；不会重复计数。',
  edit: '修改',
  keepTheirs: '以对方为准并发送我的报工',
  discard: {
    action: '丢弃',
    question: '丢弃这条记录？',
    keep: '保留',
    lost: '丢弃后不会再发送，也无法恢复。',
    inDoubt: '它可能已到达服务器，在这里丢弃并不会撤回。',
  },
  damaged: {
    title: '有一条已保存的记录无法读取',
    text: '其他记录不受影响。请核对最近的工作，并补填缺少的内容。',
  },
  download: {
    title: '本机任务',
    action: '下载任务供离线使用',
    about: '保存本车间未完成的任务及图纸，没有网络时也能打开。',
    progress: '已保存 {{saved}} / {{total}} 个任务',
    done_one: '{{count}} 个任务可离线打开。',
    done_other: '{{count}} 个任务可离线打开。',
    leftOut_one: '有 {{count}} 个任务超出图纸缓存上限，请在设置中调高上限。',
    leftOut_other: '有 {{count}} 个任务超出图纸缓存上限，请在设置中调高上限。',
  },
};
