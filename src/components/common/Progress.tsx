import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/constants';

interface Props {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function Progress({ label, share, tone = 'good' }: Props) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: 8 },
});
