import { isDeepStrictEqual } from 'node:util';
import { plain } from '@core/search';
import { COMPANY_ID, type Company } from '@core/shop/records';
import { putAll, store } from '@functions/store';
import { converted, InputError, list, quoted, readTable, text, wholeNumber } from '../csv';
import type { Importer } from './kinds';

const STEP_LENGTH = 40;

function timeZoneNamed(name: string) {
  // Intl also takes abbreviations, and CST is Chicago to it but Shanghai to half our users.
  const isPlace = /^(\w+\/.+|utc)$/i.test(name);
  try {
    return new Intl.DateTimeFormat('en', { timeZone: isPlace ? name : '' }).resolvedOptions()
      .timeZone;
  } catch {
    throw new InputError(`${quoted(name)} is not a time zone such as Asia/Shanghai.`);
  }
}

function parseCurrencyCode(cell: string) {
  const currency = plain(cell).toUpperCase().replace('RMB', 'CNY');
  if (Intl.supportedValuesOf('currency').includes(currency)) return currency;
  throw new InputError(`${quoted(cell)} is not a currency code such as CNY or EUR.`);
}

function shortSteps(steps: string[]) {
  const long = steps.find(step => step.length > STEP_LENGTH);
  if (long) throw new InputError(`${quoted(long)} is longer than ${STEP_LENGTH} characters.`);
  return steps;
}

const columns = {
  name: text(['name', 'company', 'company name', '名称', '公司名称']),
  timeZone: converted(text(['time zone', '时区']), timeZoneNamed),
  dayStartHour: wholeNumber(['day start hour', 'day start', '日开始时间'], {
    max: 23,
    units: { h: 1, ':00': 1 },
  }),
  currency: converted(text(['currency', '币种', '货币']), parseCurrencyCode),
  processSteps: converted(list(['process steps', 'steps', '工序']), shortSteps),
};

async function holdsMoney() {
  const collections = ['rates', 'budgets', 'moneyEntries'] as const;
  const samples = await Promise.all(collections.map(from => store.list({ from, limit: 1 })));
  return samples.flat().length > 0;
}

export const importCompany: Importer = async bytes => {
  const { rows, error, ignored } = readTable(bytes, columns);
  if (rows.length > 1) throw error(rows[1], 'name', 'a Firebase project holds one company.');

  const [{ line, ...fields }] = rows;
  const company: Company = { id: COMPANY_ID, ...fields };
  const stored = await store.get('company', COMPANY_ID);
  if (stored && stored.currency !== company.currency && (await holdsMoney())) {
    throw error({ line }, 'currency', `amounts are already stored in ${stored.currency}.`);
  }

  const counts = { added: 0, changed: 0, unchanged: 0, ignored };
  if (isDeepStrictEqual(stored, company)) return { ...counts, unchanged: 1 };
  await putAll('company', [company]);
  return { ...counts, [stored ? 'changed' : 'added']: 1 };
};

/** For the kinds that need its currency or its time zone. */
export async function needCompany() {
  const company = await store.get('company', COMPANY_ID);
  if (!company) throw new InputError('Import the company first.');
  return company;
}
