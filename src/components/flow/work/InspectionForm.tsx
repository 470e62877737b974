import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@core/fields';
import { asksScrapStation, leftToInspect } from '@core/flow/steps';
import {
  Button,
  Card,
  Notice,
  SelectField,
  Stepper,
  TextField,
  WaitingScreen,
} from '@/components/common';
import { useQueue } from '@/hooks';
import { VERDICTS } from '../describeFlowWork';
import { useBalances } from '../part/useBalances';
import { PartCard } from '../PartCard';
import { PhotoField } from './PhotoField';
import { StepChips } from './StepChips';
import { StepFormScreen, type StepFormProps } from './StepFormScreen';
import { useInspectionForm, type InspectionFormProps } from './useInspectionForm';

/** Reads the queued photo first, so that an edited inspection cannot be saved without it. */
export function InspectionForm(props: StepFormProps<'submitInspection'>) {
  const { t } = useTranslation();
  const queue = useQueue();
  const queuedPhoto = useQuery({
    queryKey: ['photo', props.id],
    queryFn: () => queue.readPhoto(props.id),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (queuedPhoto.data === undefined) {
    return <WaitingScreen title={t('common.screens.inspection')} from={queuedPhoto} />;
  }
  return <InspectionFields {...props} initialPhoto={queuedPhoto.data} />;
}

function InspectionFields(props: InspectionFormProps) {
  const { t } = useTranslation();
  const { total, edited } = props;
  const form = useInspectionForm(props);
  const { getFieldProps, steps, values } = form;
  const { onChange: onChangeNote, ...noteProps } = getFieldProps('note');
  const pendingQty = leftToInspect(total, values.step);
  const passableQty = pendingQty - values.reworkQty - values.scrapQty;
  const passLabelKey = passableQty === pendingQty ? 'passAll' : 'passRest';
  const stationChoices = useBalances(total).map(({ id, name, qty }) => ({
    value: id,
    label: name,
    detail: t('common.pieces', { count: qty }),
  }));

  return (
    <StepFormScreen
      title={t('common.screens.inspection')}
      partId={total.id}
      refusal={edited?.refusal}
      canSubmit={steps.length > 0}
      form={form}
    >
      <PartCard part={total}>
        {steps.length > 0 ? (
          <StepChips steps={steps} {...getFieldProps('step')} />
        ) : (
          <Notice
            tone="info"
            title={t('flow.inspection.empty')}
            text={t('flow.inspection.allInspected')}
          />
        )}
      </PartCard>
      {pendingQty > 0 && (
        <>
          <Card title={values.step} aside={t('flow.inspection.left', { count: pendingQty })}>
            {VERDICTS.map(verdict => (
              <Stepper
                key={verdict}
                label={t(`flow.inspection.${verdict}`)}
                max={pendingQty}
                {...getFieldProps(verdict)}
              />
            ))}
            {passableQty > 0 && (
              <Button
                compact
                variant="secondary"
                label={t(`flow.inspection.${passLabelKey}`, { count: passableQty })}
                onPress={() => getFieldProps('passQty').onChange(passableQty)}
              />
            )}
            {asksScrapStation(total, values.scrapQty) && (
              <SelectField
                label={t('flow.inspection.scrapStation')}
                choices={stationChoices}
                {...getFieldProps('scrapStationId')}
              />
            )}
          </Card>
          <Card>
            <TextField
              multiline
              label={t('flow.inspection.note')}
              hint={t('flow.inspection.noteHint')}
              maxLength={LIMITS.noteLength}
              onChangeText={onChangeNote}
              {...noteProps}
            />
            <PhotoField photo={form.photo} onChange={form.setPhoto} />
          </Card>
        </>
      )}
    </StepFormScreen>
  );
}
