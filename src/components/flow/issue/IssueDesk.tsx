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
      footer={tab === 'stock' && hasStock && <IssueButton issue={issue} station={station} />}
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

function IssueButton({ issue, station }: { issue: Issue; station: Station }) {
  const { t } = useTranslation();
  const { choose, toast } = useSheets();
  const isOffline = useOffline();
  const choices = useDestinations(station);
  const { pieceCount: count, refusal } = issue;

  async function issueParts() {
    if (count === 0) return toast(t('flow.issue.chooseParts'));
    if (refusal) return toast(errorText(refusal));
    // The destination field may be scrolled out of view, so a missing value is requested here.
    const toStationId =
      issue.toStationId ?? (await choose({ title: t('flow.issue.whereTo', { count }), choices }));
    if (!toStationId) return;
    issue.setToStationId(toStationId);
    issue.submitSlip(toStationId);
  }

  return (
    <>
      {isOffline ? <NeedsNetwork /> : <ErrorNotice error={issue.error} />}
      <Button
        label={count > 0 ? t('flow.issue.submitPieces', { count }) : t('flow.issue.submit')}
        icon={Truck}
        disabled={isOffline}
        busy={issue.isSubmitting}
        onPress={issueParts}
      />
    </>
  );
}
