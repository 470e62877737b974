import { readTable, text } from '../csv';
import { checkDirectoryLimit } from './directoryLimit';
import type { Importer } from './kinds';
import { planImport } from './plan';
import { code } from './references';

const columns = {
  code: code(['code', 'workshop code', 'workshop', '编码', '编号', '车间编码', '车间编号']),
  name: text(['name', 'workshop name', '名称', '车间名称']),
};

export const importWorkshops: Importer = async bytes => {
  const table = readTable(bytes, columns);
  const { entries, save } = await planImport(table, {
    into: 'workshops',
    key: 'code',
    record: row => ({ code: row.code, name: row.name }),
  });
  await checkDirectoryLimit(table, 'workshops', entries);
  return save();
};
