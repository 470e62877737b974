import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones } from '@/constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row can be tapped: the system's own is too small for a glove. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text variant="strong">{label}</Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  track: {
    width: 56,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.canvasLine,
  },
  on: { alignItems: 'flex-end', backgroundColor: tones.good.ink },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
});
