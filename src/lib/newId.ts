import { v4 } from 'uuid';

/** Wraps `v4` to drop its buffer overload, which breaks type inference in `useState(newId)`. */
export const newId = (): string => v4();
