import type { Collection, Collections } from './collections';

type Key<C extends Collection> = keyof Collections[C] & string;
export type Field<C extends Collection> = Key<C> | `${Key<C>}.${string}`;

type Value = string | number | boolean | null;
type Operator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
export type Condition<C extends Collection> = [Field<C>, Operator, Value | Value[]];

/** A query as plain data: the server and the phone both run it, and the phone keys its copy by it. */
export interface Query<C extends Collection> {
  from: C;
  where?: Condition<NoInfer<C>>[];
  orderBy?: [Field<NoInfer<C>>, 'asc' | 'desc'][];
  limit?: number;
}
