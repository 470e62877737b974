import type { Logger } from 'pino';
import type { Api } from '@api/client';
import type { Claim, Dispatch, Outcome } from '@core/dispatch/records';
import { ACKNOWLEDGE_WITHIN_MS } from '@core/dispatch/rules';
import { DeliveryError, failureOf, messageOf } from './failure';
import type { MachineLine } from './machineLine';
import { timeLimit, unlessAborted, untilAnswered, type TimeLimit } from './patience';

/** Short, so that a lost call is made again well before the deadline. */
const CALL_TIMEOUT_MS = 10_000;
/** No file gets its final name this close to the deadline, which leaves time to answer. */
const ANSWER_MARGIN_MS = 2_000;

export interface Errand {
  dispatch: Dispatch;
  line: MachineLine;
  claim: Claim;
  api: Api;
  log: Logger;
  /** Aborts when there is no more use in asking the server anything. */
  signal: AbortSignal;
}

/** The time left for the delivery, or null if it is not ours to make. */
async function claimDispatch({ dispatch, claim, api, signal }: Errand): Promise<TimeLimit | null> {
  const input = { dispatchId: dispatch.id, claim, recovering: dispatch.status === 'sent' };
  return untilAnswered(signal, async () => {
    const askedAt = performance.now();
    const { granted, msLeft } = await api.call('claimDispatch', input, CALL_TIMEOUT_MS);
    const msOnTheWay = performance.now() - askedAt;
    return granted ? timeLimit(msLeft - msOnTheWay - ANSWER_MARGIN_MS) : null;
  });
}

async function fetchProgram({ dispatch, api, signal }: Errand): Promise<Uint8Array> {
  const place = { record: 'nestingJobs', id: dispatch.jobId, field: 'programKey' } as const;
  try {
    const ask = () => api.call('getMedia', place, ACKNOWLEDGE_WITHIN_MS);
    return Buffer.from((await untilAnswered(signal, ask)).base64, 'base64');
  } catch (error) {
    throw new DeliveryError('programUnavailable', messageOf(error));
  }
}

async function answer({ dispatch, claim, api, log, signal }: Errand, outcome: Outcome) {
  const input = { dispatchId: dispatch.id, claim, outcome };
  const ask = () => api.call('answerDispatch', input, CALL_TIMEOUT_MS);
  const { status } = await untilAnswered(signal, ask);
  if (status === 'acknowledged') log.info(`Stored and verified ${dispatch.fileName}.`);
  else if (outcome === 'acknowledged') log.warn(`Stored ${dispatch.fileName}, but answered late.`);
}

/** Takes one dispatch from its claim to its answer. */
export async function carry(errand: Errand): Promise<void> {
  const { dispatch, line, log } = errand;
  const { fileName, programKey } = dispatch;
  const download = fetchProgram(errand);
  // It runs beside the claim, and its failure matters only if the claim is granted.
  download.catch(() => {});

  const limit = await claimDispatch(errand);
  if (!limit) return log.info('Not delivering: another gateway has it, or it is over.');

  let outcome: Outcome = 'acknowledged';
  try {
    log.info(`Delivering ${fileName}.`);
    const bytes = await unlessAborted(limit.signal, download);
    await line.deliver({ fileName, programKey, bytes }, limit);
  } catch (error) {
    // The server fails it at the deadline, by its own clock.
    if (limit.signal.aborted) return log.error(`Gave up on ${fileName} at its deadline.`);
    outcome = failureOf(error);
    log.error({ failure: outcome }, `Could not deliver ${fileName}: ${messageOf(error)}`);
  }
  await answer(errand, outcome);
}
