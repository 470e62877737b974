import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radius, size } from '@/constants';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: string;
  background?: string;
  disabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, color, background, disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor: background }, disabled && styles.disabled]}
    >
      <Icon size={24} color={color ?? colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
