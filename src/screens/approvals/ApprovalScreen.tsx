import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovalDoc } from '@core/approvals/records';
import { decisionProblem } from '@core/approvals/rules';
import { LIMITS } from '@core/fields';
import { RequestCard, RequestHistory } from '@/components/approvals';
import {
  Button,
  ErrorNotice,
  Inline,
  NeedsNetwork,
  Row,
  Rows,
  Screen,
  TextField,
  WaitingScreen,
} from '@/components/common';
import { useCall, useLeaveGuard, useRecord, useUser } from '@/hooks';
import type { ScreenProps } from '@/navigation';
import { useOffline } from '@/stores';
import { refusalText } from '@/utils';

export function ApprovalScreen({ route }: ScreenProps<'Approval'>) {
  const { t } = useTranslation();
  const user = useUser();
  const loading = useRecord('approvalDocs', route.params.docId);
  const request = loading.data;
  if (!request) return <WaitingScreen title={t('common.screens.approvals')} from={loading} />;
  const decides = request.status === 'pending' && request.approverId === user.id;

  return (
    <Screen title={request.docNo} footer={decides && <Decision request={request} />}>
      <RequestCard request={request}>
        <Rows>
          {request.lines.map(({ item, qty }, index) => (
            <Row
              key={index}
              title={item}
              trailing={t(`approvals.types.${request.type}.amount`, { count: qty })}
            />
          ))}
        </Rows>
      </RequestCard>
      <RequestHistory request={request} />
    </Screen>
  );
}

function Decision({ request }: { request: ApprovalDoc }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [comment, setComment] = useState('');
  const [tried, setTried] = useState<'approved' | 'rejected'>();
  const call = useCall('decideApproval');
  useLeaveGuard(comment !== '' && !call.isSuccess);
  const problem = tried && decisionProblem(tried, comment);

  function decide(decision: 'approved' | 'rejected') {
    setTried(decision);
    if (!decisionProblem(decision, comment)) call.mutate({ docId: request.id, decision, comment });
  }

  const state = { fill: true, disabled: offline, busy: call.isPending };
  return (
    <>
      <TextField
        label={t('approvals.comment')}
        value={comment}
        onChangeText={setComment}
        maxLength={LIMITS.noteLength}
        error={problem ? refusalText(problem) : undefined}
      />
      <NeedsNetwork />
      <ErrorNotice error={call.error} />
      <Inline>
        <Button
          {...state}
          variant="danger"
          label={t('approvals.reject')}
          onPress={() => decide('rejected')}
        />
        <Button {...state} label={t('approvals.approve')} onPress={() => decide('approved')} />
      </Inline>
    </>
  );
}
