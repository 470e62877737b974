import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import type { Query } from '@core/query';
import { PagedList, Screen, Tabs } from '@/components/common';
import { usePaged, useQueueItems } from '@/hooks';
import { useStepWork, type StepWorkQuery } from '@/hooks/useStepWork';
import { cutPartsQuery } from '@/services/flowSources';
import { withQueuedSteps } from '@/services/queuedTotal';
import { PartCard } from '../PartCard';
import { usePartSearch } from '../usePartSearch';
import { StepWorkCard } from './StepWorkCard';

const TABS = ['parts', 'own'] as const;

interface Props {
  kind: 'report' | 'inspection';
  title: string;
  icon: LucideIcon;
  /** The parts offered until the user searches, which finds any that was cut. */
  parts: Query<'partTotals'>;
  renderPart(total: PartTotal): ReactNode;
  own: StepWorkQuery;
  openForm(params: { partId: string }): void;
}

/** The parts that a user can report or inspect, and what they have submitted. */
export function StepWorkLists(props: Props) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('parts');
  const tabs = TABS.map(key => ({ key, label: t(`flow.${props.kind}.${key}`) }));
  const List = tab === 'parts' ? Parts : OwnWork;
  return (
    <Screen fixed title={props.title}>
      <List {...props} header={<Tabs tabs={tabs} selected={tab} onSelect={setTab} />} />
    </Screen>
  );
}

function Parts({ kind, icon, parts, renderPart, openForm, header }: Props & { header: ReactNode }) {
  const { t } = useTranslation();
  const search = usePartSearch();
  const items = useQueueItems();
  const none = { icon, title: t(`flow.${kind}.empty`), text: t(`flow.${kind}.emptyHint`) };
  return (
    <PagedList
      from={usePaged(search.sought ? cutPartsQuery(search.sought) : parts)}
      header={
        <>
          {header}
          {search.field}
        </>
      }
      renderItem={total => (
        <PartCard part={total} onPress={() => openForm({ partId: total.id })}>
          {renderPart(withQueuedSteps(total, items))}
        </PartCard>
      )}
      empty={search.noMatch ?? none}
    />
  );
}

function OwnWork({ kind, icon, own, header }: Props & { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      from={useStepWork(own)}
      header={header}
      renderItem={work => <StepWorkCard work={work} />}
      empty={{ icon, title: t(`flow.${kind}.noneOwn`), text: t(`flow.${kind}.noneOwnHint`) }}
    />
  );
}
