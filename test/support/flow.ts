import { randomUUID } from 'node:crypto';
import { actAs } from '@dev/actAs';

/** A job's parts on their way through a test shop, by the real calls. Quantities are in part order. */
export async function aFlow({ users, stations, machines }, { job, parts }, heatNo = 'H-0724518') {
  const call = (user, name, input) => actAs(user).call(name, { id: randomUUID(), ...input });
  const queued = (user, name, input) => call(user, name, { authorId: user.id, ...input });
  const linesOf = (quantities, line) =>
    quantities.map((qty, index) => ({ partId: parts[index].id, ...line(qty) }));

  await queued(users.operator, 'confirmDataTransfer', {
    jobId: job.id,
    plateId: `P-${job.jobNo}`,
    heatNo,
    actualThickness: job.nominalThickness,
    confirmedAt: Date.now(),
  });

  return {
    cut: (quantities, input = {}) =>
      queued(users.operator, 'submitCutReport', {
        jobId: job.id,
        machineId: machines.plasma.id,
        lines: linesOf(quantities, doneQty => ({ doneQty, scrapQty: 0 })),
        startedAt: Date.now() - 600_000,
        endedAt: Date.now(),
        ...input,
      }),
    reverse: reportId =>
      call(users.supervisor, 'reverseCutReport', { reportId, reason: 'Wrong job' }),
    issue: (
      quantities,
      { by = users.operator, from = stations.cutting, to = stations.welding, ...input } = {},
    ) =>
      call(by, 'issueParts', {
        fromStationId: from.id,
        toStationId: to.id,
        lines: linesOf(quantities, qty => ({ qty })),
        ...input,
      }),
    receive: (slip, quantities, { by = users.receiver, ...input } = {}) =>
      call(by, 'receiveParts', {
        slipId: slip.id,
        lines: linesOf(quantities, acceptedQty => ({ acceptedQty })),
        ...input,
      }),
    withdraw: (slip, { by = users.operator, ...input } = {}) =>
      call(by, 'withdrawSlip', { slipId: slip.id, ...input }),
    report: (qty, input = {}) =>
      queued(users.receiver, 'submitProcessReport', {
        partId: parts[0].id,
        step: 'Welding',
        qty,
        reportedAt: Date.now(),
        ...input,
      }),
    inspect: input =>
      queued(users.inspector, 'submitInspection', {
        partId: parts[0].id,
        step: 'Welding',
        passQty: 0,
        reworkQty: 0,
        scrapQty: 0,
        inspectedAt: Date.now(),
        ...input,
      }),
  };
}
