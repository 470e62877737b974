import Plus from 'lucide-react-native/icons/plus';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestCard } from '@/components/approvals';
import { Button, NeedsNetwork, PagedList, Screen, Stack, Tabs, Text } from '@/components/common';
import { usePaged, useUser } from '@/hooks';
import type { ScreenProps } from '@/navigation';
import { APPROVAL_TABS, approvalsQuery, type ApprovalTab } from '@/services/approvals';
import { useOffline } from '@/stores';
import { dotted, formatDateTime } from '@/utils';

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [tab, setTab] = useState<ApprovalTab>('pending');
  const requests = usePaged(approvalsQuery(useUser(), tab));

  return (
    <Screen
      fixed
      title={t('common.screens.approvals')}
      footer={
        <>
          <NeedsNetwork />
          <Button
            icon={Plus}
            label={t('approvals.new')}
            disabled={offline}
            onPress={() => navigation.navigate('NewRequest')}
          />
        </>
      }
    >
      <PagedList
        from={requests}
        header={
          <Tabs
            tabs={APPROVAL_TABS.map(key => ({ key, label: t(`approvals.tabs.${key}`) }))}
            selected={tab}
            onSelect={setTab}
          />
        }
        renderItem={request => (
          <RequestCard
            request={request}
            onPress={() => navigation.navigate('Approval', { docId: request.id })}
          >
            <Stack>
              <Text numberOfLines={2}>{dotted(...request.lines.map(line => line.item))}</Text>
              <Text quiet>
                {dotted(request.docNo, request.submitterName, formatDateTime(request.submittedAt))}
              </Text>
            </Stack>
          </RequestCard>
        )}
        empty={{ icon: Stamp, title: t(`approvals.none.${tab}`), text: t('approvals.none.text') }}
      />
    </Screen>
  );
}
