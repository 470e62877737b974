import type { Company } from '@core/shop/records';
import { converted, decimal } from '../csv';

const format = (currency: string, currencyDisplay: 'code' | 'symbol' | 'narrowSymbol') =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay });

function signsOf(currency: string) {
  const signs = (['code', 'symbol', 'narrowSymbol'] as const).map(
    display => format(currency, display).formatToParts(1)[0].value,
  );
  return currency === 'CNY' ? [...signs, '元', 'RMB'] : signs;
}

/** An amount of the company's currency, read as whole minor units. Another currency is refused. */
export function money(headers: string[], { currency }: Company, { min = 0, per = [''] } = {}) {
  const decimals = format(currency, 'code').resolvedOptions().maximumFractionDigits ?? 2;
  const units = Object.fromEntries(
    signsOf(currency).flatMap(sign => per.map(unit => [sign + unit, 1])),
  );
  return converted(decimal(headers, { min, decimals, units }), amount =>
    Math.round(amount * 10 ** decimals),
  );
}
