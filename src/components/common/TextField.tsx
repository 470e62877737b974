import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, space, tones } from '@/constants';
import { FieldFrame, fieldStyles, type FieldText } from './FieldFrame';
import { Text } from './Text';

interface Props extends FieldText, Omit<TextInputProps, 'style'> {
  /** Inside the box, on the right: a unit, or an icon button. */
  trailing?: ReactNode;
  /** Marks a value that is allowed but doubtful. */
  warning?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, trailing, warning, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          warning && styles.warning,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[fieldStyles.input, input.multiline && styles.multiline]}
        />
        {typeof trailing === 'string' ? (
          <Text quiet style={styles.unit}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<Props, 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field of a react-hook-form form. The form can focus it, and it shows its own error. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  warning: { borderColor: tones.warning.ink },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md, flexShrink: 0 },
});
