export { buildReport } from './buildReport';
export { myPerformance } from './myPerformance';
