import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ApprovalScreen, ApprovalsScreen, NewRequestScreen } from '@/screens/approvals';
import { CutReportScreen } from '@/screens/cutting';
import { DispatchScreen } from '@/screens/dispatch';
import { DrawingScreen, PartDrawingScreen } from '@/screens/drawing';
import * as flow from '@/screens/flow';
import { JobScreen, JobsScreen } from '@/screens/jobs';
import { OfflineDataScreen, SettingsScreen } from '@/screens/me';
import { PerformanceScreen, ReportScreen, ReportsScreen } from '@/screens/reports';
import { DataTransferScreen } from '@/screens/transfer';
import { navigationTheme } from '@/theme';
import { BottomTabs } from './BottomTabs';
import { guardScreen } from './ScreenGuard';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

export function ShopNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={BottomTabs} />
        <Stack.Screen name="Jobs" component={JobsScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="Drawing" component={DrawingScreen} />
        <Stack.Screen name="PartDrawing" component={PartDrawingScreen} />
        <Stack.Screen name="DataTransfer" component={DataTransferScreen} />
        <Stack.Screen name="Dispatch" component={DispatchScreen} />
        <Stack.Screen name="CutReport" component={CutReportScreen} />
        <Stack.Screen name="PartIssue" component={flow.PartIssueScreen} />
        <Stack.Screen name="PartReceipt" component={flow.PartReceiptScreen} />
        <Stack.Screen name="Slip" component={flow.SlipScreen} />
        <Stack.Screen name="PartQuery" component={flow.PartQueryScreen} />
        <Stack.Screen name="Part" component={flow.PartScreen} />
        <Stack.Screen name="ProcessReport" component={flow.ProcessReportScreen} />
        <Stack.Screen name="Inspection" component={flow.InspectionScreen} />
        <Stack.Screen name="Approvals" component={ApprovalsScreen} />
        <Stack.Screen name="Approval" component={ApprovalScreen} />
        <Stack.Screen name="NewRequest" component={NewRequestScreen} />
        <Stack.Screen name="Performance" component={PerformanceScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="OfflineData" component={OfflineDataScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
