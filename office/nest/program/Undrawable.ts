import { InputError } from '../../csv';

/** The program may be sound, but we cannot follow it. Its job can still go ahead with a drawing. */
export class Undrawable extends InputError {}
