import { seesWorkshop } from '@core/shop/access';
import * as shop from '@/services/shopSources';
import { serverNow, useSettings } from '@/stores';
import { getShopToday } from '@/utils';
import { useUser } from './useSignedIn';
import { useRecord, useSource } from './useSource';

export const useCompany = () => useSource(shop.companySource);
export const useWorkshops = () => useSource(shop.workshopsSource);
export const useStations = () => useSource(shop.stationsSource);
export const useActiveProjects = () => useSource(shop.activeProjectsSource);

export const useMachines = (workshopId: string | undefined) =>
  useSource(workshopId ? shop.machinesSource(workshopId) : null);

export const useProjectName = (projectId: string | undefined) =>
  useRecord('projects', projectId).data?.shortName;

/** The workshop whose jobs show. Settings picks among those that the user may see, and grants none. */
export function useWorkshop() {
  const user = useUser();
  const chosen = useSettings(settings => settings.workshopId);
  const id = chosen && seesWorkshop(user, chosen) ? chosen : user.workshopId;
  return { id, name: useWorkshops().data?.find(workshop => workshop.id === id)?.name };
}

/** The shop's day, which starts at the company's hour in the company's time zone. */
export function useToday() {
  const { data: company } = useCompany();
  return company ? getShopToday(serverNow(), company) : undefined;
}
