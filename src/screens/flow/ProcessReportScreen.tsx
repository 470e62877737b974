import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';
import { heldAt } from '@core/flow/stock';
import { Text } from '@/components/common';
import { OpenStepForm, ProcessForm, StepProgress, StepWorkLists } from '@/components/flow';
import { useUser } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { ownReportsQuery, partsAtStationQuery } from '@/services/flowSources';
import { dotted } from '@/utils';

export function ProcessReportScreen({ route, navigation }: ScreenProps<'ProcessReport'>) {
  const { t } = useTranslation();
  const user = useUser();
  const title = t('common.screens.processReport');
  if (route.params) {
    return (
      <OpenStepForm title={title} call="submitProcessReport" form={ProcessForm} {...route.params} />
    );
  }

  return (
    <StepWorkLists
      kind="report"
      title={title}
      icon={Hammer}
      parts={partsAtStationQuery(user)}
      renderPart={total => (
        <>
          <Text quiet>
            {dotted(
              t('flow.issue.held', { count: heldAt(total, user.stationId) }),
              t('flow.part.cut', { count: total.goodQty }),
              total.steps.length === 0 && t('flow.report.noSteps'),
            )}
          </Text>
          <StepProgress total={total} />
        </>
      )}
      own={ownReportsQuery(user)}
      openForm={on => navigation.push('ProcessReport', on)}
    />
  );
}
