import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovalDoc } from '@core/approvals/records';
import { Card, Tag, type TagLook } from '../common';

export const DECISION_LOOKS: Record<ApprovalDoc['status'], TagLook> = {
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'good', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
};

interface Props {
  request: ApprovalDoc;
  onPress?(): void;
  children: ReactNode;
}

export function RequestCard({ request: { type, status }, ...card }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      title={t(`approvals.types.${type}.name`)}
      aside={<Tag {...DECISION_LOOKS[status]} label={t(`approvals.status.${status}`)} />}
      {...card}
    />
  );
}
