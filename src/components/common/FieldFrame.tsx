import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space, typography } from '@/constants';
import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldText {
  label: string;
  error?: string;
  hint?: string;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldText & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" quiet>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const FieldError = ({ error }: { error?: string }) =>
  error ? (
    <Text role="alert" aria-live="polite" color={colors.accent}>
      {error}
    </Text>
  ) : null;

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.card },
  invalid: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: colors.text,
    fontSize: typography.heading.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
