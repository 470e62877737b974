export { REPORTS } from './definitions';
export { MonthPicker } from './MonthPicker';
export { PerformanceDays, type Charted } from './PerformanceDays';
export { ReportCard } from './ReportCard';
export { ReportGrid } from './ReportGrid';
export { ReportNotes } from './ReportNotes';
export { Summary } from './Summary';
export { useRefresh } from './useRefresh';
export { useReportFilters } from './useReportFilters';
