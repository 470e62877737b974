export const approvalRefusals = {
  notAnApprover: 'Choose an active supervisor other than yourself.',
  rejectNeedsComment: 'Rejecting needs a comment.',
  alreadyDecided: 'This request has already been decided, and the first decision stands.',
} as const;
