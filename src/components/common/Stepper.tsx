import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants';
import { FieldError, fieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  /** Tells a screen reader which line this is, where several have the same label. */
  of?: string;
  value: number;
  onChange(value: number): void;
  /** Where the plus button stops. A larger typed number is kept, for the form to refuse in words. */
  max?: number;
  error?: string;
}

/** A count of pieces: tap minus or plus, or type it. */
export function Stepper({ label, of, value, onChange, max = Infinity, error }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const name = of ? `${label}, ${of}` : label;

  function onTyped(text: string) {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) onChange(Number(digits));
  }

  return (
    <Stack gap="xs">
      <Inline spread>
        <Text variant="strong">{label}</Text>
        <View
          style={[
            fieldStyles.box,
            styles.box,
            focused && fieldStyles.focused,
            Boolean(error) && fieldStyles.invalid,
          ]}
        >
          <IconButton
            icon={Minus}
            label={t('common.fewer', { label: name })}
            disabled={value <= 0}
            onPress={() => onChange(value - 1)}
          />
          <TextInput
            aria-label={name}
            inputMode="numeric"
            selectTextOnFocus
            maxLength={6}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={focused && value === 0 ? '' : String(value)}
            onChangeText={onTyped}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[fieldStyles.input, styles.count]}
          />
          <IconButton
            icon={Plus}
            label={t('common.more', { label: name })}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </Inline>
      <FieldError error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { width: 168 },
  count: { paddingHorizontal: 0, textAlign: 'center', fontWeight: '700' },
});
