export const home = {
  next: 'Next on the table',
  counts: {
    jobs_one: 'open',
    jobs_other: 'open',
    partIssue_one: 'part',
    partIssue_other: 'parts',
    partReceipt_one: 'slip',
    partReceipt_other: 'slips',
    approvals_one: 'pending',
    approvals_other: 'pending',
  },
};
