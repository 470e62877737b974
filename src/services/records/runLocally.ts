import type { Collection, Collections } from '@core/collections';
import type { Condition, Query } from '@core/query';

const valueAt = (record: unknown, field: string) =>
  field.split('.').reduce((value, key) => (value as Record<string, unknown> | null)?.[key], record);

const compare = (a: unknown, b: unknown) =>
  Number((a as string) > (b as string)) - Number((a as string) < (b as string));

function meets<C extends Collection>(record: unknown, [field, operator, wanted]: Condition<C>) {
  const value = valueAt(record, field);
  switch (operator) {
    case '==':
      return value === wanted;
    case '!=':
      return value !== wanted;
    case '<':
      return compare(value, wanted) < 0;
    case '<=':
      return compare(value, wanted) <= 0;
    case '>':
      return compare(value, wanted) > 0;
    case '>=':
      return compare(value, wanted) >= 0;
    case 'in':
      return (wanted as unknown[]).includes(value);
    case 'array-contains':
      return (value as unknown[]).includes(wanted);
  }
}

/** Answers a query from saved records, so that filters and search work offline. */
export function runLocally<C extends Collection>(query: Query<C>, records: Collections[C][]) {
  const { where = [], orderBy = [], limit } = query;
  const inOrder = (a: unknown, b: unknown) => {
    for (const [field, direction] of orderBy) {
      const order = compare(valueAt(a, field), valueAt(b, field));
      if (order !== 0) return direction === 'asc' ? order : -order;
    }
    return 0;
  };
  return records
    .filter(record => where.every(condition => meets(record, condition)))
    .sort(inOrder)
    .slice(0, limit);
}
