import type { Company } from '@core/shop/records';
import { commit, store } from '@functions/store';
import { day, optional, readTable, text, yesOrNo } from '../csv';
import { needCompany } from './company';
import { checkDirectoryLimit } from './directoryLimit';
import type { Importer } from './kinds';
import { money } from './money';
import { planImport } from './plan';
import { code, projectColumn } from './references';

const columns = (company: Company) => ({
  code: code(['code', '编码', '编号', ...projectColumn.headers]),
  name: text(['name', 'project name', '名称', '项目名称']),
  shortName: optional(text(['short name', '简称', '项目简称'], 30)),
  subcontractor: optional(text(['subcontractor', '分包商', '分包单位', '外协单位'])),
  due: optional(day(['due', 'due date', 'due day', '交期', '交货日期'])),
  active: optional(yesOrNo(['active', '启用', '进行中'])),
  rate: optional(
    money(['rate per tonne', 'rate', '吨单价', '单价'], company, {
      per: ['', '/t', '/tonne', '/吨'],
    }),
  ),
});

export const importProjects: Importer = async bytes => {
  const table = readTable(bytes, columns(await needCompany()));
  const { entries, save } = await planImport(table, {
    into: 'projects',
    key: 'code',
    record: (row, stored) => ({
      code: row.code,
      name: row.name,
      shortName: row.shortName ?? stored?.shortName ?? row.name,
      subcontractor: table.has('subcontractor')
        ? row.subcontractor
        : (stored?.subcontractor ?? null),
      dueDay: table.has('due') ? row.due : (stored?.dueDay ?? null),
      active: row.active ?? stored?.active ?? true,
    }),
  });
  await checkDirectoryLimit(table, 'projects', entries);
  if (!table.has('rate')) return save();

  // Everyone reads a project, so its rate is a record of its own.
  const rates = entries.map(({ record, row }) => ({ id: record.id, perTonne: row.rate }));
  const stored = await store.getAll(
    'rates',
    rates.map(({ id }) => id),
  );
  const newRates = rates.filter(
    ({ perTonne }, index) => perTonne !== (stored[index]?.perTonne ?? null),
  );
  await commit(async tx => {
    for (const { id, perTonne } of newRates) {
      if (perTonne === null) tx.remove('rates', id);
      else tx.put('rates', { id, perTonne });
    }
  });
  return save({ alsoChanged: newRates });
};
