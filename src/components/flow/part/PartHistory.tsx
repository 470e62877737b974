import { useTranslation } from 'react-i18next';
import { Button, Card, Loading, Notice, Text, Timeline } from '@/components/common';
import { usePaged } from '@/hooks';
import { useStepWork } from '@/hooks/useStepWork';
import { historyQueries } from '@/services/flowSources';
import { formatDateTime } from '@/utils';
import { cutEvents, slipEvents, stepEvent } from './events';

/** Four paged lists as one, oldest first. */
function usePartEvents(partId: string) {
  const { t } = useTranslation();
  const queries = historyQueries(partId);
  const cuts = usePaged(queries.cutReports);
  const slips = usePaged(queries.transferSlips);
  const reports = useStepWork(queries.processReports, partId);
  const inspections = useStepWork(queries.inspections, partId);

  const lists = [
    { ...cuts, lastLoadedAt: cuts.data?.at(-1)?.endedAt },
    { ...slips, lastLoadedAt: slips.data?.at(-1)?.issuedAt },
    reports,
    inspections,
  ];
  // Past the end of any list's page, the others alone would tell a history with holes.
  const unfinished = lists.filter(list => list.hasMore);
  const horizon = Math.min(...unfinished.map(list => list.lastLoadedAt ?? Infinity));

  const events = [
    ...(cuts.data ?? []).flatMap(cut => cutEvents(cut, partId, t)),
    ...(slips.data ?? []).flatMap(slip => slipEvents(slip, partId, t)),
    ...[...(reports.data ?? []), ...(inspections.data ?? [])]
      .filter(work => work.queued?.syncState !== 'failed')
      .map(work => stepEvent(work, t)),
  ];
  return {
    events: events.filter(({ at }) => at <= horizon).sort((one, other) => one.at - other.at),
    loading: lists.some(list => !list.data && !list.error),
    partial: lists.some(list => list.error),
    loadMore: unfinished.find(list => list.lastLoadedAt === horizon)?.loadMore,
  };
}

export function PartHistory({ partId }: { partId: string }) {
  const { t } = useTranslation();
  const { events, loading, partial, loadMore } = usePartEvents(partId);
  if (loading) return <Loading />;

  return (
    <Card title={t('flow.part.history')}>
      {partial && <Notice tone="warning" text={t('flow.part.partialHistory')} />}
      {events.length > 0 && (
        <Timeline entries={events.map(event => ({ ...event, time: formatDateTime(event.at) }))} />
      )}
      {events.length === 0 && !partial && <Text quiet>{t('flow.part.noHistory')}</Text>}
      {loadMore && (
        <Button compact variant="secondary" label={t('flow.part.later')} onPress={loadMore} />
      )}
    </Card>
  );
}
