import type { TFunction } from 'i18next';
import type { Inspection, PartName } from '@core/flow/records';
import type { Work } from '@/services/queue';
import { dotted } from '@/utils';

export const VERDICTS = ['passQty', 'reworkQty', 'scrapQty'] as const;

export const partLabel = (
  { partNo, revision }: Pick<PartName, 'partNo' | 'revision'>,
  t: TFunction,
) => (revision ? t('flow.revised', { partNo, revision }) : partNo);

export const describeVerdicts = (
  counts: Pick<Inspection, (typeof VERDICTS)[number]>,
  t: TFunction,
) =>
  dotted(
    ...VERDICTS.map(
      verdict => counts[verdict] > 0 && t(`flow.work.${verdict}`, { count: counts[verdict] }),
    ),
  );

/** A process report or an inspection in one line, such as "Welding · 4 pieces". */
export const describeFlowWork = (
  { input }: Work<'submitProcessReport' | 'submitInspection'>,
  t: TFunction,
): string =>
  dotted(
    input.step,
    'qty' in input ? t('common.pieces', { count: input.qty }) : describeVerdicts(input, t),
  );
