import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf } from '@core/reports/range';
import { Empty, Loaded, Screen, WaitingScreen } from '@/components/common';
import {
  MonthPicker,
  OfflineScreen,
  PerformanceDays,
  Summary,
  useRefresh,
  type Charted,
} from '@/components/reports';
import { useCompany, useUser } from '@/hooks';
import { selectCurrentResult, usePerformance } from '@/hooks/useReports';
import { serverNow, useOffline } from '@/stores';
import { getShopToday } from '@/utils';

export function PerformanceScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const title = t('common.screens.performance');
  if (!company.data) return <WaitingScreen title={title} from={company} />;
  return <Performance title={title} thisMonth={monthOf(getShopToday(serverNow(), company.data))} />;
}

function Performance({ title, thisMonth }: { title: string; thisMonth: string }) {
  const { t } = useTranslation();
  const user = useUser();
  const [month, setMonth] = useState(thisMonth);
  const [charted, setCharted] = useState<Charted>('cutLength');
  const performance = usePerformance(month);
  const refresh = useRefresh(performance.refetch);
  const current = selectCurrentResult(performance);

  if (useOffline()) return <OfflineScreen title={title} />;

  return (
    <Screen
      title={title}
      subtitle={user.name}
      action={refresh.button}
      refreshControl={refresh.control}
      strip={!current.error && <Summary result={performance.data} outdated={!current.data} />}
    >
      <MonthPicker month={month} latest={thisMonth} onChange={setMonth} />
      <Loaded from={current}>
        {({ days }) =>
          days.length > 0 ? (
            <PerformanceDays month={month} days={days} charted={charted} onChart={setCharted} />
          ) : (
            <Empty
              icon={ChartColumn}
              title={t('reports.noData')}
              text={t('reports.performance.whenEmpty')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
