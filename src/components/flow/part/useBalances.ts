import type { PartTotal } from '@core/flow/records';
import { heldAt } from '@core/flow/stock';
import { useStations } from '@/hooks';

/** The stations that hold a part, by name, each with its number of pieces. */
export const useBalances = (total: PartTotal) =>
  (useStations().data ?? [])
    .map(({ id, name }) => ({ id, name, qty: heldAt(total, id) }))
    .filter(({ qty }) => qty > 0);
