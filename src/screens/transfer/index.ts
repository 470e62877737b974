export { DataTransferScreen } from './DataTransferScreen';
