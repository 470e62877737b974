import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import { leftToInspect, stepsToInspect } from '@core/flow/steps';
import { Inline, Text } from '@/components/common';
import { InspectionForm, OpenStepForm, StepWorkLists } from '@/components/flow';
import { useUser } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { ownInspectionsQuery, partsToInspectQuery } from '@/services/flowSources';

export function InspectionScreen({ route, navigation }: ScreenProps<'Inspection'>) {
  const { t } = useTranslation();
  const user = useUser();
  const title = t('common.screens.inspection');
  if (route.params) {
    return (
      <OpenStepForm title={title} call="submitInspection" form={InspectionForm} {...route.params} />
    );
  }

  return (
    <StepWorkLists
      kind="inspection"
      title={title}
      icon={ShieldCheck}
      parts={partsToInspectQuery}
      renderPart={total => <WaitingSteps total={total} />}
      own={ownInspectionsQuery(user)}
      openForm={on => navigation.push('Inspection', on)}
    />
  );
}

function WaitingSteps({ total }: { total: PartTotal }) {
  const { t } = useTranslation();
  const steps = stepsToInspect(total);
  if (steps.length === 0) return <Text quiet>{t('flow.inspection.empty')}</Text>;
  return steps.map(step => (
    <Inline key={step} spread>
      <Text>{step}</Text>
      <Text variant="strong">
        {t('flow.inspection.left', { count: leftToInspect(total, step) })}
      </Text>
    </Inline>
  ));
}
