import type { Station } from '@core/shop/records';
import { store } from '@functions/store';
import { oneOf, readTable, text } from '../csv';
import { checkDirectoryLimit } from './directoryLimit';
import type { Importer } from './kinds';
import { planImport } from './plan';
import { code, finder, workshopColumn } from './references';

const columns = {
  code: code(['code', 'station code', 'station', '编码', '编号', '工位编码', '工位编号']),
  name: text(['name', 'station name', '名称', '工位名称']),
  kind: oneOf<Station['kind']>(['kind', 'type', '类型', '工位类型'], {
    cutting: ['切割', '下料'],
    process: ['加工', '工序'],
    store: ['warehouse', '仓库', '成品库'],
  }),
  workshop: workshopColumn,
};

const hasHeldParts = async ({ id }: Station) =>
  (await store.count({ from: 'stock', where: [['stationId', '==', id]], limit: 1 })) > 0;

export const importStations: Importer = async bytes => {
  const table = readTable(bytes, columns);
  const findWorkshop = await finder(table, 'workshop', 'workshops');
  const { entries, save } = await planImport(table, {
    into: 'stations',
    key: 'code',
    record: row => ({
      code: row.code,
      name: row.name,
      kind: row.kind,
      workshopId: findWorkshop(row).id,
    }),
  });

  const mergedStations = [
    ...(await store.list({ from: 'stations' })),
    ...entries.map(({ record }) => record),
  ];
  const cutting = [
    ...new Map(mergedStations.map(station => [station.id, station])).values(),
  ].filter(station => station.kind === 'cutting');
  const getCuttingCodes = ({ workshopId }: Station) =>
    cutting.filter(station => station.workshopId === workshopId).map(station => station.code);

  for (const { row, record, stored } of entries) {
    const codes = getCuttingCodes(record);
    if (codes.length === 0 || (codes.length > 1 && record.kind === 'cutting')) {
      const found = codes.join(' and ') || 'none';
      throw table.error(
        row,
        'kind',
        `${row.workshop} needs one cutting station, and would have ${found}.`,
      );
    }
    if (!stored) continue;
    if (getCuttingCodes(stored).length === 0) {
      throw table.error(
        row,
        'workshop',
        `the workshop that ${row.code} leaves would have no cutting station.`,
      );
    }
    if (stored.kind !== record.kind && (await hasHeldParts(stored))) {
      throw table.error(
        row,
        'kind',
        `${row.code} has held parts as a ${stored.kind} station, so it stays one.`,
      );
    }
  }
  await checkDirectoryLimit(table, 'stations', entries);
  return save();
};
