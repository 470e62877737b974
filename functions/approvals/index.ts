export { decideApproval } from './decideApproval';
export { listApprovers, submitRequest } from './submitRequest';
