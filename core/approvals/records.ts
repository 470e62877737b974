import type { Instant } from '../shop/time';

export const REQUEST_TYPES = ['material_request', 'scrap', 'remnant', 'overtime'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export interface ApprovalDoc {
  id: string;
  docNo: string;
  type: RequestType;
  /** The unit of `qty` follows from the type: plates, pieces, kg or hours. */
  lines: { item: string; qty: number }[];
  note: string | null;
  submitterId: string;
  submitterName: string;
  submittedAt: Instant;
  approverId: string;
  approverName: string;
  status: 'pending' | 'approved' | 'rejected';
  comment: string | null;
  decidedAt: Instant | null;
}
