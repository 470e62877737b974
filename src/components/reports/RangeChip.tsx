import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthAround, weekAround, whyNotRange, yearAround } from '@core/reports/range';
import type { DayRange } from '@core/reports/range';
import type { Day } from '@core/shop/time';
import { Button, Chip, ErrorNotice, Inline, Text } from '../common';
import { useSheets } from '../overlay';
import { Calendar } from './Calendar';
import { formatRange } from './words';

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

function RangeSheet({ range, today, onChange }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(range);
  const [awaitsLastDay, setAwaitsLastDay] = useState(false);
  const obstacle = whyNotRange(draft);

  function pick(day: Day) {
    const [from, to] = [awaitsLastDay ? draft.from : day, day].sort();
    setDraft({ from, to });
    setAwaitsLastDay(!awaitsLastDay);
  }

  return (
    <>
      <Inline wrap>
        {quickRanges(today).map(([name, quick]) => (
          <Chip
            key={name}
            label={t(`reports.range.${name}`)}
            selected={quick.from === draft.from && quick.to === draft.to}
            onPress={() => onChange(quick)}
          />
        ))}
      </Inline>
      <Text quiet aria-live="polite">
        {t(awaitsLastDay ? 'reports.range.tapLast' : 'reports.range.tapFirst')}
      </Text>
      <Calendar range={draft} today={today} onPick={pick} />
      <ErrorNotice error={obstacle} />
      <Button
        label={t('reports.range.show', { range: formatRange(draft) })}
        disabled={obstacle !== null}
        onPress={() => onChange(draft)}
      />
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
