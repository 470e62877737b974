import type { MachineType } from '@core/dispatch/records';
import {
  converted,
  InputError,
  oneOf,
  optional,
  quoted,
  readTable,
  text,
  wholeNumber,
} from '../csv';
import { checkDirectoryLimit } from './directoryLimit';
import type { Importer } from './kinds';
import { planImport } from './plan';
import { code, finder, workshopColumn } from './references';

function extensionOf(typed: string) {
  const extension = /^\*?\.?([a-z0-9]{1,8})$/i.exec(typed)?.[1];
  if (!extension) throw new InputError(`${quoted(typed)} is not an extension such as NC.`);
  return extension;
}

const columns = {
  code: code(['code', 'machine code', 'machine', '编码', '编号', '设备编码', '设备编号']),
  type: oneOf<MachineType>(['type', 'machine type', '类型', '设备类型'], {
    plasma: ['等离子'],
    flame: ['oxy-fuel', '火焰'],
    laser: ['激光'],
  }),
  workshop: workshopColumn,
  control: optional(code(['control', '数控系统', '控制系统'])),
  fileExtension: optional(converted(text(['file extension', 'extension', '扩展名']), extensionOf)),
  fileNameLength: optional(wholeNumber(['file name length', '文件名长度'], { min: 6, max: 64 })),
};

const NEW_MACHINE = {
  control: null,
  fileExtension: 'NC',
  fileNameLength: 32,
  online: false,
  lastSeenAt: null,
};

export const importMachines: Importer = async bytes => {
  const table = readTable(bytes, columns);
  const findWorkshop = await finder(table, 'workshop', 'workshops');
  const { entries, save } = await planImport(table, {
    into: 'machines',
    key: 'code',
    within: row => findWorkshop(row).id,
    record: (row, stored) => {
      const before = stored ?? NEW_MACHINE;
      return {
        ...before,
        code: row.code,
        type: row.type,
        workshopId: findWorkshop(row).id,
        control: table.has('control') ? row.control : before.control,
        fileExtension: row.fileExtension ?? before.fileExtension,
        fileNameLength: row.fileNameLength ?? before.fileNameLength,
      };
    },
  });
  await checkDirectoryLimit(table, 'machines', entries);
  return save();
};
