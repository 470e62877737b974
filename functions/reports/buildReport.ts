import { monthAround, whyNotRange } from '@core/reports/range';
import type { Currency } from '@core/reports/results';
import { shopDay } from '@core/shop/time';
import { loadCompany, type Handler } from '../shared';
import { store } from '../store';
import * as definitions from './definitions';

/** Worked out here, since a phone's `Intl` cannot take a format apart. */
function describeCurrency(currency: string): Currency {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return {
    sign: format.formatToParts(1)[0].value,
    decimals: format.resolvedOptions().maximumFractionDigits ?? 2,
  };
}

export const buildReport: Handler<'buildReport'> = async (input, { clock }) => {
  const { reportType, after } = input;
  const company = await loadCompany(store);
  const generatedAt = clock();
  const today = shopDay(generatedAt, company);
  const filters = input.filters ?? {};
  const range = input.range ?? monthAround(today);
  const obstacle = whyNotRange(range);
  if (obstacle) throw obstacle;

  const findings = await definitions[reportType]({ range, filters, today, after });
  const currency = describeCurrency(company.currency);
  return { reportType, range, filters, currency, generatedAt, clockSyncAt: null, ...findings };
};
