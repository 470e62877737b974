import type { Station } from '@core/shop/records';
import type { Choice } from '@/components/overlay';
import { useStations, useWorkshops } from '@/hooks';

/** Every other station, the likeliest first: the workshop's own, and a cutting station last. */
export function useDestinations(from: Station): Choice<string>[] {
  const stations = useStations().data ?? [];
  const workshops = useWorkshops().data ?? [];
  const distance = ({ kind, workshopId }: Station) =>
    kind === 'cutting' ? 2 : Number(workshopId !== from.workshopId);

  return stations
    .filter(station => station.id !== from.id)
    .sort((one, other) => distance(one) - distance(other))
    .map(({ id, name, workshopId }) => ({
      value: id,
      label: name,
      detail: workshops.find(workshop => workshop.id === workshopId)?.name,
    }));
}
