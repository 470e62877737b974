import { Refusal } from '@core/refusal';
import { commit, sha256, type Commit } from '../store';
import type { CallContext } from './handler';

/**
 * Commits work that carries a client id. The first write wins: the same call again gets the first
 * result and counts nothing twice, and another body or user under that id is refused.
 */
export function commitOnce<Result extends object>(
  input: { id: string },
  { name, caller, clock }: CallContext,
  work: (tx: Commit) => Promise<Result>,
): Promise<Result> {
  // zod builds its output in the schema's order, so equal inputs give equal text.
  const fingerprint = sha256(JSON.stringify([name, caller.id, input]));
  return commit(async tx => {
    const first = await tx.get('submissions', input.id);
    if (first?.fingerprint === fingerprint) return first.result as Result;
    if (first) throw new Refusal('idReused');

    const result = await work(tx);
    tx.put('submissions', { id: input.id, fingerprint, result, receivedAt: clock() });
    return result;
  });
}
