import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from '@/constants';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  quiet?: boolean;
  centred?: boolean;
}

export function Text({ variant = 'body', color, quiet, centred, style, ...props }: Props) {
  const ink = { color: color ?? (quiet ? colors.quiet : colors.text) };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], ink, styles.text, centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
