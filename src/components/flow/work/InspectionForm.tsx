import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@core/fields';
import { asksScrapStation, leftToInspect, stepsToInspect, whyNotInspect } from '@core/flow/steps';
import type { Reason } from '@core/refusal';
import { Button, Card, Notice, SelectField, Stepper, TextField } from '@/components/common';
import { useQueue, useUser } from '@/hooks';
import { useStepForm } from '@/hooks/useStepForm';
import { serverNow } from '@/stores';
import { errorText } from '@/utils';
import { VERDICTS } from '../describeFlowWork';
import { useBalances } from '../part/useBalances';
import { PartCard } from '../PartCard';
import { partLabel } from '../partLabel';
import { PhotoField } from './PhotoField';
import { StepChips } from './StepChips';
import { StepFormScreen, type StepFormProps } from './StepFormScreen';

const BLANK = { passQty: 0, reworkQty: 0, scrapQty: 0, scrapStationId: null as string | null };

const FIELD_AT_FAULT: Partial<Record<Reason, keyof typeof BLANK | 'note'>> = {
  scrapStationNeeded: 'scrapStationId',
  tooManyToScrap: 'scrapQty',
  inspectionScrapNeedsNote: 'note',
};

type Props = StepFormProps<'submitInspection'>;

function useInspectionForm({ id, total, edited }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  const queue = useQueue();
  const steps = stepsToInspect(total);
  /** Undefined until a photo is taken or removed here. */
  const [newPhoto, setPhoto] = useState<Uint8Array | null>();
  const queuedPhoto = useQuery({
    queryKey: ['photo', id],
    queryFn: () => queue.readPhoto(id),
    gcTime: 0,
  });

  // A station chosen earlier does not count once its field has gone from the screen.
  const asShown = <Values extends typeof BLANK>(values: Values) =>
    asksScrapStation(total, values.scrapQty) ? values : { ...values, scrapStationId: null };

  const form = useStepForm({
    initial: {
      step: steps.length === 1 ? steps[0] : '',
      ...BLANK,
      ...edited?.input,
      note: edited?.input.note ?? '',
    },
    holdsMore: newPhoto !== undefined,
    check(findings) {
      if (!steps.includes(findings.step)) return ['step', t('flow.work.chooseStep')];
      const obstacle = whyNotInspect(total, asShown(findings));
      return obstacle && [FIELD_AT_FAULT[obstacle.reason] ?? 'passQty', errorText(obstacle)];
    },
    async save(findings) {
      const input = {
        id,
        authorId: user.id,
        partId: total.id,
        inspectedAt: serverNow(),
        ...asShown(findings),
      };
      const photo = newPhoto === undefined ? await queue.readPhoto(id) : newPhoto;
      await queue.save({ call: 'submitInspection', input, subject: partLabel(total, t) }, photo);
    },
  });
  const photo = newPhoto === undefined ? (queuedPhoto.data ?? null) : newPhoto;
  return { ...form, steps, photo, setPhoto };
}

export function InspectionForm(props: Props) {
  const { t } = useTranslation();
  const { total } = props;
  const form = useInspectionForm(props);
  const { field, steps, values } = form;
  const { onChange: onChangeText, ...note } = field('note');
  const left = leftToInspect(total, values.step);
  const rest = left - values.reworkQty - values.scrapQty;
  const stations = useBalances(total).map(({ id, name, qty }) => ({
    value: id,
    label: name,
    detail: t('common.pieces', { count: qty }),
  }));

  return (
    <StepFormScreen title={t('common.screens.inspection')} form={form}>
      <PartCard part={total}>
        {steps.length > 0 ? (
          <StepChips steps={steps} {...field('step')} />
        ) : (
          <Notice
            tone="info"
            title={t('flow.inspection.empty')}
            text={t('flow.inspection.allInspected')}
          />
        )}
      </PartCard>
      {left > 0 && (
        <>
          <Card title={values.step} aside={t('flow.inspection.left', { count: left })}>
            {VERDICTS.map(verdict => (
              <Stepper
                key={verdict}
                label={t(`flow.inspection.${verdict}`)}
                max={left}
                {...field(verdict)}
              />
            ))}
            {rest > 0 && (
              <Button
                compact
                variant="secondary"
                label={t(rest === left ? 'flow.inspection.passAll' : 'flow.inspection.passRest', {
                  count: rest,
                })}
                onPress={() => field('passQty').onChange(rest)}
              />
            )}
            {asksScrapStation(total, values.scrapQty) && (
              <SelectField
                label={t('flow.inspection.scrapStation')}
                choices={stations}
                {...field('scrapStationId')}
              />
            )}
          </Card>
          <Card>
            <TextField
              multiline
              label={t('flow.inspection.note')}
              hint={t('flow.inspection.noteHint')}
              maxLength={LIMITS.noteLength}
              onChangeText={onChangeText}
              {...note}
            />
            <PhotoField photo={form.photo} onChange={form.setPhoto} />
          </Card>
        </>
      )}
    </StepFormScreen>
  );
}
