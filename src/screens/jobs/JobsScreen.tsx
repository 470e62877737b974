import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, Screen, SearchField } from '@/components/common';
import { JobCard, JobFilters } from '@/components/jobs';
import { DownloadJobs } from '@/components/offline';
import { useSheets } from '@/components/overlay';
import { useJobs, useSearch, useWorkshop } from '@/hooks';
import { OPEN_JOBS } from '@/services/jobSources';

export function JobsScreen() {
  const { t } = useTranslation();
  const { sheet } = useSheets();
  const workshop = useWorkshop();
  const search = useSearch();
  const [filter, setFilter] = useState(OPEN_JOBS);
  const jobs = useJobs(workshop.id, { ...filter, search: search.settled });
  const narrowed = search.settled !== '' || filter.status !== 'open' || filter.machine !== null;
  const empty = narrowed ? 'noMatch' : 'none';

  return (
    <Screen
      fixed
      title={t('common.screens.jobs')}
      subtitle={workshop.name}
      action={
        <IconButton
          icon={CloudDownload}
          label={t('offline.download.title')}
          onPress={() => sheet(t('offline.download.title'), () => <DownloadJobs />)}
        />
      }
    >
      <PagedList
        from={jobs}
        header={
          <>
            <SearchField
              label={t('jobs.search')}
              value={search.text}
              onChangeText={search.setText}
            />
            {search.text === '' && (
              <JobFilters workshopId={workshop.id} filter={filter} onChange={setFilter} />
            )}
          </>
        }
        renderItem={job => <JobCard {...job} />}
        empty={{
          icon: LayoutDashboard,
          title: t(`jobs.${empty}.title`),
          text: t(`jobs.${empty}.text`),
        }}
      />
    </Screen>
  );
}
