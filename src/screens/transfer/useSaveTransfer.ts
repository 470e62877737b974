import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { within } from '@api/unanswered';
import type { NestingJob } from '@core/jobs/records';
import { Refusal } from '@core/refusal';
import type { PlateWarning } from '@core/transfer/records';
import { plateWarnings, type Entry } from '@core/transfer/rules';
import { useSheets } from '@/components/overlay';
import { buildWarningQuestion } from '@/components/transfer';
import { useQueue, useQueued, useUser } from '@/hooks';
import { otherJobWithPlate } from '@/services/transferSources';
import { isOffline } from '@/stores';
import { refusalText } from '@/utils';
import type { Draft } from './draft';

/** After this the operator goes on, and a refusal shows on the job and in Offline Data. */
const VERDICT_WAIT_MS = 4_000;

type Outcome = 'saved' | 'measureAgain' | 'checkPlate' | 'keepTheirs' | 'correctTheirs';

/** Takes an entry past its warnings and into the queue, and waits a moment for the server's verdict. */
export function useSaveTransfer(job: NestingJob, draft: Draft) {
  const { t } = useTranslation();
  const user = useUser();
  const queue = useQueue();
  const queued = useQueued('confirmDataTransfer');
  const { confirm } = useSheets();

  async function refusalOf(input: Entry) {
    await queue.save({ call: 'confirmDataTransfer', input, subject: job.jobNo });
    if (!isOffline()) await within(VERDICT_WAIT_MS, queue.sync()).catch(() => {});
    return queue.state.getState().items.find(item => item.input.id === input.id)?.refusal;
  }

  async function settleConflict(message: string): Promise<Outcome> {
    const keepTheirs = await confirm({
      title: t('transfer.correction.conflict'),
      message,
      accept: t('transfer.correction.keepTheirs'),
      decline: t('transfer.correction.correctTheirs'),
    });
    if (!keepTheirs) return 'correctTheirs';
    await queue.discard(draft.id);
    return 'keepTheirs';
  }

  async function save(entry: Entry, otherJobNo: string | null): Promise<Outcome> {
    const isNew = ({ kind }: PlateWarning) => !entry.accepted.includes(kind);
    const warnings = plateWarnings(entry, job, otherJobNo).filter(isNew);
    if (warnings.length > 0 && !(await confirm(buildWarningQuestion(warnings, t)))) {
      return warnings.every(({ kind }) => kind === 'thicknessOff') ? 'measureAgain' : 'checkPlate';
    }

    const accepted = {
      ...entry,
      accepted: [...entry.accepted, ...warnings.map(({ kind }) => kind)],
    };
    const refusal = await refusalOf(accepted);
    if (!refusal) return 'saved';
    if (refusal.reason === 'plateConflict') return settleConflict(refusalText(refusal));

    // The form still holds a new entry, so a refused copy would only clog the queue.
    if (!draft.queued) await queue.discard(draft.id);
    if (refusal.reason === 'plateInUse') return save(accepted, String(refusal.facts.jobNo));
    throw new Refusal(refusal.reason, refusal.facts);
  }

  return useMutation({
    mutationFn: async (entry: Entry) => save(entry, await otherJobWithPlate(entry, user, queued)),
  });
}
