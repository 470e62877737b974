import type { transfer as english } from '../en/transfer';

export const transfer: typeof english = {
  nominal: '公称厚度',
  plateId: '钢板号',
  heatNo: '炉号',
  measured: '实测厚度',
  scanField: { plateId: '扫描钢板标签', heatNo: '扫描炉号条码' },
  lastHeat: '沿用上次炉号 {{heatNo}}',
  confirm: '确认钢板',
  errors: {
    required: '请填写此项。',
    markTooLong: '最多 {{longest}} 个字符。',
    notAMark: '请使用字母和数字，中间可用 - . / 或 #。',
    notAThickness: '请输入实测的毫米数，只填一个数字。',
    thicknessOutOfRange: '厚度应大于 0，且不超过 {{thickest}}\u00a0mm。',
  },
  gauge: {
    tolerance: '公差 ±{{tolerance}}',
    within: '在公差范围内',
    over: '比公称厚度厚 {{by}}',
    under: '比公称厚度薄 {{by}}',
  },
  label: {
    says: '标签显示 {{claims}}。',
    differs: '标签显示 {{claims}}，此任务需要 {{needs}}。',
    notUnderstood: '无法识别此标签',
    typeFromIt: '请手动输入钢板号和炉号。标签内容：',
  },
  warnings: {
    several: '钢板可能不对',
    check: '请核对切割台上的钢板是否正确。',
    measureAgain: '重新测量',
    checkPlate: '核对钢板',
    usePlate: '仍使用此钢板',
    titles: {
      labelGradeDiffers: '标签上的材质不符',
      labelThicknessDiffers: '标签上的厚度不符',
      plateInUse: '此钢板已用于其他任务',
    },
    texts: {
      thicknessOff: '此任务按 {{nominal}}\u00a0mm 钢板套料，实测为 {{measured}}\u00a0mm。',
      labelGradeDiffers: '此任务按 {{material}} 套料，标签上是 {{grade}}。',
      labelThicknessDiffers:
        '此任务按 {{nominal}}\u00a0mm 钢板套料，标签上是 {{thickness}}\u00a0mm。',
      plateInUse: '钢板 {{plateId}} 也用于尚未完成的任务 {{jobNo}}。',
    },
  },
  overrides: {
    thicknessOff:
      '{{byName}} 确认使用实测 {{measured}}\u00a0mm 的钢板（任务为 {{nominal}}\u00a0mm）。',
    labelGradeDiffers: '{{byName}} 确认使用标签为 {{grade}} 的钢板（任务为 {{material}}）。',
    labelThicknessDiffers:
      '{{byName}} 确认使用标签为 {{thickness}}\u00a0mm 的钢板（任务为 {{nominal}}\u00a0mm）。',
    plateInUse: '{{byName}} 确认使用同时用于任务 {{jobNo}} 的钢板。',
  },
  correction: {
    title: '更正信息移植',
    standing: '{{name}} 于 {{time}} 确认',
    reason: '更正原因',
    save: '保存更正',
    unchanged: '内容没有变化。请修改有误的内容，或返回。',
    conflict: '已确认了其他钢板',
    keepTheirs: '保留对方记录',
    correctTheirs: '更正对方记录',
  },
  obstacles: {
    notAllowed: '钢板须由本车间的切割工确认。',
    supervisorCorrects: '此任务已有切割报工。如记录有误，请联系主管更正。',
    jobClosed: '此任务已关闭，未确认过钢板。',
  },
  heat: '炉号 {{heatNo}}',
  plate: '钢板 {{plateId}}',
  history: {
    confirmation: '信息已移植',
    agreement: '再次确认',
    correction: '信息已更正',
    reason: '原因：{{reason}}',
    late: '任务关闭后才送达',
  },
  scanner: {
    aim: '请将条码对准框内',
    lampOn: '打开补光灯',
    lampOff: '关闭补光灯',
    type: '手动输入',
    open: '打开',
    openSettings: '打开手机设置',
    denied: {
      title: '未获得相机权限',
      text: '请手动输入，或在手机设置中允许 Torchside 使用相机。',
    },
    absent: { title: '没有可用的相机', text: '请手动输入，或使用扫码枪。' },
  },
  find: {
    button: '扫码',
    anything: {
      title: '扫描任务、钢板或流转单',
      field: '任务号、钢板号或流转单号',
      none: '您可查看的任务、钢板和流转单中没有此编号：',
    },
    slip: { title: '扫描流转单', field: '流转单号', none: '没有此编号的流转单：' },
    severalJobs: '打开哪个任务？',
    notFound: '未找到',
    notSaved: '无法连接服务器，本机保存的数据中也没有此编号：',
    again: '重新扫描',
  },
};

export const transferRefusals = {
  thicknessOff:
    '此任务按 {{nominal}}\u00a0mm 钢板套料，实测为 {{measured}}\u00a0mm。请编辑此记录以确认钢板。',
  labelGradeDiffers: '此任务按 {{material}} 套料，标签上是 {{grade}}。请编辑此记录以确认钢板。',
  labelThicknessDiffers:
    '此任务按 {{nominal}}\u00a0mm 钢板套料，标签上是 {{thickness}}\u00a0mm。请编辑此记录以确认钢板。',
  plateInUse: '钢板 {{plateId}} 也用于尚未完成的任务 {{jobNo}}。请编辑此记录以确认钢板。',
  plateConflict: '{{name}} 已为此任务确认了钢板 {{plateId}}，炉号 {{heatNo}}。',
  correctionNeedsReason: '更正必须填写原因。',
  supervisorCorrects: '此任务已有切割报工，只有主管可以更正钢板信息。',
};
