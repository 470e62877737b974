import { useTranslation } from 'react-i18next';
import { leftToReport, whyNotReport } from '@core/flow/steps';
import { heldAt } from '@core/flow/stock';
import { Card, Loaded, Notice, Stepper, Text } from '@/components/common';
import { useCompany, useQueued, useUser } from '@/hooks';
import { useStepForm } from '@/hooks/useStepForm';
import { serverNow } from '@/stores';
import { dotted, errorText } from '@/utils';
import { PartCard } from '../PartCard';
import { partLabel } from '../partLabel';
import { StepChips } from './StepChips';
import { StepFormScreen, type StepFormProps } from './StepFormScreen';

export function ProcessForm({ id, total, edited }: StepFormProps<'submitProcessReport'>) {
  const { t } = useTranslation();
  const user = useUser();
  const company = useCompany();
  const steps = company.data?.processSteps ?? [];
  // A user mostly reports the same step, so the previous one is the default.
  const previousStep = useQueued('submitProcessReport').at(-1)?.input.step;

  const form = useStepForm({
    initialValues: { step: edited?.input.step ?? previousStep ?? '', qty: edited?.input.qty ?? 0 },
    validateValues(report) {
      if (!steps.includes(report.step)) return ['step', t('flow.work.chooseStep')];
      if (report.qty === 0) return ['qty', t('flow.report.atLeastOne')];
      const refusal = whyNotReport(total, report);
      return refusal && ['qty', errorText(refusal)];
    },
    buildWork(report) {
      const reportedAt = edited?.input.reportedAt ?? serverNow();
      const input = { id, authorId: user.id, partId: total.id, ...report, reportedAt };
      return { call: 'submitProcessReport', input, subject: partLabel(total, t) };
    },
  });
  const { step } = form.values;

  return (
    <StepFormScreen
      title={t('common.screens.processReport')}
      partId={total.id}
      refusal={edited?.refusal}
      canSubmit={steps.length > 0}
      form={form}
    >
      <PartCard part={total}>
        <Text quiet>
          {dotted(
            t('flow.issue.held', { count: heldAt(total, user.stationId) }),
            t('flow.part.cut', { count: total.goodQty }),
          )}
        </Text>
        {steps.length > 0 && <StepChips steps={steps} {...form.getFieldProps('step')} />}
      </PartCard>
      {steps.length === 0 && (
        <Loaded from={company}>
          {() => <Notice tone="info" text={t('flow.report.noCompanySteps')} />}
        </Loaded>
      )}
      {steps.includes(step) && (
        <Card title={step} aside={t('flow.report.left', { count: leftToReport(total, step) })}>
          <Stepper
            label={t('flow.quantity')}
            max={leftToReport(total, step)}
            {...form.getFieldProps('qty')}
          />
        </Card>
      )}
    </StepFormScreen>
  );
}
