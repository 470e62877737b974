import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportRow, ReportTab } from '@core/reports/results';
import type { Day } from '@core/shop/time';
import { PagedList, Screen, Tabs, WaitingScreen } from '@/components/common';
import { OfflineScreen, ReportCard, ReportNotes, REPORTS, Summary } from '@/components/reports';
import { useRefresh, useReportFilters } from '@/components/reports';
import { useCompany, useProjectName } from '@/hooks';
import { selectCurrentResult, useReport } from '@/hooks/useReports';
import type { ScreenProps } from '@/navigation/types';
import { serverNow, useOffline } from '@/stores';
import { dotted, formatTime, getShopToday } from '@/utils';

export function ReportScreen(props: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const company = useCompany();
  const title = t(`reports.types.${props.route.params.type}.title`);
  if (!company.data) return <WaitingScreen title={title} from={company} />;
  return <Report {...props} title={title} today={getShopToday(serverNow(), company.data)} />;
}

type Props = ScreenProps<'Report'> & { title: string; today: Day };

function Report({ route: { params }, navigation, title, today }: Props) {
  const { t } = useTranslation();
  const { type } = params;
  const { icon, tabs: mainTabs, detailTabs, paged, bars } = REPORTS[type];
  const { range, filters, controls } = useReportFilters(params, today);
  const report = useReport(type, range, filters);
  const refresh = useRefresh(report.refetch);
  const projectName = useProjectName(params.projectId);
  const [chosenTab, chooseTab] = useState<ReportTab>();

  if (useOffline()) return <OfflineScreen title={title} />;

  const tabs = (filters.projectId && detailTabs) || mainTabs;
  const tab = tabs.find(key => key === chosenTab) ?? tabs[0];
  const current = selectCurrentResult(report);
  const pages = current.data?.pages.slice(0, tab === paged ? undefined : 1);
  const hasMore = pages !== undefined && tab === paged && report.hasNextPage;
  const rows = {
    ...current,
    data: pages?.flatMap(page => page.rows.filter(row => row.tab === tab)),
    hasMore,
    loadMore: () => hasMore && report.fetchNextPage({ cancelRefetch: false }),
  };

  function getRowAction({ id }: ReportRow) {
    if (tab === 'plate') return () => navigation.navigate('Job', { jobId: id });
    if (tab === 'project' && detailTabs)
      return () => navigation.push('Report', { type, projectId: id, range });
  }

  const result = current.error ? undefined : report.data?.pages[0];
  const updated = result && t('reports.updated', { time: formatTime(result.generatedAt) });
  return (
    <Screen
      fixed
      title={title}
      subtitle={dotted(projectName, updated)}
      action={refresh.button}
      strip={!current.error && <Summary result={result} outdated={!pages} />}
    >
      <PagedList
        from={rows}
        refreshControl={refresh.control}
        empty={{ icon, title: t('reports.noData'), text: t('reports.tryAnother') }}
        header={
          <>
            {controls}
            {result && <ReportNotes result={result} />}
            {tabs.length > 1 && (
              <Tabs<ReportTab>
                tabs={tabs.map(key => ({ key, label: t(`reports.tabs.${key}`) }))}
                selected={tab}
                onSelect={chooseTab}
              />
            )}
          </>
        }
        renderItem={row => (
          <ReportCard
            row={row}
            currency={result?.currency}
            bars={bars}
            onPress={getRowAction(row)}
          />
        )}
      />
    </Screen>
  );
}
