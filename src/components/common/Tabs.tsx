import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Key> {
  tabs: { key: Key; label: string }[];
  selected: Key;
  onSelect(key: NoInfer<Key>): void;
}

export function Tabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selected}
          onPress={() => onSelect(key)}
          style={[styles.tab, key === selected && styles.selected]}
        >
          <Text variant="label" color={key === selected ? colors.onDark : colors.text} centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: colors.card, borderRadius: radius.control },
  tab: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.text },
});
