import { LIMITS } from '@core/fields';
import type { MoneyEntry } from '@core/reports/records';
import { saveMoneyEntries, saveRequiredParts } from '@functions/reports/sources';
import { day, decimal, oneOf, optional, readTable, text, wholeNumber } from '../csv';
import { needCompany } from './company';
import type { Importer } from './kinds';
import { money } from './money';
import { planImport } from './plan';
import { finder, projectColumn } from './references';

const categoryColumn = text(['category', 'cost category', '类别', '费用类别', '科目'], 40);

export const importRequiredParts: Importer = async bytes => {
  const table = readTable(bytes, {
    project: projectColumn,
    partNo: text(['part no', 'part number', 'part', '零件号', '件号', '零件编号']),
    qty: wholeNumber(['quantity', 'qty', 'required', '数量', '需求数量'], {
      max: LIMITS.quantity,
      units: { pcs: 1, 件: 1 },
    }),
    netWeight: decimal(['net weight', 'unit weight', 'weight', '净重', '单重'], {
      max: 100_000,
      units: { kg: 1, 千克: 1, 公斤: 1, t: 1000, 吨: 1000, lb: 0.45359237 },
    }),
  });
  const projectOf = await finder(table, 'project', 'projects');
  const { save } = await planImport(table, {
    into: 'requiredParts',
    key: 'partNo',
    within: row => projectOf(row).id,
    record: row => ({
      projectId: projectOf(row).id,
      partNo: row.partNo,
      qty: row.qty,
      netWeight: row.netWeight,
    }),
  });
  return save({ write: saveRequiredParts });
};

export const importBudgets: Importer = async bytes => {
  const table = readTable(bytes, {
    project: projectColumn,
    category: categoryColumn,
    amount: money(['amount', 'budget', '金额', '预算', '预算金额'], await needCompany()),
  });
  const projectOf = await finder(table, 'project', 'projects');
  const { save } = await planImport(table, {
    into: 'budgets',
    key: 'category',
    within: row => projectOf(row).id,
    record: row => ({ projectId: projectOf(row).id, category: row.category, amount: row.amount }),
  });
  return save();
};

export const importMoneyEntries: Importer = async bytes => {
  const table = readTable(bytes, {
    reference: text(['reference', 'ref', 'voucher no', '单号', '凭证号']),
    project: projectColumn,
    day: day(['date', 'day', '日期']),
    kind: oneOf<MoneyEntry['kind']>(['kind', 'type', '类型'], {
      cost: ['expense', '成本', '支出'],
      invoice: ['invoiced', '开票'],
      receipt: ['received', '收款', '回款'],
    }),
    category: optional(categoryColumn),
    amount: money(['amount', '金额'], await needCompany(), { min: -1e12 }),
  });
  const projectOf = await finder(table, 'project', 'projects');
  const { save } = await planImport(table, {
    into: 'moneyEntries',
    key: 'reference',
    // A receipt often quotes its invoice's number.
    within: row => row.kind,
    record: (row, stored) => ({
      reference: row.reference,
      projectId: projectOf(row).id,
      day: row.day,
      kind: row.kind,
      category: table.has('category') ? row.category : (stored?.category ?? null),
      amount: row.amount,
    }),
  });
  return save({ write: saveMoneyEntries });
};
