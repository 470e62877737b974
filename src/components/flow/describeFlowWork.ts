import type { TFunction } from 'i18next';
import { dotted } from '@/utils';

export const VERDICTS = ['passQty', 'reworkQty', 'scrapQty'] as const;

type Verdicts = Record<(typeof VERDICTS)[number], number>;
type Counts = { step: string } & ({ qty: number } | Verdicts);

export function describeVerdicts(counts: Verdicts, t: TFunction): string {
  const given = VERDICTS.filter(verdict => counts[verdict] > 0);
  return dotted(...given.map(verdict => t(`flow.work.${verdict}`, { count: counts[verdict] })));
}

/** A process report or an inspection in one line, such as "Welding · 4 pieces". */
export const describeFlowWork = ({ input }: { input: Counts }, t: TFunction): string =>
  dotted(
    input.step,
    'qty' in input ? t('common.pieces', { count: input.qty }) : describeVerdicts(input, t),
  );
