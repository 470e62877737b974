import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameRange, monthAround, weekAround, whyNotRange, yearAround } from '@core/reports/range';
import type { DayRange } from '@core/reports/range';
import type { Day } from '@core/shop/time';
import { formatDay } from '@/utils';
import { Chip, ErrorNotice, Inline, Text } from '../common';
import { useSheets } from '../overlay';
import { Calendar } from './Calendar';
import { formatRange } from './formatting';

const quickRanges = (today: Day) =>
  [
    ['today', { from: today, to: today }],
    ['thisWeek', weekAround(today)],
    ['thisMonth', monthAround(today)],
    ['lastMonth', monthAround(today, -1)],
    ['thisYear', yearAround(today)],
    ['lastYear', yearAround(today, -1)],
  ] as const;

interface Props {
  range: DayRange;
  today: Day;
  onChange(range: DayRange): void;
}

/** The second tap applies the range: on a small phone a button under the calendar is off screen. */
function RangeSheet({ range, today, onChange }: Props) {
  const { t } = useTranslation();
  const [firstDay, setFirstDay] = useState<Day | null>(null);
  const [rangeError, setRangeError] = useState<Error | null>(null);
  const highlightedRange = firstDay ? { from: firstDay, to: firstDay } : range;

  function selectDay(day: Day) {
    if (!firstDay) return setFirstDay(day);
    const [from, to] = [firstDay, day].sort();
    const error = whyNotRange({ from, to });
    if (error) setRangeError(error);
    else onChange({ from, to });
  }

  return (
    <>
      <Inline wrap>
        {quickRanges(today).map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`reports.range.${name}`)}
            selected={!firstDay && isSameRange(preset, range)}
            onPress={() => onChange(preset)}
          />
        ))}
      </Inline>
      <Text quiet aria-live="polite">
        {firstDay
          ? t('reports.range.tapLast', { day: formatDay(firstDay) })
          : t('reports.range.tapFirst')}
      </Text>
      <ErrorNotice error={rangeError} />
      <Calendar range={highlightedRange} today={today} onPick={selectDay} />
    </>
  );
}

export function RangeChip({ range, today, onChange }: Props) {
  const { t } = useTranslation();
  const { sheet } = useSheets();

  async function open() {
    const picked = await sheet<DayRange>(t('reports.range.title'), close => (
      <RangeSheet range={range} today={today} onChange={close} />
    ));
    if (picked) onChange(picked);
  }

  return (
    <Chip
      kind="menu"
      icon={CalendarDays}
      label={formatRange(range)}
      selected={false}
      onPress={open}
    />
  );
}
