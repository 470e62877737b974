export const approvalRefusals = {} as const;
