import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import { asksScrapStation, scrapStationOf, stepsToInspect, whyNotInspect } from '@core/flow/steps';
import type { Reason } from '@core/refusal';
import { useUser } from '@/hooks';
import { useStepForm } from '@/hooks/useStepForm';
import { serverNow } from '@/stores';
import { errorText } from '@/utils';
import { partLabel } from '../partLabel';
import type { StepFormProps } from './StepFormScreen';

export interface InspectionFormProps extends StepFormProps<'submitInspection'> {
  /** The photo of the queue item that is being edited. */
  initialPhoto: Uint8Array | null;
}

interface InspectionValues {
  step: string;
  passQty: number;
  reworkQty: number;
  scrapQty: number;
  scrapStationId: string | null;
  note: string;
}

const FIELD_BY_REFUSAL: Partial<Record<Reason, keyof InspectionValues>> = {
  scrapStationNeeded: 'scrapStationId',
  tooManyToScrap: 'scrapQty',
  inspectionScrapNeedsNote: 'note',
};

/**
 * If the form does not ask for `scrapStationId`, it is the only station that holds the part. It is
 * sent explicitly because pieces can move to other stations before a queued inspection syncs.
 */
function buildFindings(total: PartTotal, values: InspectionValues): InspectionValues {
  if (asksScrapStation(total, values.scrapQty)) return values;
  return { ...values, scrapStationId: scrapStationOf(total, { ...values, scrapStationId: null }) };
}

export function useInspectionForm({ id, total, edited, initialPhoto }: InspectionFormProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [photo, setPhoto] = useState(initialPhoto);
  const steps = stepsToInspect(total);
  const queuedInput = edited?.input;

  const form = useStepForm<InspectionValues>({
    initialValues: {
      step: queuedInput?.step ?? (steps.length === 1 ? steps[0] : ''),
      passQty: queuedInput?.passQty ?? 0,
      reworkQty: queuedInput?.reworkQty ?? 0,
      scrapQty: queuedInput?.scrapQty ?? 0,
      scrapStationId: queuedInput?.scrapStationId ?? null,
      note: queuedInput?.note ?? '',
    },
    isPhotoDirty: photo !== initialPhoto,
    validateValues(values) {
      if (!steps.includes(values.step)) return ['step', t('flow.work.chooseStep')];
      const refusal = whyNotInspect(total, buildFindings(total, values));
      return refusal && [FIELD_BY_REFUSAL[refusal.reason] ?? 'passQty', errorText(refusal)];
    },
    buildWork(values) {
      const input = {
        id,
        authorId: user.id,
        partId: total.id,
        inspectedAt: queuedInput?.inspectedAt ?? serverNow(),
        ...buildFindings(total, values),
      };
      return { call: 'submitInspection', input, subject: partLabel(total, t), photo };
    },
  });
  return { ...form, steps, photo, setPhoto };
}
