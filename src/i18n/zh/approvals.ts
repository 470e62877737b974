import type { approvals as english } from '../en/approvals';

export const approvals: typeof english = {
  tabs: { pending: '待审批', done: '已处理', mine: '我发起的' },
  status: { pending: '待审批', approved: '已批准', rejected: '已驳回' },
  none: {
    pending: '没有待审批的单据',
    done: '还没有已处理的单据',
    mine: '您还没有发起过申请',
    text: '领料、报废、余料和加班申请会显示在这里。',
  },
  types: {
    material_request: {
      name: '领料申请',
      item: '材质和规格',
      unit: '张数',
      amount_one: '{{count}} 张',
      amount_other: '{{count}} 张',
    },
    scrap: {
      name: '报废申请',
      item: '零件和缺陷',
      unit: '件数',
      amount_one: '{{count}} 件',
      amount_other: '{{count}} 件',
    },
    remnant: {
      name: '余料申请',
      item: '材质和规格',
      unit: '重量 kg',
      amount_one: '{{count}} kg',
      amount_other: '{{count}} kg',
    },
    overtime: {
      name: '加班申请',
      item: '日期和工作内容',
      unit: '小时数',
      amount_one: '{{count}} 小时',
      amount_other: '{{count}} 小时',
    },
  },
  history: {
    submitted: '{{name}} 提交',
    pending: '等待 {{name}} 审批',
    approved: '{{name}} 已批准',
    rejected: '{{name}} 已驳回',
  },
  new: '新建申请',
  approver: '审批人',
  noApprover: '没有其他主管可以审批，请联系办公室。',
  addLine: '添加一行',
  removeLine: '删除此行',
  note: '备注（选填）',
  badAmount: '请输入大于 0 的数字，例如 2 或 1.5。',
  comment: '审批意见',
  approve: '批准',
  reject: '驳回',
};

export const approvalRefusals = {
  notAnApprover: '请选择本人以外的在职主管。',
  rejectNeedsComment: '驳回必须填写意见。',
  alreadyDecided: '此申请已处理，以第一次的决定为准。',
};
