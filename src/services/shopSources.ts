import { LIMITS } from '@core/fields';
import { COMPANY_ID } from '@core/shop/records';
import { listSource, recordSource } from './records';

export const companySource = recordSource('company', COMPANY_ID);

export const workshopsSource = listSource({
  from: 'workshops',
  orderBy: [['name', 'asc']],
  limit: LIMITS.directoryRecords,
});

export const stationsSource = listSource({
  from: 'stations',
  orderBy: [['name', 'asc']],
  limit: LIMITS.directoryRecords,
});

export const activeProjectsSource = listSource({
  from: 'projects',
  where: [['active', '==', true]],
  orderBy: [['shortName', 'asc']],
  limit: LIMITS.directoryRecords,
});

export const machinesSource = (workshopId: string) =>
  listSource({
    from: 'machines',
    where: [['workshopId', '==', workshopId]],
    orderBy: [['code', 'asc']],
    limit: LIMITS.directoryRecords,
  });
