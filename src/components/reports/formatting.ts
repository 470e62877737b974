import type { ScrapReason } from '@core/cutting/records';
import type { Figure } from '@core/reports/figures';
import { isSameRange, monthAround, yearAround, type DayRange } from '@core/reports/range';
import type { Currency, ReportRow } from '@core/reports/results';
import { tones } from '@/constants';
import { i18n } from '@/i18n';
import { formatDay, formatMonth, formatNumber, formatPercent } from '@/utils';

function formatMoney(minorUnits: number, { sign, decimals }: Currency) {
  const amount = formatNumber(Math.abs(minorUnits) / 10 ** decimals, decimals, decimals);
  return `${minorUnits < 0 ? '−' : ''}${sign}${amount}`;
}

export function formatFigure({ value, unit }: Figure, currency?: Currency): string {
  if (unit === '%') return value === null ? '–' : formatPercent(value);
  if (value === null) return i18n.t('reports.notSet');
  if (unit === 'money' && currency) return formatMoney(value, currency);
  if (unit === 'count') return formatNumber(value);
  return `${unit === 't' ? formatNumber(value, 3, 3) : formatNumber(value, 1)}\u00A0${unit}`;
}

/** Converts a figure to the translated label, formatted value and colour that `Figures` takes. */
export const getFigureProps = (figure: Figure, currency?: Currency) => ({
  label: i18n.t(`reports.figures.${figure.label}`),
  value: formatFigure(figure, currency),
  color: (figure.value ?? 0) < 0 ? tones.danger.ink : undefined,
});

/** A whole month or year is shown by name, which leaves room for the filter chip beside it. */
export function formatRange(range: DayRange): string {
  const { from, to } = range;
  if (isSameRange(range, monthAround(from))) return formatMonth(from);
  if (isSameRange(range, yearAround(from))) {
    return i18n.t('reports.range.wholeYear', { year: from.slice(0, 4) });
  }
  return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
}

export function rowTitle({ tab, name }: ReportRow): string {
  if (name === null) return i18n.t(`reports.unnamed.${tab as 'category'}`);
  if (tab === 'scrapReason') return i18n.t(`cutting.scrapReasons.${name as ScrapReason}`);
  if (tab === 'day') return formatDay(name);
  return tab === 'month' ? formatMonth(name) : name;
}
