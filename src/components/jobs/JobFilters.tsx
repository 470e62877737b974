import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '@core/jobs/rules';
import { useCount, useMachines } from '@/hooks';
import { jobsQuery, type JobFilter } from '@/services/jobSources';
import { machineChoice } from '@/utils';
import { Chip, ChipRow } from '../common';
import { useSheets } from '../overlay';

interface Props {
  workshopId: string;
  filter: JobFilter;
  onChange(filter: JobFilter): void;
}

export function JobFilters({ workshopId, filter, onChange }: Props) {
  const { t } = useTranslation();
  const { choose } = useSheets();
  const machines = useMachines(workshopId).data ?? [];
  const openCount = useCount(jobsQuery(workshopId, { ...filter, status: 'open' }));

  const statusChip = (status: JobFilter['status'], count?: number) => (
    <Chip
      key={status}
      label={`${t(`jobs.status.${status}`)} ${count ?? ''}`.trim()}
      selected={filter.status === status}
      onPress={() => onChange({ ...filter, status })}
    />
  );

  async function chooseMachine() {
    const id = await choose<string | null>({
      title: t('common.machine'),
      choices: [{ value: null, label: t('jobs.allMachines') }, ...machines.map(machineChoice)],
      selected: filter.machine?.id ?? null,
    });
    if (id === undefined) return;
    onChange({ ...filter, machine: machines.find(machine => machine.id === id) ?? null });
  }

  return (
    <ChipRow>
      {statusChip('open', openCount)}
      {statusChip('cut')}
      {statusChip('closed')}
      <Chip
        kind="menu"
        label={filter.machine?.code ?? t('common.machine')}
        selected={filter.machine !== null}
        disabled={machines.length === 0}
        onPress={chooseMachine}
      />
      {OPEN_STATUSES.map(status => statusChip(status))}
    </ChipRow>
  );
}
