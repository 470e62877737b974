import { useTranslation } from 'react-i18next';
import { COST_STATUSES, type CostStatus } from '@core/reports/results';
import { useActiveProjects, useWorkshops } from '@/hooks';
import { Chip, Inline } from '../common';
import { useSheets } from '../overlay';
import { STATUS_LOOKS } from './ReportCard';

interface OneOrAll {
  /** Null for all. */
  value: string | null;
  onChange(id: string | null): void;
}

interface MenuProps extends OneOrAll {
  title: string;
  all: string;
  /** Undefined while loading. The chip is disabled then, because an open menu does not update. */
  choices?: { value: string; label: string }[];
}

function MenuChip({ title, all, choices, value, onChange }: MenuProps) {
  const { choose } = useSheets();

  async function openMenu() {
    const selectedId = await choose({
      title,
      choices: [{ value: null, label: all }, ...(choices ?? [])],
      selected: value,
    });
    if (selectedId !== undefined) onChange(selectedId);
  }

  const label = choices?.find(choice => choice.value === value)?.label ?? (value ? title : all);
  return (
    <Chip
      kind="menu"
      label={label}
      selected={value !== null}
      disabled={!choices}
      onPress={openMenu}
    />
  );
}

export function ProjectChip(props: OneOrAll) {
  const { t } = useTranslation();
  const choices = useActiveProjects().data?.map(({ id, shortName }) => ({
    value: id,
    label: shortName,
  }));
  return (
    <MenuChip
      title={t('reports.project')}
      all={t('reports.allProjects')}
      choices={choices}
      {...props}
    />
  );
}

export function WorkshopChip(props: OneOrAll) {
  const { t } = useTranslation();
  const choices = useWorkshops().data?.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <MenuChip
      title={t('reports.workshop')}
      all={t('reports.allWorkshops')}
      choices={choices}
      {...props}
    />
  );
}

interface StatusProps {
  value: CostStatus[];
  onChange(statuses: CostStatus[]): void;
}

export function CostStatusChips({ value, onChange }: StatusProps) {
  const { t } = useTranslation();
  const toggle = (tapped: CostStatus) =>
    onChange(
      value.includes(tapped) ? value.filter(status => status !== tapped) : [...value, tapped],
    );
  return (
    <Inline wrap role="group" aria-label={t('reports.costStatus')}>
      {COST_STATUSES.map(status => (
        <Chip
          key={status}
          kind="checkbox"
          icon={STATUS_LOOKS[status].icon}
          label={t(`reports.statuses.${status}`)}
          selected={value.includes(status)}
          onPress={() => toggle(status)}
        />
      ))}
    </Inline>
  );
}
