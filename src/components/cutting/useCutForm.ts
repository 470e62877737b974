import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { cutLine } from '@core/cutting/calls';
import { lineProblem, piecesIn, timesProblem } from '@core/cutting/rules';
import { Refusal } from '@core/refusal';
import { HOUR, MINUTE } from '@core/shop/time';
import type { JobView } from '@/hooks';
import { i18n } from '@/i18n';
import type { QueueItem } from '@/services/queue';
import { serverNow } from '@/stores';
import { refusalText } from '@/utils';

const LONGEST_SHIFT = 12 * HOUR;

/** The form warns with the same rules by which the server refuses. */
function cutFormSchema({ lines: plan }: JobView) {
  const time = z
    .number()
    .nullable()
    .pipe(z.number(i18n.t('cutting.badTime')));
  return z
    .object({
      lines: z.array(cutLine),
      machineId: z.string().nullable(),
      startedAt: time,
      endedAt: time,
      remnantNote: z.string(),
    })
    .superRefine(({ lines, machineId, startedAt, endedAt }, context) => {
      const report = (problem: Refusal | null, ...path: (string | number)[]) =>
        problem && context.addIssue({ code: 'custom', path, message: refusalText(problem) });

      lines.forEach((line, index) => report(lineProblem(line, plan[index]), 'lines', index));
      if (!lines.some(piecesIn)) report(new Refusal('nothingReported'), 'lines', 0);
      if (!machineId) report(new Refusal('cutNeedsMachine'), 'machineId');
      if (endedAt > serverNow() + MINUTE) {
        context.addIssue({ code: 'custom', path: ['endedAt'], message: i18n.t('cutting.future') });
      }
      report(timesProblem(startedAt, endedAt), 'endedAt');
    });
}

/** A cut starts when the job was last worked on, unless that was in another shift. */
function likelyStart({ job }: JobView, now: number) {
  const lastWork = Math.min(now, Math.max(job.lastCutAt ?? 0, job.plate?.confirmedAt ?? 0));
  return now - lastWork < LONGEST_SHIFT ? lastWork : now - HOUR;
}

export function useCutForm(
  view: JobView,
  machineId: string | null,
  queued?: QueueItem<'submitCutReport'>['input'],
) {
  const now = serverNow();
  return useForm({
    resolver: zodResolver(cutFormSchema(view)),
    defaultValues: {
      lines: view.lines.map(({ partId }) => ({
        ...{ partId, doneQty: 0, scrapQty: 0, scrapReason: null, scrapNote: null },
        ...queued?.lines.find(line => line.partId === partId),
      })),
      machineId: queued?.machineId ?? machineId,
      startedAt: queued?.startedAt ?? likelyStart(view, now),
      endedAt: queued?.endedAt ?? now,
      remnantNote: queued?.remnantNote ?? '',
    },
  });
}

export type CutForm = ReturnType<typeof useCutForm>;
