import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, Rows } from '@/components/common';
import { SyncTag } from '@/components/offline/SyncTag';
import { WorkActions } from '@/components/offline/WorkActions';
import type { StepWork } from '@/hooks/useStepWork';
import { dotted, formatDateTime, refusalText } from '@/utils';
import { describeFlowWork } from '../describeFlowWork';
import { partLabel } from '../partLabel';

/** One of the user's own process reports or inspections. */
export function StepWorkCard({ work }: { work: StepWork }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { input, unsentItem } = work;
  return (
    <Card title={partLabel(work, t)} aside={unsentItem && <SyncTag items={[unsentItem]} />}>
      <Rows>
        <Row
          title={describeFlowWork(work, t)}
          detail={dotted(formatDateTime(work.at), 'note' in input && input.note)}
          onPress={() => navigation.navigate('Part', { partId: input.partId })}
        />
      </Rows>
      {unsentItem?.refusal && <Notice tone="danger" text={refusalText(unsentItem.refusal)} />}
      {unsentItem && <WorkActions item={unsentItem} />}
    </Card>
  );
}
