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

const describeWarning = ({ kind, ...facts }: PlateWarning, t: TFunction) =>
  t(`transfer.warnings.texts.${kind}`, { replace: facts });

/** Builds one confirmation sheet for all of a plate's warnings. */
export function buildWarningQuestion(warnings: PlateWarning[], t: TFunction): Question {
  const advice = t('transfer.warnings.check');
  const isThicknessOnly = warnings.every(({ kind }) => kind === 'thicknessOff');
  const buttons = {
    accept: t('transfer.warnings.usePlate'),
    decline: t(isThicknessOnly ? 'transfer.warnings.measureAgain' : 'transfer.warnings.checkPlate'),
    risky: true,
  };
  if (warnings.length === 1) {
    const message = `${describeWarning(warnings[0], t)} ${advice}`;
    return { ...buttons, title: titleOf(warnings[0], t), message };
  }

  // A thickness warning's title states the deviation, which the shared title omits.
  const paragraphs = warnings.map(warning =>
    warning.kind === 'thicknessOff'
      ? `${titleOf(warning, t)}\n${describeWarning(warning, t)}`
      : describeWarning(warning, t),
  );
  const message = [...paragraphs, advice].join('\n\n');
  return { ...buttons, title: t('transfer.warnings.several'), message };
}
