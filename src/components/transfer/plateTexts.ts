import type { TFunction } from 'i18next';
import type { ConfirmedPlate, PlateWarning } from '@core/transfer/records';
import { offNominal } from '@core/transfer/thickness';
import { dotted, formatMm } from '@/utils';
import type { Question } from '../overlay/useSheets';

export const plateLine = ({ heatNo, plateId, actualThickness }: ConfirmedPlate, t: TFunction) =>
  dotted(
    t('transfer.heat', { heatNo }),
    t('transfer.plate', { plateId }),
    formatMm(actualThickness),
  );

export function offNominalText(measured: number, nominal: number, t: TFunction): string {
  const off = offNominal(measured, nominal);
  return t(off > 0 ? 'transfer.gauge.over' : 'transfer.gauge.under', {
    by: formatMm(Math.abs(off)),
  });
}

const titleOf = (warning: PlateWarning, t: TFunction) =>
  warning.kind === 'thicknessOff'
    ? offNominalText(warning.measured, warning.nominal, t)
    : t(`transfer.warnings.titles.${warning.kind}`);

/** One sheet for all that speaks against a plate. */
export function warningQuestion(warnings: PlateWarning[], t: TFunction): Question {
  const texts = warnings.map(({ kind, ...facts }) =>
    t(`transfer.warnings.texts.${kind}`, { replace: facts }),
  );
  const only = warnings.length === 1 ? warnings[0] : null;
  const safeChoice = only?.kind === 'thicknessOff' ? 'measureAgain' : 'checkPlate';
  return {
    title: only ? titleOf(only, t) : t('transfer.warnings.several'),
    message: [...texts, t('transfer.warnings.check')].join(only ? ' ' : '\n\n'),
    accept: t('transfer.warnings.usePlate'),
    decline: t(`transfer.warnings.${safeChoice}`),
    risky: true,
  };
}
