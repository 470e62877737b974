import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysOf, holds, monthAround, monthOf, weekdayOf, type DayRange } from '@core/reports/range';
import type { Day } from '@core/shop/time';
import { colors, radius, size, space, tones } from '@/constants';
import { formatDay, formatMonth } from '@/utils';
import { Text, Touchable } from '../common';
import { MonthStepper } from './MonthStepper';

interface Props {
  range: DayRange;
  today: Day;
  onPick(day: Day): void;
}

function DayCell({ day, range, today, onPick }: Props & { day: Day }) {
  const within = holds(range, day);
  const isEnd = day === range.from || day === range.to;
  const ink = day === today ? colors.accent : colors.text;
  return (
    <Touchable
      role="checkbox"
      aria-checked={within}
      aria-label={formatDay(day)}
      onPress={() => onPick(day)}
      style={[styles.column, styles.day, within && styles.within, isEnd && styles.end]}
    >
      <Text variant="strong" color={isEnd ? colors.onDark : ink} centred>
        {Number(day.slice(-2))}
      </Text>
    </Touchable>
  );
}

export function Calendar(props: Props) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(monthOf(props.range.from));
  const days = daysOf(monthAround(month));
  const weekdays = t('reports.range.weekdays').split(' ');
  return (
    <View style={styles.calendar}>
      <MonthStepper month={month} onChange={setMonth}>
        <Text variant="heading">{formatMonth(month)}</Text>
      </MonthStepper>
      <View style={styles.weekdays}>
        {weekdays.map(name => (
          <Text key={name} variant="small" quiet centred style={styles.column}>
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weekdays.slice(0, weekdayOf(days[0])).map(name => (
          <View key={name} style={styles.column} />
        ))}
        {days.map(day => (
          <DayCell key={day} day={day} {...props} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes the sheet's margins too, so that a day is wide enough on a small phone.
  calendar: { marginHorizontal: -space.md },
  weekdays: { flexDirection: 'row', paddingBottom: space.xs },
  // Room for six weeks, so that the arrows stay under the finger from month to month.
  weeks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    height: 6 * size.touch,
  },
  column: { width: '14.28%' },
  day: { height: size.touch, justifyContent: 'center' },
  within: { backgroundColor: tones.neutral.tint },
  end: { backgroundColor: colors.text, borderRadius: radius.control },
});
