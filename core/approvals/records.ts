export interface ApprovalDoc {
  id: string;
  submitterId: string;
  approverId: string;
}
