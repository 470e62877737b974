import type { home as english } from '../en/home';

export const home: typeof english = {
  next: '下一张板',
  counts: {
    jobs_one: '待切',
    jobs_other: '待切',
    partIssue_one: '种待发',
    partIssue_other: '种待发',
    partReceipt_one: '单待收',
    partReceipt_other: '单待收',
    approvals_one: '待审',
    approvals_other: '待审',
  },
};
