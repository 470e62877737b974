import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportType } from '@core/reports/records';
import type { Day } from '@core/shop/time';

export type TabRoutes = { Home: undefined; Employees: undefined; Me: undefined };

/** Opens a form on an item of the queue, to edit and resend it. */
type Editing = { queuedId?: string };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Jobs: undefined;
  Job: { jobId: string };
  Drawing: { jobId: string; partId?: string; pieceIndex?: number };
  PartDrawing: { partId: string };
  DataTransfer: { jobId: string } & Editing;
  Dispatch: { jobId: string };
  CutReport: { jobId: string } & Editing;
  PartIssue: { jobId?: string } | undefined;
  PartReceipt: undefined;
  Slip: { slipId: string };
  PartQuery: undefined;
  Part: { partId: string };
  ProcessReport: ({ partId?: string } & Editing) | undefined;
  Inspection: ({ partId?: string } & Editing) | undefined;
  Approvals: undefined;
  Approval: { docId: string };
  NewRequest: undefined;
  Performance: undefined;
  Reports: undefined;
  Report: { type: ReportType; projectId?: string; range?: { from: Day; to: Day } };
  Settings: undefined;
  OfflineData: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
