import { randomUUID } from 'node:crypto';
import { SCRAP_REASONS } from '@core/cutting/records';
import type { Outcome } from '@core/dispatch/records';
import { MINUTE, type Instant } from '@core/shop/time';
import { idFor } from '@functions/store';
import type { Story } from './story';

/** With piercing and travel, in mm a minute. */
const SPEEDS = { plasma: 1100, flame: 600, laser: 1900 };
const CLAIM = { instanceId: 'demo', runId: 'demo' };

function cutTimes({ job, parts, during, day, reaches }: Story) {
  const length = parts.reduce((sum, { part, qty }) => sum + part.perimeter * qty, 0);
  const minutes = Math.round(length / SPEEDS[job.machineType]);
  // A job that is not due yet has only just come to its table.
  const endedAt = during(day > 0 ? 0.9 : 0.5);
  const isUncut = reaches === 'confirmed' || reaches === 'dispatched';
  return { startedAt: endedAt - (isUncut ? 0 : minutes * MINUTE), endedAt };
}

export async function confirmPlate(story: Story) {
  const { job, twists, as, operator } = story;
  const serial = Number(job.jobNo.slice(-3));
  const heatNo = `0${730_000 + serial * 17}`;
  const isThick = twists.includes('thickPlate');

  function confirm(
    minutesBefore: number,
    entry: { heatNo: string; supersedes?: string; reason?: string },
  ) {
    const confirmedAt = cutTimes(story).startedAt - minutesBefore * MINUTE;
    const { call, user } = as(operator, confirmedAt);
    return call('confirmDataTransfer', {
      id: randomUUID(),
      authorId: user.id,
      jobId: job.id,
      plateId: `PL-${238_000 + serial * 3}`,
      actualThickness: job.nominalThickness + (isThick ? 0.8 : ((serial % 5) - 2) / 10),
      accepted: isThick ? ['thicknessOff'] : [],
      confirmedAt,
      ...entry,
    });
  }

  if (!twists.includes('mistypedHeat')) return confirm(12, { heatNo });
  const mistaken = await confirm(12, { heatNo: heatNo.replace('73', '37') });
  return confirm(8, {
    heatNo,
    supersedes: mistaken.id,
    reason: 'Two digits of the heat were swapped',
  });
}

async function send({ job, machine, as, operator, crew }: Story, at: Instant, outcome: Outcome) {
  const id = randomUUID();
  const machineId = idFor('machines', job.assignedWorkshopId, machine);
  await as(crew.gateway, at).call('reportLinks', {
    checks: [{ machineCode: machine, passedMsAgo: 0 }],
  });
  await as(operator, at).call('dispatchJob', { id, jobId: job.id, machineId });
  await as(crew.gateway, at + 400).call('claimDispatch', { dispatchId: id, claim: CLAIM });
  await as(crew.gateway, at + 2000).call('answerDispatch', {
    dispatchId: id,
    claim: CLAIM,
    outcome,
  });
}

export async function dispatch(story: Story) {
  const { startedAt } = cutTimes(story);
  if (story.twists.includes('linkLost')) await send(story, startedAt - 7 * MINUTE, 'linkLost');
  await send(story, startedAt - 4 * MINUTE, 'acknowledged');
}

/** Scrap, where there is any, is two pieces of the most numerous part. */
export function cutLines({ parts, twists }: Story) {
  const reason = SCRAP_REASONS.find(known => twists.some(twist => twist === known)) ?? null;
  const most = Math.max(...parts.map(({ qty }) => qty));
  return parts.map(({ part, qty }) => {
    const scrapQty = reason && qty === most ? 2 : 0;
    const doneQty = twists.includes('halfCut') ? Math.ceil(qty / 2) : qty - scrapQty;
    return { partId: part.id, doneQty, scrapQty, scrapReason: scrapQty ? reason : null };
  });
}

export function reportCut(story: Story) {
  const times = cutTimes(story);
  const { call, user } = story.as(story.operator, times.endedAt);
  const lines = cutLines(story);
  return call('submitCutReport', {
    id: randomUUID(),
    authorId: user.id,
    jobId: story.job.id,
    lines,
    ...times,
  });
}

export const closeJob = ({ as, crew, during, job }: Story) =>
  as(crew.supervisor, during(0.98)).call('closeJob', { jobId: job.id });
