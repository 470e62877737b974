import { StyleSheet, View } from 'react-native';
import type { Figure } from '@core/reports/figures';
import type { Currency } from '@core/reports/results';
import { typography } from '@/constants';
import { Figures } from '../common';
import { getFigureProps } from './formatting';

interface Props {
  result: { summary: Figure[]; currency?: Currency } | undefined;
  /** `result` is for the previous range or filter. It stays, dimmed, so that the layout is stable. */
  outdated: boolean;
}

export function Summary({ result, outdated }: Props) {
  const figures = result?.summary.map(figure => getFigureProps(figure, result.currency));
  return (
    <View aria-hidden={outdated} style={[styles.summary, outdated && styles.outdated]}>
      {figures && <Figures figures={figures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: typography.heading.lineHeight + typography.caption.lineHeight },
  outdated: { opacity: 0.25 },
});
