export { PerformanceScreen } from './PerformanceScreen';
export { ReportScreen } from './ReportScreen';
export { ReportsScreen } from './ReportsScreen';
