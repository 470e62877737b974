import PackageOpen from 'lucide-react-native/icons/package-open';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Station } from '@core/shop/records';
import {
  Button,
  ErrorNotice,
  NeedsNetwork,
  Notice,
  PagedList,
  Screen,
  SelectField,
  Tabs,
} from '@/components/common';
import { useSheets } from '@/components/overlay';
import { usePaged, useQueued } from '@/hooks';
import { useIssue, type Issue } from '@/hooks/useIssue';
import { sentSlipsQuery } from '@/services/flowSources';
import { isUnsent } from '@/services/queue';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';
import { SlipCard } from '../slip/SlipCard';
import { usePartSearch } from '../usePartSearch';
import { IssueLineCard } from './IssueLineCard';
import { useDestinations } from './useDestinations';

const TABS = ['stock', 'slips'] as const;

interface Props {
  station: Station;
  jobId?: string;
  /** For someone who issues from two stations. */
  stationSwitch: ReactNode;
}

/** What a station holds and can send on, and the slips that it has sent. */
export function IssueDesk({ station, jobId, stationSwitch }: Props) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('stock');
  const search = usePartSearch();
  const issue = useIssue(station.id, search.sought, jobId);
  const destinations = useDestinations(station);
  const tabs = (
    <Tabs
      tabs={TABS.map(key => ({ key, label: t(`flow.issue.${key}`) }))}
      selected={tab}
      onSelect={setTab}
    />
  );
  const hasStock = Boolean(search.sought || issue.lines.data?.length);
  const hasUnsentCut = useQueued('submitCutReport').some(
    item => isUnsent(item) && (!jobId || item.input.jobId === jobId),
  );
  const emptyState = {
    icon: PackageOpen,
    title: t('flow.issue.empty'),
    text: t(jobId && !hasUnsentCut ? 'flow.issue.jobIssued' : 'flow.issue.emptyHint'),
  };

  return (
    <Screen
      fixed
      title={t('common.screens.partIssue')}
      subtitle={station.name}
      action={stationSwitch}
      footer={tab === 'stock' && hasStock && <Submit issue={issue} station={station} />}
    >
      {tab === 'slips' ? (
        <SentSlips station={station} header={tabs} />
      ) : (
        <PagedList
          from={issue.lines}
          header={
            <>
              {tabs}
              {hasUnsentCut && <Notice tone="info" text={t('flow.issue.unsentCut')} />}
              {hasStock && (
                <SelectField
                  label={t('flow.issue.destination')}
                  choices={destinations}
                  value={issue.toStationId}
                  onChange={issue.setToStationId}
                />
              )}
              {!jobId && search.field}
            </>
          }
          renderItem={line => (
            <IssueLineCard line={line} onChange={qty => issue.setQty(line, qty)} />
          )}
          empty={search.noMatch ?? emptyState}
        />
      )}
    </Screen>
  );
}

function SentSlips({ station, header }: { station: Station; header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      from={usePaged(sentSlipsQuery(station.id))}
      header={header}
      renderItem={slip => <SlipCard slip={slip} />}
      empty={{ icon: Truck, title: t('flow.issue.noSlips'), text: t('flow.issue.noSlipsHint') }}
    />
  );
}

function Submit({ issue, station }: { issue: Issue; station: Station }) {
  const { t } = useTranslation();
  const { choose, toast } = useSheets();
  const offline = useOffline();
  const choices = useDestinations(station);
  const { pieces: count, obstacle } = issue;

  async function submit() {
    if (count === 0) return toast(t('flow.issue.chooseParts'));
    if (obstacle) return toast(errorText(obstacle));
    // The field has scrolled away by now, so a missing destination is asked for here.
    const to =
      issue.toStationId ?? (await choose({ title: t('flow.issue.whereTo', { count }), choices }));
    if (!to) return;
    issue.setToStationId(to);
    issue.submit(to);
  }

  return (
    <>
      {offline ? <NeedsNetwork /> : <ErrorNotice error={issue.error} />}
      <Button
        label={count > 0 ? t('flow.issue.submitPieces', { count }) : t('flow.issue.submit')}
        icon={Truck}
        disabled={offline}
        busy={issue.submitting}
        onPress={submit}
      />
    </>
  );
}
