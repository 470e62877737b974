export { confirmDataTransfer } from './confirmDataTransfer';
