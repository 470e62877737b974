import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  color?: string;
}

/** A strip of figures, each over its name. They wrap where the screen is too narrow for one line. */
export function Figures({ figures }: { figures: Figure[] }) {
  // Wrapping by pairs gives two even lines, not three figures and a stray.
  const groups = figures.length === 4 ? [figures.slice(0, 2), figures.slice(2)] : [figures];
  return (
    <View style={styles.strip}>
      {groups.map(group => (
        <View key={group[0].label} style={[styles.strip, styles.share]}>
          {group.map(({ label, value, color }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={styles.share}
            >
              <Text variant="heading" color={color} centred>
                {value}
              </Text>
              <Text variant="caption" quiet centred>
                {label}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
});
