import type { Machine } from '@core/dispatch/records';
import { i18n } from '@/i18n';

/** A machine as a sheet of choices lists it. */
export const machineChoice = ({ id, code, type }: Machine) => ({
  value: id,
  label: code,
  detail: i18n.t(`common.machineTypes.${type}`),
});
