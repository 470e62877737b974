import { useTranslation } from 'react-i18next';
import { leftToReport, whyNotReport } from '@core/flow/steps';
import { Button, Card, Stepper } from '@/components/common';
import { useCompany, useQueue, useQueued, useUser } from '@/hooks';
import { useStepForm } from '@/hooks/useStepForm';
import { serverNow } from '@/stores';
import { errorText } from '@/utils';
import { PartCard } from '../PartCard';
import { partLabel } from '../partLabel';
import { StepChips } from './StepChips';
import { StepFormScreen, type StepFormProps } from './StepFormScreen';

export function ProcessForm({ id, total, edited }: StepFormProps<'submitProcessReport'>) {
  const { t } = useTranslation();
  const user = useUser();
  const queue = useQueue();
  const steps = useCompany().data?.processSteps ?? [];
  // A welder reports welding all day.
  const lastStep = useQueued('submitProcessReport').at(-1)?.input.step;

  const form = useStepForm({
    initial: { step: edited?.input.step ?? lastStep ?? '', qty: edited?.input.qty ?? 0 },
    check(report) {
      if (!steps.includes(report.step)) return ['step', t('flow.work.chooseStep')];
      if (report.qty === 0) return ['qty', t('flow.report.atLeastOne')];
      const obstacle = whyNotReport(total, report);
      return obstacle && ['qty', errorText(obstacle)];
    },
    save(report) {
      const reportedAt = edited?.input.reportedAt ?? serverNow();
      const input = { id, authorId: user.id, partId: total.id, ...report, reportedAt };
      return queue.save({ call: 'submitProcessReport', input, subject: partLabel(total, t) });
    },
  });
  const quantity = form.field('qty');
  const left = leftToReport(total, form.values.step);

  return (
    <StepFormScreen title={t('common.screens.processReport')} form={form}>
      <PartCard part={total}>
        <StepChips steps={steps} {...form.field('step')} />
      </PartCard>
      {steps.includes(form.values.step) && (
        <Card title={form.values.step} aside={t('flow.report.left', { count: left })}>
          <Stepper label={t('flow.quantity')} max={left} {...quantity} />
          {left > 0 && (
            <Button
              compact
              variant="secondary"
              label={t('flow.all', { count: left })}
              onPress={() => quantity.onChange(left)}
            />
          )}
        </Card>
      )}
    </StepFormScreen>
  );
}
