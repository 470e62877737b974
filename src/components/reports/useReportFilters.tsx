import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthAround } from '@core/reports/range';
import { COST_STATUSES, REPORT_FILTERS, type ReportFilters } from '@core/reports/results';
import type { Day } from '@core/shop/time';
import { useSearch } from '@/hooks';
import type { Routes } from '@/navigation/types';
import { ChipRow, SearchField } from '../common';
import { CostStatusChips, ProjectChip, WorkshopChip } from './FilterChips';
import { RangeChip } from './RangeChip';

/** A report's range and filters, with the controls that set them. A detail view's project is fixed. */
export function useReportFilters(opened: Routes['Report'], today: Day) {
  const { t } = useTranslation();
  const [range, setRange] = useState(opened.range ?? monthAround(today));
  const [workshopId, setWorkshopId] = useState<string | null>(null);
  const [projectId, setProjectId] = useState(opened.projectId ?? null);
  const [costStatuses, setCostStatuses] = useState([...COST_STATUSES]);
  const search = useSearch();

  const offered = REPORT_FILTERS[opened.type];
  const values = { workshopId, projectId, costStatuses, search: search.settled };
  const filters: ReportFilters = Object.fromEntries(offered.map(name => [name, values[name]]));

  const controls = (
    <>
      <ChipRow>
        <RangeChip range={range} today={today} onChange={setRange} />
        {offered.includes('workshopId') && (
          <WorkshopChip value={workshopId} onChange={setWorkshopId} />
        )}
        {offered.includes('projectId') && !opened.projectId && (
          <ProjectChip value={projectId} onChange={setProjectId} />
        )}
      </ChipRow>
      {offered.includes('costStatuses') && (
        <CostStatusChips value={costStatuses} onChange={setCostStatuses} />
      )}
      {offered.includes('search') && (
        <SearchField label={t('people.search')} value={search.text} onChangeText={search.setText} />
      )}
    </>
  );
  return { range, filters, controls };
}
