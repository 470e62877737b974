import type { transfer as english } from '../en/transfer';

export const transfer: typeof english = {};

export const transferRefusals = {
  thicknessOff:
    '此任务按 {{nominal}} mm 钢板套料，实测为 {{measured}} mm。请编辑此记录以确认钢板。',
  labelGradeDiffers: '此任务按 {{material}} 套料，标签上是 {{grade}}。请编辑此记录以确认钢板。',
  labelThicknessDiffers:
    '此任务按 {{nominal}} mm 钢板套料，标签上是 {{thickness}} mm。请编辑此记录以确认钢板。',
  plateInUse: '钢板 {{plateId}} 也用于尚未完成的任务 {{jobNo}}。请编辑此记录以确认钢板。',
  plateConflict: '{{name}} 已为此任务确认了钢板 {{plateId}}，炉号 {{heatNo}}。',
  correctionNeedsReason: '更正必须填写原因。',
  supervisorCorrects: '此任务已有切割报工，只有主管可以更正钢板信息。',
};
