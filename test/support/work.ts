import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';

export const aTransfer = (user, job, fields = {}) => ({
  id: randomUUID(),
  authorId: user.id,
  jobId: job.id,
  plateId: `P-${job.jobNo}`,
  heatNo: '0724518',
  actualThickness: job.nominalThickness,
  confirmedAt: Date.now(),
  ...fields,
});

export const confirmPlate = ({ users: { operator } }, job, fields = {}) =>
  actAs(operator).call('confirmDataTransfer', aTransfer(operator, job, fields));

/** `lines` are `[part, done, scrap]`. */
export const aCutReport = (shop, job, lines, fields = {}) => ({
  id: randomUUID(),
  authorId: shop.users.operator.id,
  jobId: job.id,
  machineId: shop.machines[job.machineType].id,
  lines: lines.map(([part, doneQty, scrapQty = 0]) => ({
    partId: part.id,
    doneQty,
    scrapQty,
    scrapReason: scrapQty > 0 ? 'dross' : null,
  })),
  startedAt: Date.now() - 600_000,
  endedAt: Date.now(),
  ...fields,
});

export const submitCutReport = (shop, job, lines) =>
  actAs(shop.users.operator).call('submitCutReport', aCutReport(shop, job, lines));

export const dispatchJob = (shop, job) =>
  actAs(shop.users.operator).call('dispatchJob', {
    id: randomUUID(),
    jobId: job.id,
    machineId: shop.machines[job.machineType].id,
  });

/** Dispatches `job` and acknowledges it through the gateway's calls, without running a gateway. */
export async function deliverProgram(shop, job) {
  const { id: dispatchId } = await dispatchJob(shop, job);
  const gatewayApi = actAs(shop.users.gateway);
  const claim = { instanceId: 'test', runId: 'test' };
  await gatewayApi.call('claimDispatch', { dispatchId, claim });
  await gatewayApi.call('answerDispatch', { dispatchId, claim, outcome: 'acknowledged' });
}
