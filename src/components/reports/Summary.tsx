import { StyleSheet, View } from 'react-native';
import type { Figure } from '@core/reports/figures';
import type { Currency } from '@core/reports/results';
import { space, typography } from '@/constants';
import { Figures } from '../common';
import { getFigureProps } from './formatting';

interface Props {
  result: { summary: Figure[]; currency?: Currency } | undefined;
  /** `result` is for the previous range or filter. It stays, dimmed, so that the layout is stable. */
  outdated: boolean;
}

export function Summary({ result, outdated }: Props) {
  const { summary = [], currency } = result ?? {};
  const figures = summary.map(figure => getFigureProps(figure, currency));
  // Four figures with money never fit a phone's line, and a wrapped strip has ragged columns.
  const isGrid = summary.length === 4 && summary.some(({ unit }) => unit === 'money');
  const cells = isGrid ? figures.map(figure => [figure]) : [figures];
  return (
    <View aria-hidden={outdated} style={[styles.summary, outdated && styles.outdated]}>
      {result &&
        cells.map(cell => (
          <View key={cell[0].label} style={styles.cell}>
            <Figures figures={cell} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: typography.heading.lineHeight + typography.caption.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
  },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
  outdated: { opacity: 0.25 },
});
