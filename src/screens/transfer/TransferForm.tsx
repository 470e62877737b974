import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { claimsAbout } from '@core/transfer/label';
import { changesNothing } from '@core/transfer/rules';
import {
  Button,
  Card,
  ErrorNotice,
  FieldError,
  Figures,
  Notice,
  Screen,
} from '@/components/common';
import { useSheets } from '@/components/overlay';
import { LabelNotUnderstood, StandingEntry } from '@/components/transfer';
import { useLeaveGuard, useUser, type JobView } from '@/hooks';
import { isOffline, serverNow } from '@/stores';
import { formatMm, formatSize } from '@/utils';
import { openDraft } from './draft';
import { PlateFields } from './PlateFields';
import { usePlateForm, type PlateValues } from './usePlateForm';
import { useSaveTransfer } from './useSaveTransfer';

interface Props {
  view: JobView;
  queuedId?: string;
  /** Opens the screen afresh on an entry of the queue. */
  reopen(queuedId: string): void;
}

export function TransferForm({ view, queuedId, reopen }: Props) {
  const { t } = useTranslation();
  const { toast } = useSheets();
  const { job } = view;
  const user = useUser();
  const [draft] = useState(() => openDraft(view, user, queuedId));
  const { id, corrects, supersedes, obstacle } = draft;
  const plate = usePlateForm(draft);
  const { form } = plate;
  const save = useSaveTransfer(job, draft);
  const leave = useLeaveGuard(form.formState.isDirty);

  async function submitEntry(values: PlateValues) {
    if (corrects && changesNothing(values, corrects)) {
      return form.setError('root', { message: t('transfer.correction.unchanged') });
    }
    const outcome = await save
      .mutateAsync({
        ...values,
        id,
        authorId: user.id,
        jobId: job.id,
        confirmedAt: serverNow(),
        supersedes,
        label: claimsAbout(values.plateId, values.label),
        accepted: [],
      })
      .catch(() => 'failed' as const);

    // Online, the job screen shows the result, and a toast would cover the send screen's footer.
    if (outcome === 'saved' && isOffline()) toast(t('common.savedOffline'));
    if (outcome === 'saved' || outcome === 'keepTheirs') leave();
    if (outcome === 'correctTheirs') leave(() => reopen(id));
    if (outcome === 'measureAgain') requestAnimationFrame(() => form.setFocus('actualThickness'));
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <FieldError error={form.formState.errors.root?.message} />
      <Button
        label={t(supersedes ? 'transfer.correction.save' : 'transfer.confirm')}
        icon={Check}
        busy={form.formState.isSubmitting}
        onPress={form.handleSubmit(submitEntry)}
      />
    </>
  );

  return (
    <Screen
      title={t(supersedes ? 'transfer.correction.title' : 'common.screens.dataTransfer')}
      subtitle={job.jobNo}
      footer={!obstacle && footer}
    >
      <Card>
        <Figures
          figures={[
            { label: t('common.material'), value: job.plateMaterial },
            { label: t('transfer.nominal'), value: formatMm(job.nominalThickness) },
            { label: t('common.plateSize'), value: formatSize(job.plateLength, job.plateWidth) },
          ]}
        />
      </Card>
      {corrects && <StandingEntry plate={corrects} />}
      {plate.unparsedCode !== null && <LabelNotUnderstood code={plate.unparsedCode} />}
      {obstacle ? (
        <Notice tone="info" text={t(`transfer.obstacles.${obstacle}`)} />
      ) : (
        <PlateFields job={job} plate={plate} withReason={supersedes !== null} />
      )}
    </Screen>
  );
}
