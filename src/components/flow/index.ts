export { describeFlowWork } from './words';
