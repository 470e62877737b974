import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { colors, space, typography } from '@/constants';
import { formatNumber } from '@/utils';

const HEIGHT = 180;
const PLOT = { left: 44, top: 10, bottom: HEIGHT - 22 };
const LABELLED_DAYS = [1, 5, 10, 15, 20, 25, 30];
const LABEL = {
  fontSize: typography.small.fontSize,
  fontFamily: 'System',
  fill: colors.quiet,
};

/** Round steps from 0 that take in the highest bar: at most five. */
function ticksUpTo(highest: number): number[] {
  const roughStep = Math.max(1, highest / 5);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const steps = Math.max(1, Math.ceil(highest / step));
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}

interface Props {
  /** What a screen reader says. */
  label: string;
  /** One for each day of the month. */
  values: number[];
}

export function DayChart({ label, values }: Props) {
  const [width, setWidth] = useState(PLOT.left);
  const ticks = ticksUpTo(Math.max(...values));
  const slot = (width - PLOT.left) / values.length;
  const xOf = (day: number) => PLOT.left + (day - 0.5) * slot;
  const yOf = (value: number) =>
    PLOT.bottom - (value / ticks[ticks.length - 1]) * (PLOT.bottom - PLOT.top);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(Math.max(PLOT.left, nativeEvent.layout.width))}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        {ticks.map(tick => (
          <G key={tick}>
            <Line x1={PLOT.left} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.line} />
            <Text {...LABEL} x={PLOT.left - space.xs} y={yOf(tick) + space.xs} textAnchor="end">
              {formatNumber(tick)}
            </Text>
          </G>
        ))}
        {values.map((value, index) => (
          <Rect
            key={index}
            x={xOf(index + 1) - 0.35 * slot}
            y={yOf(value)}
            width={0.7 * slot}
            height={PLOT.bottom - yOf(value)}
            rx={2}
            fill={colors.accent}
          />
        ))}
        {LABELLED_DAYS.filter(day => day < values.length).map(day => (
          <Text key={day} {...LABEL} x={xOf(day)} y={HEIGHT - space.xs} textAnchor="middle">
            {day}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
