import { COMPANY_ID } from '@core/shop/records';
import { listSource, recordSource } from './records';

/** More workshops, stations, machines or running projects than one company has. */
const DIRECTORY_LIMIT = 200;

export const companySource = recordSource('company', COMPANY_ID);

export const workshopsSource = listSource({
  from: 'workshops',
  orderBy: [['name', 'asc']],
  limit: DIRECTORY_LIMIT,
});

export const stationsSource = listSource({
  from: 'stations',
  orderBy: [['name', 'asc']],
  limit: DIRECTORY_LIMIT,
});

export const activeProjectsSource = listSource({
  from: 'projects',
  where: [['active', '==', true]],
  orderBy: [['shortName', 'asc']],
  limit: DIRECTORY_LIMIT,
});

export const machinesSource = (workshopId: string) =>
  listSource({
    from: 'machines',
    where: [['workshopId', '==', workshopId]],
    orderBy: [['code', 'asc']],
    limit: DIRECTORY_LIMIT,
  });
