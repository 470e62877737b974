import type { SlipStatus } from '@core/flow/records';
import type { Condition, Query } from '@core/query';
import { plain, searchToken } from '@core/search';
import { hasRole } from '@core/shop/access';
import type { User } from '@core/shop/records';
import { listSource, PAGE_SIZE, type Source } from './records';
import { activeProjectsSource, companySource, stationsSource } from './shopSources';

/** More part numbers than one person works through while offline. The latest to move are kept. */
const OFFLINE_PARTS = 500;
const SIGNED: SlipStatus[] = ['received', 'partially_received', 'rejected'];

type Searchable = 'parts' | 'partTotals' | 'stock';

function byPartNo<C extends Searchable>(from: C, search: string, where: Condition<C>[] = []) {
  const token = searchToken(search);
  const matching = token ? [['search', 'array-contains', token]] : [];
  return { from, where: [...where, ...matching], orderBy: [['partNo', 'asc']] } as Query<C>;
}

export const partsQuery = (search: string, projectId?: string) =>
  byPartNo('parts', search, projectId ? [['projectId', '==', projectId]] : []);

/** Finished projects too, since a part is often looked up long after. */
export const projectsQuery: Query<'projects'> = {
  from: 'projects',
  orderBy: [
    ['active', 'desc'],
    ['shortName', 'asc'],
  ],
};

export function heldStockQuery(stationId: string, search = ''): Query<'stock'> {
  const where: Condition<'stock'>[] = [
    ['stationId', '==', stationId],
    ['held', '==', true],
  ];
  if (searchToken(search)) return byPartNo('stock', search, where);
  return {
    from: 'stock',
    where,
    orderBy: [
      ['updatedAt', 'desc'],
      ['partNo', 'asc'],
    ],
  };
}

const slips = (...where: Condition<'transferSlips'>[]): Query<'transferSlips'> => ({
  from: 'transferSlips',
  where,
  orderBy: [['issuedAt', 'desc']],
});

export const sentSlipsQuery = (stationId: string) => slips(['fromStationId', '==', stationId]);

export const incomingSlipsQuery = (stationId: string) =>
  slips(['toStationId', '==', stationId], ['status', '==', 'issued']);

export const signedSlipsQuery = (stationId: string) =>
  slips(['toStationId', '==', stationId], ['status', 'in', SIGNED]);

export const slipNumberedSource = (slipNo: string) =>
  listSource({ from: 'transferSlips', where: [['slipNo', '==', slipNo]], limit: 1 });

/** The cuts, other than reversed ones, from plates whose heat number starts like this. */
export const cutsOfHeatQuery = (heatNo: string): Query<'cutReports'> => ({
  from: 'cutReports',
  where: [
    ['reversal', '==', null],
    ['heatKey', '>=', plain(heatNo)],
    ['heatKey', '<', `${plain(heatNo)}\uFFFF`],
  ],
  orderBy: [
    ['heatKey', 'asc'],
    ['endedAt', 'desc'],
  ],
});

const totals = (condition: Condition<'partTotals'>): Query<'partTotals'> => ({
  from: 'partTotals',
  where: [condition],
  orderBy: [['updatedAt', 'desc']],
});

export const partsAtStationQuery = ({ stationId }: User) =>
  totals(['stationIds', 'array-contains', stationId]);

export const partsToInspectQuery = totals(['awaitsInspection', '==', true]);

export const cutPartsQuery = (search: string) => byPartNo('partTotals', search);

export const ownReportsQuery = (user: User): Query<'processReports'> => ({
  from: 'processReports',
  where: [['reportedBy', '==', user.id]],
  orderBy: [['reportedAt', 'desc']],
});

export const ownInspectionsQuery = (user: User): Query<'inspections'> => ({
  from: 'inspections',
  where: [['inspectorId', '==', user.id]],
  orderBy: [['inspectedAt', 'desc']],
});

type History = 'cutReports' | 'transferSlips' | 'processReports' | 'inspections';

export const historyQueries = (partId: string): { [C in History]: Query<C> } => ({
  cutReports: {
    from: 'cutReports',
    where: [['partIds', 'array-contains', partId]],
    orderBy: [['endedAt', 'asc']],
  },
  transferSlips: {
    from: 'transferSlips',
    where: [['partIds', 'array-contains', partId]],
    orderBy: [['issuedAt', 'asc']],
  },
  processReports: {
    from: 'processReports',
    where: [['partId', '==', partId]],
    orderBy: [['reportedAt', 'asc']],
  },
  inspections: {
    from: 'inspections',
    where: [['partId', '==', partId]],
    orderBy: [['inspectedAt', 'asc']],
  },
});

/** What the user's process reports and inspections need after an offline restart. */
export function offlineFlowSources(user: User): Source<unknown>[] {
  const lists = [
    ...(hasRole(user, 'receiver') ? [partsAtStationQuery(user)] : []),
    ...(hasRole(user, 'inspector') ? [partsToInspectQuery] : []),
  ];
  if (lists.length === 0) return [];
  // A screen opens on the copy of its first page, so that must be as fresh as the whole.
  const pages = lists.flatMap(query =>
    [PAGE_SIZE, OFFLINE_PARTS].map(limit => listSource({ ...query, limit })),
  );
  return [companySource, stationsSource, activeProjectsSource, ...pages];
}
