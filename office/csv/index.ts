export { optional, type Column, type Columns } from './column';
export { day, wallTime, type WallTime } from './dates';
export { decodeText } from './decode';
export { InputError, quoted } from './InputError';
export { decimal, wholeNumber } from './numbers';
export { readTable, type Row, type Table } from './readTable';
export { converted, list, oneOf, someOf, text, yesOrNo } from './texts';
