import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import { Inline, Progress, Stack, Text } from '@/components/common';

/** How many of a part's cut pieces each step has been reported for. */
export function StepProgress({ total }: { total: PartTotal }) {
  const { t } = useTranslation();
  return total.steps.map(({ step, reportedQty }) => (
    <Stack key={step} gap="xs">
      <Inline spread>
        <Text>{step}</Text>
        <Text variant="strong">
          {t('flow.report.progress', { done: reportedQty, total: total.goodQty })}
        </Text>
      </Inline>
      <Progress label={step} share={reportedQty / total.goodQty} />
    </Stack>
  ));
}
