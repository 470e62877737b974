import type { ScrapReason } from '@core/cutting/records';
import type { Figure } from '@core/reports/figures';
import type { DayRange } from '@core/reports/range';
import type { Currency, ReportRow } from '@core/reports/results';
import { tones } from '@/constants';
import { i18n } from '@/i18n';
import { formatDay, formatMonth, formatNumber, formatPercent } from '@/utils';

function formatMoney(minorUnits: number, { sign, decimals }: Currency) {
  const amount = Math.abs(minorUnits) / 10 ** decimals;
  const shown = Number.isInteger(amount) ? 0 : decimals;
  return `${minorUnits < 0 ? '−' : ''}${sign}${formatNumber(amount, shown, shown)}`;
}

export function formatFigure({ value, unit }: Figure, currency?: Currency): string {
  if (unit === '%') return value === null ? '–' : formatPercent(value);
  if (value === null) return i18n.t('reports.notSet');
  if (unit === 'money' && currency) return formatMoney(value, currency);
  if (unit === 'count') return formatNumber(value);
  return `${unit === 't' ? formatNumber(value, 3, 3) : formatNumber(value, 1)}\u00A0${unit}`;
}

/** A figure as the kit shows it. */
export const shownFigure = (figure: Figure, currency?: Currency) => ({
  label: i18n.t(`reports.figures.${figure.label}`),
  value: formatFigure(figure, currency),
  color: (figure.value ?? 0) < 0 ? tones.danger.ink : undefined,
});

export const formatRange = ({ from, to }: DayRange) =>
  from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;

export function rowTitle({ tab, name }: ReportRow): string {
  if (name === null) return i18n.t(`reports.unnamed.${tab as 'category'}`);
  if (tab === 'scrapReason') return i18n.t(`cutting.scrapReasons.${name as ScrapReason}`);
  if (tab === 'day') return formatDay(name);
  return tab === 'month' ? formatMonth(name) : name;
}
