import { StyleSheet, View } from 'react-native';
import type { Figure } from '@core/reports/figures';
import type { Currency } from '@core/reports/results';
import { typography } from '@/constants';
import { Figures } from '../common';
import { shownFigure } from './words';

interface Props {
  of: { summary: Figure[]; currency?: Currency } | undefined;
  /** They answer an earlier range or filter. They keep their room, so that no button moves. */
  outdated: boolean;
}

export function Summary({ of: result, outdated }: Props) {
  const figures = result?.summary.map(figure => shownFigure(figure, result.currency));
  return (
    <View aria-hidden={outdated} style={[styles.summary, outdated && styles.outdated]}>
      {figures && <Figures figures={figures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: typography.heading.lineHeight + typography.caption.lineHeight },
  outdated: { opacity: 0 },
});
