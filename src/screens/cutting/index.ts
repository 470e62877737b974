export { CutReportScreen } from './CutReportScreen';
