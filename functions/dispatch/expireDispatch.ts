import type { Handler } from '../shared';
import { commit } from '../store';
import { enforceDeadline, loadDispatch } from './settle';

export const expireDispatch: Handler<'expireDispatch'> = ({ dispatchId }, { caller, clock }) =>
  commit(async tx => enforceDeadline(tx, await loadDispatch(tx, dispatchId, caller), clock()));
