import { useTranslation } from 'react-i18next';
import { Button, Card, Loading, Notice, Text, Timeline } from '@/components/common';
import { usePaged } from '@/hooks';
import { useStepWork } from '@/hooks/useStepWork';
import { historyQueries } from '@/services/flowSources';
import { formatDateTime } from '@/utils';
import { buildStepEvent, cutEvents, slipEvents } from './events';

/** Merges the part's four paged lists into one list of events, oldest first. */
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
  // Events after the earliest page end are withheld, because unloaded records may precede them.
  const incompleteLists = lists.filter(list => list.hasMore);
  const cutoffTime = Math.min(...incompleteLists.map(list => list.lastLoadedAt ?? Infinity));

  const events = [
    ...(cuts.data ?? []).flatMap(cut => cutEvents(cut, partId, t)),
    ...(slips.data ?? []).flatMap(slip => slipEvents(slip, partId, t)),
    ...[...(reports.data ?? []), ...(inspections.data ?? [])]
      .filter(work => work.isRecorded || work.unsentItem?.syncState !== 'failed')
      .map(work => buildStepEvent(work, t)),
  ];
  return {
    events: events.filter(({ at }) => at <= cutoffTime).sort((a, b) => a.at - b.at),
    isLoading: lists.some(list => !list.data && !list.error),
    isPartial: lists.some(list => list.error),
    loadMore: incompleteLists.find(list => list.lastLoadedAt === cutoffTime)?.loadMore,
  };
}

export function PartHistory({ partId }: { partId: string }) {
  const { t } = useTranslation();
  const { events, isLoading, isPartial, loadMore } = usePartEvents(partId);
  if (isLoading) return <Loading />;

  return (
    <Card title={t('flow.part.history')}>
      {isPartial && <Notice tone="warning" text={t('flow.part.partialHistory')} />}
      {events.length > 0 && (
        <Timeline entries={events.map(event => ({ ...event, time: formatDateTime(event.at) }))} />
      )}
      {events.length === 0 && !isPartial && <Text quiet>{t('flow.part.noHistory')}</Text>}
      {loadMore && (
        <Button compact variant="secondary" label={t('flow.part.later')} onPress={loadMore} />
      )}
    </Card>
  );
}
