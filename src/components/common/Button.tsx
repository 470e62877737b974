import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '@/constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ink: colors.onDark, tint: colors.action },
  secondary: { ink: colors.text, tint: tones.neutral.tint },
  danger: tones.danger,
  disabled: { ink: colors.quiet, tint: colors.line },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  /** For a button inside a card. */
  compact?: boolean;
  /** Shares a row with other buttons. */
  fill?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon: Icon, ...state }: Props) {
  const { compact, fill, disabled, busy } = state;
  const { ink, tint } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        { backgroundColor: tint },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Icon && <Icon size={20} color={ink} style={styles.icon} />
      )}
      <Text variant={compact ? 'label' : 'heading'} color={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  icon: { flexShrink: 0 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
