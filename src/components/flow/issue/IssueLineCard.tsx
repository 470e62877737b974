import { useTranslation } from 'react-i18next';
import { whyNotIssue } from '@core/flow/stock';
import { Chip, Inline, Stepper, Text } from '@/components/common';
import type { IssueLine } from '@/hooks/useIssue';
import { errorText } from '@/utils';
import { PartCard } from '../PartCard';

export function IssueLineCard({
  line,
  onChange,
}: {
  line: IssueLine;
  onChange(qty: number): void;
}) {
  const { t } = useTranslation();
  const { partNo, held, qty } = line;
  const obstacle = whyNotIssue(partNo, held, qty);
  return (
    <PartCard part={line}>
      <Inline spread>
        <Text>{t('flow.issue.held', { count: held })}</Text>
        <Chip
          kind="checkbox"
          label={t('flow.all', { count: held })}
          selected={qty === held}
          onPress={() => onChange(qty === held ? 0 : held)}
        />
      </Inline>
      <Stepper
        label={t('flow.quantity')}
        of={partNo}
        value={qty}
        max={held}
        error={obstacle ? errorText(obstacle) : undefined}
        onChange={onChange}
      />
    </PartCard>
  );
}
