import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  /** One of several, any of several, or a chip that opens a sheet of choices. */
  kind?: 'radio' | 'checkbox' | 'menu';
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({ label, selected, onPress, kind = 'radio', icon: Icon, disabled }: Props) {
  const ink = selected ? colors.onDark : colors.text;
  const access = kind === 'menu' ? {} : { role: kind, 'aria-checked': selected };
  return (
    <Touchable
      {...access}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {Icon && <Icon size={18} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1}>
        {label}
      </Text>
      {kind === 'menu' && <ChevronDown size={16} color={ink} />}
    </Touchable>
  );
}

/** A line of chips that scrolls sideways to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge },
  row: { gap: space.sm, paddingHorizontal: space.edge },
});
