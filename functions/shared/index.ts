export { commitOnce } from './commitOnce';
export type { CallContext, Handler } from './handler';
export { loadCompany, loadJob } from './load';
export { nextNumber } from './nextNumber';
