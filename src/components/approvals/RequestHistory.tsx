import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { ApprovalDoc } from '@core/approvals/records';
import { formatDateTime } from '@/utils';
import { Card, Timeline } from '../common';
import { DECISION_LOOKS } from './RequestCard';

export function RequestHistory({ request }: { request: ApprovalDoc }) {
  const { t } = useTranslation();
  const { status, decidedAt } = request;
  return (
    <Card>
      <Timeline
        entries={[
          {
            key: 'submitted',
            tone: 'info',
            icon: Send,
            title: t('approvals.history.submitted', { name: request.submitterName }),
            detail: request.note ?? undefined,
            time: formatDateTime(request.submittedAt),
          },
          {
            key: 'decision',
            ...DECISION_LOOKS[status],
            ahead: status === 'pending',
            title: t(`approvals.history.${status}`, { name: request.approverName }),
            detail: request.comment ?? undefined,
            time: decidedAt ? formatDateTime(decidedAt) : undefined,
          },
        ]}
      />
    </Card>
  );
}
