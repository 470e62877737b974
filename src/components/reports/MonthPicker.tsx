import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { addMonths } from '@core/reports/range';
import { formatMonth } from '@/utils';
import { Chip } from '../common';
import { useSheets } from '../overlay';
import { MonthStepper } from './MonthStepper';

/** The arrows reach further back. */
const MONTHS_LISTED = 24;

interface Props {
  month: string;
  latest: string;
  onChange(month: string): void;
}

export function MonthPicker({ month, latest, onChange }: Props) {
  const { t } = useTranslation();
  const { choose } = useSheets();

  async function open() {
    const months = Array.from({ length: MONTHS_LISTED }, (_, back) => addMonths(latest, -back));
    const choices = months.map(value => ({ value, label: formatMonth(value) }));
    onChange((await choose({ title: t('reports.month'), choices, selected: month })) ?? month);
  }

  return (
    <MonthStepper month={month} latest={latest} onChange={onChange}>
      <Chip
        kind="menu"
        icon={CalendarDays}
        label={formatMonth(month)}
        selected={false}
        onPress={open}
      />
    </MonthStepper>
  );
}
